import { readBuiltLibrary } from '@fanoos/content';
import { sampleContent } from '@fanoos/content/src/test/sample-content';
import { quiet, said, sampleReading, soundOf } from './test/sample-hearing';
import { levelAt, sampleStudio } from './test/sample-studio';

const SHIP = 'stories/ship';
const SPOKEN = [
  'new alay his salam built a ship',
  'it was wider than a cafe',
  'can you hear the hammer',
];

const reading = (texts) => sampleReading(['', ...texts.map(said), ''].join(quiet(2000)));
const recorded = (texts) =>
  sampleStudio(sampleContent().build().write(`${SHIP}/recordings/full-1.wav`, reading(texts)));

test('a recording alone gets the times of its sentences and words', async () => {
  const studio = recorded(['planks and nails', ...SPOKEN]);
  await studio.narrate();

  const segments = studio.json(`${SHIP}/media/full-1.json`);
  const audio = studio.content.read(`${SHIP}/media/full-1.m4a`);
  expect(segments[0].startMs).toBe(120);
  expect(segments.map(({ startMs }) => soundOf(levelAt(audio, startMs + 90))).join('')).toBe('nic');
  expect(segments.map(({ words }) => words.length)).toEqual([5, 6, 5]);
  expect(() => readBuiltLibrary(studio.content.dir)).not.toThrow();
  expect(studio.warnings).toEqual([]);
  expect(studio.voice.symbols).not.toHaveBeenCalled();
});

test('it is listened to once, and labels that come later win', async () => {
  const studio = recorded(SPOKEN);
  await studio.narrate();
  await studio.narrate();
  studio.content.write(`${SHIP}/recordings/full-1.txt`, '0 1\n2 3\n4 5');
  await studio.narrate();

  const segments = studio.json(`${SHIP}/media/full-1.json`);
  expect(segments.map(({ startMs }) => startMs)).toEqual([0, 2000, 4000]);
  expect(studio.listener.listen).toHaveBeenCalledTimes(1);
});

test('a skipped sentence is named at every run, and holds up only its own track', async () => {
  const { content, narrate, json } = recorded(SPOKEN.slice(0, 2));
  content.write(
    `${SHIP}/recordings/micro.wav`,
    reading(['the ship came to rest', 'all was still']),
  );
  const before = content.read(`${SHIP}/media/full-1.m4a`);

  const complaint = 'story.md:22: "Can you hear the hammer?" seems skipped in full-1.wav';
  await expect(narrate()).rejects.toThrow(complaint);
  await expect(narrate()).rejects.toThrow(complaint);
  expect(content.read(`${SHIP}/media/full-1.m4a`)).toEqual(before);
  expect(json(`${SHIP}/media/narration.json`).micro.recording).toBe('micro.wav');
});

test('a misreading and a false start are warned of, with their line and time', async () => {
  const studio = recorded([SPOKEN[0], 'it was longer than a cafe', 'oh sorry', SPOKEN[2]]);
  await studio.narrate();

  expect(studio.warnings.map((warning) => warning.split('story.md:')[1])).toEqual([
    '19: "It was wider than a café." seems misread at 00:05 in full-1.wav; it sounds like "it was longer than a cafe"',
    '22: "Can you hear the hammer?" at 00:10 in full-1.wav follows words that the script lacks: "oh sorry"',
  ]);
  expect(studio.reports).toContain('Tracks built: 1');
});

test.each([
  ['another chapter', ['the ship came to rest', 'all was still']],
  ['silence', []],
])('a recording of %s is refused in one line', async (_, texts) => {
  await expect(recorded(texts).narrate()).rejects.toThrow(
    /^\S+story.md:17: most of "Planks and Nails" can't be heard in full-1.wav.*$/,
  );
});

test('a recording of over 15 minutes is refused unheard', async () => {
  const studio = recorded(SPOKEN);
  studio.encoder.decode = async (_, rate) => new Float32Array(901 * rate);

  await expect(studio.narrate()).rejects.toThrow('full-1.wav: this runs over 15 minutes');
  expect(studio.listener.listen).not.toHaveBeenCalled();
});
