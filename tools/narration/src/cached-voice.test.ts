import { sampleContent } from '@fanoos/content/src/test/sample-content';
import { cachedVoice } from './cached-voice';
import { sampleVoice } from './test/sample-studio';

const HELLO = { phonemes: 'hI.', speaker: 'af_heart', speed: 1 };

test('an utterance is rendered once, within a run and across runs', async () => {
  const [voice, { dir }] = [sampleVoice(), sampleContent()];
  const firstRun = cachedVoice(voice, dir);
  await Promise.all([firstRun.speak(HELLO), firstRun.speak(HELLO)]);
  const again = await cachedVoice(voice, dir).speak(HELLO);

  expect(voice.speak).toHaveBeenCalledTimes(1);
  const rendered = await voice.speak.mock.results[0].value;
  expect([...again.symbolStartsMs]).toEqual(rendered.symbolStartsMs);
  expect([...again.samples]).toEqual([...rendered.samples]);
});

test.each([{ phonemes: 'hO.' }, { speaker: 'hf_alpha' }, { speed: 0.8 }])(
  'a change to %j is rendered anew',
  async (change) => {
    const voice = sampleVoice();
    const cached = cachedVoice(voice, sampleContent().dir);
    await cached.speak(HELLO);
    await cached.speak({ ...HELLO, ...change });
    expect(voice.speak).toHaveBeenCalledTimes(2);
  },
);
