import { atRate, said, sampleListener, sampleReading } from '../test/sample-hearing';
import { hear, transcribe } from './hear';

test.each([0, 1, 20, 21, 45])('a sentence said %i times is heard whole', async (count) => {
  const text = 'all the doves slept '.repeat(count).trim();
  const samples = atRate(sampleReading(`${said(text)}_`), 16_000);
  const frames = await hear(samples, sampleListener(), () => {});

  expect(frames).toHaveLength(said(text).length);
  expect(transcribe(frames)).toBe(text);
});
