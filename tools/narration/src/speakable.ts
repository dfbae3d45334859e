import { ContentError, type Problem } from '@fanoos/content';
import type { Voice } from './voice';

/** The model reads 512 tokens, two of which are padding. */
const MAX_SYMBOLS = 510;

/** The tokenizer drops what it does not know without a word, so phonemes are checked first. */
export async function checkSpeakable(
  phonemes: string,
  place: Omit<Problem, 'message'>,
  voice: Voice,
): Promise<void> {
  const known = await voice.symbols();
  const symbols = [...phonemes];
  const unknown = symbols.find((symbol) => !known.has(symbol));
  if (unknown) {
    const advice = unknown === 'g' ? 'write the IPA letter "ɡ"' : 'see docs/narration.md';
    const message = `the voice has no phoneme "${unknown}" (in "${phonemes}"); ${advice}`;
    throw new ContentError({ ...place, message });
  }
  if (symbols.length > MAX_SYMBOLS) {
    const message = 'this is too long for the voice to say in one breath; split it in two';
    throw new ContentError({ ...place, message });
  }
}
