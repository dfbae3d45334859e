import { randomBytes } from 'node:crypto';
import { sampleContent } from '@fanoos/content/src/test/sample-content';
import fc from 'fast-check';
import { mediaReader } from './media-reader';

const sound = randomBytes(3_000_001);
const file = { path: 'sound', bytes: sound.length };
const from = (start, length = 10) => ({ start, end: Math.min(start + length, sound.length) - 1 });

function readerOfOneBlock() {
  const content = sampleContent().write('sound', sound);
  return { content, ...mediaReader(content.dir, 1_100_000) };
}

test('any short part is exact, whatever the cache holds', () => {
  const { read } = readerOfOneBlock();
  fc.assert(
    fc.property(fc.nat(sound.length - 1), fc.integer({ min: 1, max: 100_000 }), (start, length) =>
      sound.subarray(start, start + length).equals(read(file, from(start, length))),
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('it holds no more than it may, and what is asked for often outlasts a stray read', () => {
  const { read, content } = readerOfOneBlock();
  for (const start of [0, ...Array(300).fill(2_000_000), 0]) read(file, from(start));
  content.remove('sound');
  expect(read(file, from(2_000_000))).toEqual(sound.subarray(2_000_000, 2_000_010));
  expect(() => read(file, from(0))).toThrow('ENOENT');
});

test('a file that has shrunk is an error, never padded', () => {
  const { read, content } = readerOfOneBlock();
  content.write('sound', sound.subarray(0, 100));
  expect(() => read(file, from(0))).toThrow('shorter than when it was published');
});
