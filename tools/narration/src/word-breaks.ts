const SOUND = /[ˈˌ]?./gu;
const VOWEL = /[AIOWYaiuæɐɑɔəɛɜɪʊʌᵊᵻ]/;
const BREAK = ' ';

/**
 * Cuts a sentence's phonemes into one piece a word. eSpeak runs "of the" together and spreads "950"
 * over four words, so the cuts come from the cheapest alignment with each word said alone.
 */
export function splitIntoWords(sentence: string, wordsAlone: string[]): string[] {
  const heard = sentence.match(SOUND) ?? [];
  const expected = wordsAlone.flatMap((phonemes, word) =>
    [...(phonemes.match(SOUND) ?? []), BREAK].map((sound) => ({ sound, word })),
  );

  // paths[n] is the cheapest way to account for the first n heard sounds, and the word of each.
  let paths = [{ cost: 0, owners: [] as number[] }];
  for (const { sound, word } of expected) {
    const next: typeof paths = [];
    for (let count = 0; count <= heard.length; count++) {
      const steps = [
        { from: paths[count - 1], cost: difference(sound, heard[count - 1] ?? ''), adds: [word] },
        { from: paths[count], cost: 1, adds: [] },
        { from: next[count - 1], cost: 1, adds: [sound === BREAK ? word + 1 : word] },
      ].flatMap(({ from, cost, adds }) => (from ? [{ from, adds, cost: from.cost + cost }] : []));
      const best = steps.reduce((a, b) => (b.cost < a.cost ? b : a));
      next.push({ cost: best.cost, owners: [...best.from.owners, ...best.adds] });
    }
    paths = next;
  }

  const owners = paths.at(-1)?.owners.map((word) => Math.min(word, wordsAlone.length - 1)) ?? [];
  const soundsOf = (word: number) => heard.filter((_, index) => owners[index] === word);
  return wordsAlone.map((_, word) => soundsOf(word).join('').trim());
}

function difference(a: string, b: string): number {
  if (a.at(-1) === b.at(-1)) return 0;
  if (a === BREAK || b === BREAK) return Number.POSITIVE_INFINITY;
  return VOWEL.test(a) === VOWEL.test(b) ? 0.5 : 1.5;
}
