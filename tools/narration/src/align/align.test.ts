import { parseGlossary } from '@fanoos/content';
import { sentenceReader } from '@fanoos/content/src/sentences';
import { GLOSSARY } from '@fanoos/content/src/test/samples';
import { spanFault } from '@fanoos/content/src/timings';
import fc from 'fast-check';
import { FRAME_MS, SOUNDS } from '../listener';
import { framesOf, quiet, said } from '../test/sample-hearing';
import { align } from './align';

const SEEDED = { seed: 17, numRuns: 40 };
const TEXTS = [
  "Nuh, 'alayhis-salam, built a ship.",
  'It was wider than a café.',
  'Can you hear the hammer?',
  'Tap, tap, tap.',
  '"Look at the sky!" someone said.',
  'Down came the rain.',
  'Hush.',
  'All the little doves fell asleep.',
];

const read = sentenceReader(parseGlossary(GLOSSARY, 'glossary.tsv'));
const scriptOf = (texts) => texts.flatMap((text, line) => read([{ text, line }]));
const aligned = (texts, spoken) =>
  align(framesOf(['', ...spoken.map(said), ''].join(quiet(1000))), scriptOf(texts));
const doubtsIn = (readings) => readings.flatMap((each) => each.misreadAs ?? each.strayBefore ?? []);

test('at any pace, with any pauses and slips, sentences are found and a skipped one is not', () => {
  const delivery = fc.record({
    pause: fc.integer({ min: 5, max: 100 }),
    slowness: fc.integer({ min: 1, max: 3 }),
    slip: fc.constantFrom('a', 'e', 'i', 'o'),
  });
  const deliveries = fc.array(delivery, { minLength: TEXTS.length, maxLength: TEXTS.length });
  const scripts = fc.shuffledSubarray(TEXTS, { minLength: 3 });

  const property = fc.property(scripts, deliveries, fc.nat(), (texts, ways, skip) => {
    let sounds = '';
    const expected = [];
    texts.forEach((text, line) => {
      if (line === skip % texts.length) return;
      const { pause, slowness, slip } = ways[line];
      sounds += '_'.repeat(pause);
      expected.push([line, sounds.length * FRAME_MS - 80]);
      sounds += said(text).replace(`_${slip}`, '_y').replaceAll('_', '_'.repeat(slowness));
    });
    const readings = align(framesOf(sounds + quiet(200)), scriptOf(texts));

    expect(readings.map(({ sentence, startMs }) => [sentence.line, startMs])).toEqual(expected);
    expect(doubtsIn(readings)).toEqual([]);
  });
  fc.assert(property, SEEDED);
});

test('whatever is heard, each sentence found has all its words, in order and inside the audio', () => {
  const piece = fc.constantFrom(...SOUNDS, quiet(100), ...TEXTS.map(said));
  const property = fc.property(fc.array(piece, { maxLength: 30, size: 'max' }), (pieces) => {
    const frames = framesOf(pieces.join(''));
    const readings = align(frames, scriptOf([...TEXTS, '— 40 days.']));

    expect(
      spanFault(readings, { startMs: 0, endMs: frames.length * FRAME_MS }, ''),
    ).toBeUndefined();
    for (const reading of readings) {
      expect(reading.words).toHaveLength(reading.sentence.words.length);
      expect(spanFault(reading.words, reading, 'word')).toBeUndefined();
    }
  });
  fc.assert(property, SEEDED);
});

test('words follow on from one another, except across a pause', () => {
  const sounds = `${quiet(1000)}${said('down came')}${quiet(1000)}${said('rain')}${quiet(1000)}`;
  expect(align(framesOf(sounds), scriptOf(['Down came, rain.']))[0].words).toEqual([
    { startMs: 920, endMs: 1140 },
    { startMs: 1140, endMs: 1500 },
    { startMs: 2260, endMs: 2640 },
  ]);
});

test('a refrain said once too few is missed once', () => {
  const refrain = 'Tap, tap, tap.';
  expect(aligned([refrain, refrain, refrain], [refrain, refrain])).toHaveLength(2);
});

test.each([
  ['changed', 'the boat did not sink that night'],
  ['left out', 'the ship did sink that night'],
  ['put in', 'the ship did not really sink that night'],
])('a word %s makes its sentence misread', (_, spoken) => {
  const script = ['Hush.', 'The ship did not sink that night.', 'All was still.'];
  const readings = aligned(script, script.with(1, spoken));
  expect(readings.map(({ misreadAs }) => misreadAs)).toEqual([undefined, spoken, undefined]);
});

test.each([
  ["Nuh, 'alayhis-salam, built a ship.", 'new a lay his solemn built a ship'],
  ["Radiyallahu 'anhu.", 'roddy a la who on who'],
  ['It rained for 40 days.', 'it rained for forty days'],
])('%s may be spelled in the recogniser’s own way', (text, spoken) => {
  const readings = aligned([text, 'All was still.'], [spoken, 'all was still']);
  expect(readings).toMatchObject([{ startMs: 920 }, {}]);
  expect(doubtsIn(readings)).toEqual([]);
});

test('a title is passed over, and a false start is told of', () => {
  const script = ['Down came the rain.', 'All was still.'];
  const readings = aligned(script, ['chapter two', script[0], 'all was st', script[1], 'the end']);

  expect(readings.map(({ startMs }) => startMs)).toEqual([2340, 5420]);
  expect(readings.map(({ strayBefore }) => strayBefore)).toEqual([undefined, 'all was st']);
});
