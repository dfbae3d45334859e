import { readBuiltLibrary } from '@fanoos/content';
import { DUA_FILE, STORY_FILE, sampleContent } from '@fanoos/content/src/test/sample-content';
import { levelAt, sampleStudio } from './test/sample-studio';

const MEDIA = 'stories/ship/media';

async function narrated() {
  const first = sampleStudio();
  await first.narrate();
  return sampleStudio(first.content);
}

const tracksBuilt = ({ reports }) =>
  reports.flatMap((line) => /^(.*): mastering$/.exec(line)?.[1] ?? []);

test('builds speech that publishing accepts', async () => {
  const studio = sampleStudio(sampleContent().build());
  await studio.narrate([], { force: true });

  expect(tracksBuilt(studio)).toEqual(['ship-full-1', 'ship-full-2', 'ship-micro', 'rain', 'rain']);
  expect(studio.reports).toContain('ship-full-1: sentence 3 of 3');
  expect(() => readBuiltLibrary(studio.content.dir)).not.toThrow();
});

test('a segment is a sentence, with its terms in Arabic', async () => {
  const [first, second] = (await narrated()).json(`${MEDIA}/full-1.json`);
  const [name, honorific, plain] = first.words;

  expect(first.words.map(({ text }) => text).join('|')).toBe('Nuh,|‘alayhis-salam,|built|a|ship.');
  expect(name.arabic).toBe('نُوح');
  expect(plain).not.toHaveProperty('arabic');
  expect(first.arabic).toBe(`${name.arabic}، ${honorific.arabic}`);
  expect(second.arabic).toBeNull();
});

test('segments hug the voice, a paragraph ends in a longer pause, and the track in quiet', async () => {
  const studio = await narrated();
  const audio = studio.content.read(`${MEDIA}/full-1.m4a`);
  const segments = studio.json(`${MEDIA}/full-1.json`);
  const [first, second, third] = segments;

  for (const { startMs, endMs } of segments) {
    const moments = [startMs, startMs + 50, endMs - 100, endMs];
    expect(moments.map((ms) => levelAt(audio, ms))).toEqual([0, 0.25, 0.25, 0]);
  }
  expect(first.startMs).toBeLessThan(200);
  expect(third.startMs - second.endMs).toBeGreaterThan(second.startMs - first.endMs);
  expect(studio.json(`${MEDIA}/narration.json`)['full-1'].durationMs - third.endMs).toBe(1500);
});

test('the practice track leaves more time to repeat a phrase than it took to say', async () => {
  const studio = await narrated();
  const { phrases, durationMs } = studio.json('duas/rain/media/narration.json').practice;
  const audio = studio.content.read('duas/rain/media/practice.m4a');

  expect(phrases).toHaveLength(2);
  phrases.forEach(({ startMs, endMs }, index) => {
    const roomMs = (phrases[index + 1]?.startMs ?? durationMs) - endMs;
    expect(roomMs).toBeGreaterThan(endMs - startMs + 1000);
    expect([levelAt(audio, startMs + 50), levelAt(audio, endMs + roomMs / 2)]).toEqual([0.25, 0]);
  });
});

test('the next chapter is spoken while one is mastered', async () => {
  const { voice, encoder, narrate } = sampleStudio();
  const spokenBy = [];
  const master = encoder.master.getMockImplementation();
  encoder.master.mockImplementation(async (samples) => {
    await new Promise(setImmediate);
    spokenBy.push(voice.speak.mock.calls.length);
    return master(samples);
  });
  await narrate(['ship']);

  const [first, second, last] = spokenBy;
  expect(first).toBeLessThan(last);
  expect(second).toBe(last);
});

describe('a second run builds', () => {
  test.each([
    ['nothing when nothing changed', () => {}, []],
    ['nothing for a new title', (c) => c.edit(STORY_FILE, 'The Rain', 'Drops'), []],
    ['an edited chapter', (c) => c.edit(STORY_FILE, 'was still', 'was calm'), ['ship-micro']],
    ['a respelled name', (c) => c.edit('glossary.tsv', 'ˈnuːh', 'nˈuː'), ['ship-full-1']],
    ['a damaged track', (c) => c.write(`${MEDIA}/full-2.m4a`, 'cut'), ['ship-full-2']],
    ['a lost transcript', (c) => c.remove(`${MEDIA}/micro.json`), ['ship-micro']],
    ['a respelled du’a', (c) => c.edit(DUA_FILE, 'ʔɑll', 'ɑll'), ['rain', 'rain']],
  ])('%s', async (_, change, expected) => {
    const studio = await narrated();
    change(studio.content);
    await studio.narrate();
    await studio.narrate();
    expect(tracksBuilt(studio)).toEqual(expected);
  });

  test('what a failed run had not finished', async () => {
    const failing = sampleStudio();
    const { master } = failing.encoder;
    master.mockImplementationOnce(master.getMockImplementation());
    master.mockRejectedValueOnce(new Error('disk full'));
    await expect(failing.narrate(['ship'])).rejects.toThrow('ship-full-2: disk full');

    const next = sampleStudio(failing.content);
    await next.narrate(['ship']);
    expect(tracksBuilt(next)).toEqual(['ship-full-2', 'ship-micro']);
  });
});

test.each([
  ['glossary.tsv', 'ˈnuːh', 'nuːħ', 'glossary.tsv:4: the voice has no phoneme "ħ"'],
  [DUA_FILE, 'fiʔaː', 'fiʕaː', 'dua.yaml:15: the voice has no phoneme "ʕ"'],
  [STORY_FILE, 'hear', 'hear '.repeat(110), 'story.md:22: this is too long'],
])('what the voice cannot say is named with its line in %s', async (file, from, to, message) => {
  const studio = sampleStudio(sampleContent().edit(file, from, to));
  await expect(studio.narrate()).rejects.toThrow(message);
});

test('an unknown id is refused before anything is built', async () => {
  const studio = sampleStudio();
  await expect(studio.narrate(['ship', 'shop'])).rejects.toThrow('"shop" is not a folder');
  expect(tracksBuilt(studio)).toEqual([]);
});
