import { Phone } from '@/test/phone';
import { lossSentences } from './loss-words';

/** A family whose first child has used up the day, relaunched with one record cut in half. */
async function withTruncated(keyOf) {
  const children = [{ dailyLimitMin: 10 }, { name: 'Yusuf' }];
  const phone = await Phone.withFamily(children, { chapterSec: 1000 });
  await phone.app.profiles.askPinToSwitch(true);
  await phone.play();
  await phone.pass(610);
  const id = phone.childId();
  const text = phone.storage.data.get(keyOf(id));
  phone.storage.data.set(keyOf(id), text.slice(0, text.length / 2));
  await phone.launch();
  // What was found must outlast the launch that found it.
  await phone.launch();
  return { phone, id, app: phone.app };
}

const told = ({ losses, profiles }) => lossSentences(losses.getState(), profiles.all.getState());

test('losing the family’s settings keeps the PIN between children', async () => {
  const { app, phone } = await withTruncated(() => 'family');
  expect(app.profiles.family.getState().pinToSwitch).toBe(true);
  expect(told(app)).toEqual([expect.stringContaining('the family’s settings')]);
  app.dismissLosses();
  await phone.settle();
  expect(told(await phone.launch())).toEqual([]);
});

test('losing a profile keeps the child, their places and a limit', async () => {
  const { app, id } = await withTruncated((child) => `profile/${child}`);
  expect(app.profiles.active.getState()).toMatchObject({ id, dailyLimitMin: 10 });
  expect(app.progress.places(id).getState()['ship-1'].positionMs).toBe(605_000);
  expect(app.stage.getState()).toBe('goodnight');
  expect(told(app)).toEqual([expect.stringContaining('name, age, bedtime and limit')]);
});

test('losing this week’s sessions wins no time, and costs only that day', async () => {
  const { app, phone } = await withTruncated((id) => `child/${id}/sessions/2027-01-04`);
  expect(app.stage.getState()).toBe('goodnight');
  expect(told(app)).toEqual([expect.stringContaining('Amina’s listening time')]);

  app.limit.giveMoreToday(app.profiles.active.getState());
  await phone.play(phone.story('milk'));
  await phone.pass(620);
  expect(phone.bookedSeconds()).toBe(605);

  phone.clock.setTime('2027-01-07T12:00');
  expect((await phone.launch()).stage.getState()).toBe('listening');
});
