import fc from 'fast-check';
import { contrast, darkenForText } from './tint';

test('contrast gives the ratios that WCAG publishes', () => {
  expect(contrast([255, 255, 255], [0, 0, 0])).toBeCloseTo(21);
  expect(contrast([255, 255, 255], [0x76, 0x76, 0x76])).toBeCloseTo(4.54);
});

test('both text colours can be read on the tint of any sky', () => {
  const channel = fc.integer({ min: 0, max: 255 });
  fc.assert(
    fc.property(fc.tuple(channel, channel, channel), (sky) => {
      const tint = darkenForText(sky);
      expect(contrast([0xf3, 0xea, 0xdb], tint)).toBeGreaterThanOrEqual(4.5);
      expect(contrast([0xb5, 0xb3, 0xc9], tint)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1 },
  );
});

test('a sky that is dark enough keeps its colour', () => {
  expect(darkenForText([0x1a, 0x23, 0x50])).toEqual([0x1a, 0x23, 0x50]);
});
