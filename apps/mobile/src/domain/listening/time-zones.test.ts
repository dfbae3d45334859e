import { execFileSync } from 'node:child_process';
import path from 'node:path';

// Jest's process.env is a copy, so another zone takes another process.
function inZone(zone, ...days) {
  const probe = path.join(__dirname, 'test/zone-probe.ts');
  const env = { ...process.env, TZ: zone };
  return JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', probe, ...days], { env }));
}

describe.each([
  ['America/Los_Angeles', '2027-03-08', '2027-11-01'],
  // The clocks change at midnight here.
  ['America/Santiago', '2027-03-29', '2027-08-30'],
  ['Africa/Cairo', '2027-04-26', '2027-10-25'],
  ['Pacific/Auckland', '2027-03-29', '2027-09-20'],
])('in %s', (zone, ...mondays) => {
  const { overMidnight, weeks } = inZone(zone, ...mondays);

  test('Sunday 23:50 to Monday 00:15 gives 10 and 15 minutes in different weeks', () => {
    expect(overMidnight).toEqual([
      [0, 0, 0, 0, 0, 0, 10],
      [15, 0, 0, 0, 0, 0, 0],
    ]);
  });

  test('a week with a clock change has seven right days', () => {
    expect(weeks.map(({ hours }) => hours).sort()).toEqual([167, 169]);
    for (const { report } of weeks) {
      expect(report.minutes).toEqual([2, 4, 6, 8, 10, 12, 14]);
      expect(report.learnedDuaIds).toEqual(['first-moment', 'last-moment']);
    }
  });
});
