import { shiftDay, weekOf } from '@/lib/calendar';
import { Phone } from '@/test/phone';
import { weekSeconds } from './session';

async function withDaysOfHistory(days) {
  const phone = await Phone.withFamily();
  const sessions = Array.from({ length: days }, (_, ago) => ({
    id: `past-${ago}`,
    itemId: `chapter-${ago}`,
    itemType: 'chapter',
    startedAt: 0,
    day: shiftDay('2027-01-06', -ago),
    seconds: 60 + ago,
  }));
  await phone.app.history.book(phone.childId(), sessions);
  for (const { itemId } of sessions) phone.app.progress.save(phone.childId(), itemId, 0, true);
  await phone.settle();
  return { phone, sessions };
}

test.each([false, true])(
  'old weeks fold into the same daily totals (cut short: %s)',
  async (isCutShort) => {
    const { phone, sessions } = await withDaysOfHistory(100);
    phone.storage.fails = (action) => isCutShort && action === 'remove';
    await phone.launch();
    phone.storage.fails = () => false;
    const { history } = await phone.launch();

    const folded = history.folded(phone.childId()).getState();
    const weeks = [...new Set(sessions.map(({ day }) => weekOf(day)))];
    expect(Object.keys(folded).sort()).toEqual(weeks.slice(9).sort());
    for (const week of weeks.slice(9)) expect(folded[week]).toEqual(weekSeconds(week, sessions));
    expect(phone.sessions()).toHaveLength(3 + 8 * 7);
  },
);

test('the regular save writes no more for a child with a long history', async () => {
  const bytes = [];
  for (const days of [0, 200]) {
    const { phone } = await withDaysOfHistory(days);
    await phone.play();
    phone.storage.bytesWritten = 0;
    await phone.pass(10);
    bytes.push(phone.storage.bytesWritten);
  }
  expect(bytes[0]).toBeGreaterThan(0);
  expect(bytes[1]).toBe(bytes[0]);
});
