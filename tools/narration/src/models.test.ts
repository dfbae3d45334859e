import { STORY_FILE, sampleContent } from '@fanoos/content/src/test/sample-content';
import { modelsOnDemand } from './models';
import { sampleAudio, sampleStudio, sampleVoice } from './test/sample-studio';

const TRACK = 'stories/ship/recordings/micro';
const missing = () => Promise.reject({ code: 'ERR_MODULE_NOT_FOUND' });

test('only the work that needs a model asks for it to be installed', async () => {
  const { content, narrate, reports } = sampleStudio(sampleContent().build());
  const models = modelsOnDemand({ voice: missing, listener: missing });

  content.write(`${TRACK}.wav`, sampleAudio(5000, 0.5)).write(`${TRACK}.txt`, '1 2\n3 4');
  await narrate([], models);
  expect(reports).toContain('Tracks built: 1');

  content.remove(`${TRACK}.txt`);
  await expect(narrate([], models)).rejects.toThrow('The recogniser is not installed. Run `npm ci');

  content.edit(STORY_FILE, 'was still', 'was calm').remove(`${TRACK}.wav`);
  await expect(narrate([], models)).rejects.toThrow('The voice is not installed. Run `npm ci');
  await expect(models.close()).resolves.toBeUndefined();
});

test('the voice is loaded once, and closed', async () => {
  const close = jest.fn();
  const voice = jest.fn(async () => ({ ...sampleVoice(), close }));
  const models = modelsOnDemand({ voice, listener: missing });
  await sampleStudio().narrate([], models);
  await models.close();

  expect(voice).toHaveBeenCalledTimes(1);
  expect(close).toHaveBeenCalledTimes(1);
});
