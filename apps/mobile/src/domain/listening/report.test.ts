import { Phone } from '@/test/phone';
import { isLearned } from './learning';
import { buildReport } from './report';
import { weekSeconds } from './session';

function reportOf({ app, childId }, week) {
  const seconds = weekSeconds(week, app.history.week(childId(), week).getState());
  const places = app.progress.places(childId()).getState();
  return buildReport(week, seconds, places, app.learning.learned(childId()).getState());
}

const WEEKS = ['2027-01-04', '2027-01-11', '2027-01-18'];

test('a story heard again two weeks later is finished in both reports', async () => {
  const phone = await Phone.withFamily();
  for (const day of ['2027-01-06', '2027-01-20', '2027-01-21']) {
    phone.clock.setTime(`${day}T12:00`);
    await phone.play(phone.story('milk', 'micro'));
    await phone.pass(21);
  }
  expect(WEEKS.map((week) => reportOf(phone, week).finishedChapterIds)).toEqual([
    ['milk-micro'],
    [],
    ['milk-micro'],
  ]);
});

test('Learned, off and on in a later week, changes no report', async () => {
  const phone = await Phone.withFamily();
  const { learning } = phone.app;
  learning.mark(phone.childId(), 'lying-down', true);
  phone.clock.setTime('2027-01-13T12:00');
  for (const isMarked of [false, true]) {
    learning.mark(phone.childId(), 'lying-down', isMarked);
    expect(isLearned(learning.learned(phone.childId()).getState(), 'lying-down')).toBe(isMarked);
    expect(WEEKS.map((week) => reportOf(phone, week).learnedDuaIds)).toEqual([
      ['lying-down'],
      [],
      [],
    ]);
  }
});

test('Learned, on and off in one week, was a slip', async () => {
  const phone = await Phone.withFamily();
  for (const isMarked of [true, false])
    phone.app.learning.mark(phone.childId(), 'lying-down', isMarked);
  expect(reportOf(phone, WEEKS[0]).learnedDuaIds).toEqual([]);
});

test('a scrub to the end and 2 s of sound make a report that agrees with itself', async () => {
  const phone = await Phone.withFamily();
  await phone.play();
  phone.app.player.seek(295_000);
  await phone.pass(2);
  phone.app.player.pause();
  expect(reportOf(phone, WEEKS[0])).toMatchObject({ totalMinutes: 0, finishedChapterIds: [] });
});

test('a day splits into stories, du’as and soundscapes, whose minutes add up to its own', () => {
  const heard = { chapter: 90, dua: 8, soundscape: 1350 };
  const sessions = Object.entries(heard).map(([itemType, seconds]) => ({
    itemType,
    seconds,
    day: WEEKS[0],
  }));
  const { minutes, shares } = buildReport(WEEKS[0], weekSeconds(WEEKS[0], sessions), {}, {});
  expect(minutes).toEqual([24, 0, 0, 0, 0, 0, 0]);
  expect(shares[0]).toEqual([
    { kind: 'chapter', seconds: 90, minutes: 2 },
    { kind: 'dua', seconds: 8, minutes: 0 },
    { kind: 'soundscape', seconds: 1350, minutes: 22 },
  ]);
});
