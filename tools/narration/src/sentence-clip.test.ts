import fc from 'fast-check';
import { lengthMs, sampleCount } from './samples';
import { sentenceClip } from './sentence-clip';
import { COMMA_MS, SYMBOL_MS, sampleSpeech } from './test/sample-studio';

const clipOf = (words) => sentenceClip(sampleSpeech(words.join(' ')), words);

test('word times follow the model’s durations, whatever the words’ lengths', () => {
  const speech = sampleSpeech('a mmmmmm.');
  speech.symbolStartsMs = [400, 480, 900, 920, 940, 960, 980, 1000, 1040];
  expect(sentenceClip(speech, ['a', 'mmmmmm.']).words).toEqual([
    { startMs: 0, endMs: 520 },
    { startMs: 520, endMs: 720 },
  ]);
});

test('the pause at a comma grows, and belongs to neither word', () => {
  const { samples, words } = clipOf(['mm,', 'nn.']);
  const [pauseStart, pauseEnd] = [words[0].endMs, words[1].startMs];

  expect(pauseEnd - pauseStart).toBeGreaterThan(COMMA_MS + SYMBOL_MS);
  expect(samples.subarray(sampleCount(pauseStart), sampleCount(pauseEnd)).some(Boolean)).toBe(
    false,
  );
  expect(samples[sampleCount(pauseEnd + 30)]).toBe(0.25);
});

test('a hiss before the first sound is cut off', () => {
  const speech = sampleSpeech('ˈOnli.');
  speech.samples.fill(-0.5, sampleCount(250), sampleCount(400));
  expect(sentenceClip(speech, ['ˈOnli.']).samples.some((value) => value < 0)).toBe(false);
});

test('silence never passes as speech', () => {
  expect(() => clipOf(['.'])).toThrow('The voice made no sound');
});

test('words follow one another from the clip’s start to its end', () => {
  const sentences = fc.array(fc.stringMatching(/^[abms]{1,6}[,.]?$/), { minLength: 1 });
  const inOrder = fc.property(sentences, (sentence) => {
    const { samples, words } = clipOf(sentence);
    const times = words.flatMap(({ startMs, endMs }) => [startMs, endMs]);
    expect(times).toEqual([...times].sort((a, b) => a - b));
    expect([times[0], times.at(-1)]).toEqual([0, lengthMs(samples)]);
  });
  fc.assert(inOrder, { seed: 1, numRuns: 25 });
});
