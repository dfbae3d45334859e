import { dayOf } from '@/lib/calendar';
import { mapValues } from '@/lib/map-values';
import { buildReport } from '../report';
import { weekSeconds } from '../session';
import { extend, sessionsOf } from '../stretch';

function listen(from: Date, minutes: number) {
  let stretch = { id: String(from), itemId: 'rain', itemType: 'soundscape', parts: [] };
  // 7 s steps, so that one of them straddles midnight.
  for (let ms = 0; ms < minutes * 60_000; ms += 7000) {
    const heardMs = Math.min(7000, minutes * 60_000 - ms);
    stretch = extend(stretch, heardMs, from.getTime() + ms + heardMs);
  }
  return sessionsOf(stretch);
}

const reportOf = (week, sessions, learned = {}) =>
  buildReport(
    week,
    weekSeconds(week, sessions),
    {},
    mapValues(learned, (at) => ({ day: dayOf(at) })),
  );

function weekFrom(monday: string) {
  const [year, month, date] = monday.split('-').map(Number);
  const at = (day, hour = 0, minute = 0) => new Date(year, month - 1, date + day, hour, minute);
  const sessions = [0, 1, 2, 3, 4, 5, 6].flatMap((day) => [
    ...listen(at(day), day + 1),
    ...listen(at(day, 23, 50), day + 1),
  ]);
  const learned = {
    before: +at(0) - 1,
    'first-moment': +at(0),
    'last-moment': +at(7) - 1,
    after: +at(7),
  };
  return { hours: (+at(7) - +at(0)) / 3_600_000, report: reportOf(monday, sessions, learned) };
}

const lateSunday = listen(new Date(2027, 0, 10, 23, 50), 25);
console.log(
  JSON.stringify({
    overMidnight: ['2027-01-04', '2027-01-11'].map((week) => reportOf(week, lateSunday).minutes),
    weeks: process.argv.slice(2).map(weekFrom),
  }),
);
