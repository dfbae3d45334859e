import fc from 'fast-check';
import { LEAD_IN_MS } from './delivery';
import { fitPauses, SENTENCE_PAUSE_MS } from './pacing';

const chapter = (msAWord) =>
  Array.from({ length: 30 }, (_, index) => ({
    text: 'one two three four five six seven eight.',
    spokenMs: 8 * msAWord,
    endsParagraph: index % 3 === 2,
  }));

test('pauses bring a chapter to its pace', () => {
  const landsOnPace = fc.property(fc.integer({ min: 280, max: 400 }), (msAWord) => {
    const pausesMs = fitPauses(chapter(msAWord), 118).reduce((sum, pause) => sum + pause);
    expect((240 * 60_000) / (LEAD_IN_MS + 240 * msAWord + pausesMs)).toBeCloseTo(118, 1);
  });
  fc.assert(landsOnPace, { seed: 1 });
});

test('pauses stay natural when the pace is out of reach', () => {
  expect(fitPauses(chapter(900), 118)[0]).toBe(SENTENCE_PAUSE_MS.min);
  expect(fitPauses(chapter(50), 118)[0]).toBe(SENTENCE_PAUSE_MS.max);
});

test('a question leaves the child time to think', () => {
  const sentences = chapter(330);
  sentences[0].text = 'Can you hear the rain upon the roof?';
  const [afterQuestion, afterStatement] = fitPauses(sentences, 118);
  expect(afterQuestion).toBeGreaterThan(afterStatement);
});
