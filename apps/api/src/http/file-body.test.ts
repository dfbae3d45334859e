import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { sampleContent } from '@fanoos/content/src/test/sample-content';
import { isOpen } from '../test/is-open';
import { fileBody } from './file-body';

const SIZE = 1_000_000;
const file = join(sampleContent().write('sound', Buffer.alloc(SIZE)).dir, 'sound');

test('the file is closed when the listener leaves, before or during a read', async () => {
  for (const isReading of [false, true]) {
    const reader = (await fileBody(file, { start: 0, end: SIZE - 1 })).getReader();
    expect(isOpen(file)).toBe(true);
    await Promise.all([isReading && reader.read(), reader.cancel()]);
    expect(isOpen(file)).toBe(false);
  }
});

test('the file is closed once its range is sent', async () => {
  expect(await buffer(await fileBody(file, { start: 5, end: 200_004 }))).toHaveLength(200_000);
  expect(isOpen(file)).toBe(false);
});

test('a file that has shrunk breaks the reply and is closed', async () => {
  const body = await fileBody(file, { start: 0, end: SIZE });
  await expect(buffer(body)).rejects.toThrow('shorter than when it was published');
  expect(isOpen(file)).toBe(false);
});
