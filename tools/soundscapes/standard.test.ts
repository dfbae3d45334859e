import { LOOP_LENGTH, loopFaults } from './standard';

const sound = {
  length: LOOP_LENGTH,
  lufs: -26.1,
  truePeakDb: -8,
  loudestMoment: -22,
  clickDb: -5,
  dipDb: 1,
  stepDb: -0.5,
};

test('a loop within every limit may ship', () => {
  expect(loopFaults(sound)).toEqual([]);
});

test.each([
  [{ length: LOOP_LENGTH + 1024 }, /decodes to/],
  [{ lufs: -27 }, /not within 0.5 LU/],
  [{ truePeakDb: -1 }, /true peak/],
  [{ truePeakDb: Number.NaN }, /true peak/],
  [{ loudestMoment: -15 }, /loudest moment/],
  [{ clickDb: 12 }, /clicks/],
])('%p is refused', (change, fault) => {
  expect(loopFaults({ ...sound, ...change })).toEqual([expect.stringMatching(fault)]);
});
