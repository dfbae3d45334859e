import fc from 'fast-check';
import { reachLoudness } from './loudness';

const decibels = (min, max) => fc.double({ min, max, noNaN: true });

test('the encoded track reaches its loudness, though limiting dulls it and AAC overshoots', async () => {
  const converges = fc.asyncProperty(
    decibels(-50, -8),
    decibels(0, 2),
    decibels(0, 4),
    async (lufs, limiterLoss, overshoot) => {
      const encodings = [];
      await reachLoudness({ lufs, truePeakDb: 0 }, async ({ gainDb, ceilingDb }) => {
        encodings.push({ lufs: lufs + gainDb - limiterLoss, truePeakDb: ceilingDb + overshoot });
        return encodings.at(-1);
      });
      expect(encodings.at(-1).lufs).toBeCloseTo(-20, 0);
      expect(encodings.at(-1).truePeakDb).toBeLessThan(-3);
    },
  );
  await fc.assert(converges, { seed: 1 });
});

test('a large overshoot in two encodings is not answered by crushing the speech', async () => {
  const overshoots = [3.4, 6.8];
  const encode = jest.fn(async ({ gainDb, ceilingDb }) => ({
    lufs: gainDb - 22,
    truePeakDb: ceilingDb + (overshoots.shift() ?? 1),
  }));
  await reachLoudness({ lufs: -22, truePeakDb: 0 }, encode);
  expect(encode.mock.lastCall[0].ceilingDb).toBeGreaterThan(-6);
});

test.each([
  [-70, 'is silent'],
  [-30, 'cannot reach -20 LUFS'],
])('audio that stays at %d LUFS is refused', async (lufs, message) => {
  const levels = { lufs, truePeakDb: -10 };
  await expect(reachLoudness(levels, async () => levels)).rejects.toThrow(message);
});
