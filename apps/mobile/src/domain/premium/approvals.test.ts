import { DAY, MINUTE } from '@/lib/numbers';
import { Phone } from '@/test/phone';

const waiting = ({ app }) => app.premium.waiting.getState().map(({ plan }) => plan);

async function askedToBuy(platform) {
  const phone = await Phone.withFamily([{}], { platform });
  await phone.set({ store: 'pending' });
  expect(await phone.app.premium.buy('monthly')).toBe('waiting');
  await phone.settle();
  return phone;
}

describe.each(['android', 'ios'])('on %s, a pending purchase', (platform) => {
  test('grants nothing, outlasts a kill, and ends with its approval', async () => {
    const phone = await askedToBuy(platform);
    await phone.launch();
    expect(await phone.app.premium.restore()).toBe('inactive');
    expect(waiting(phone)).toEqual(['monthly']);
    expect(await phone.play(phone.story('well'))).toBe('premium');

    await phone.set({ pendingPlan: null, subscription: 'monthly' });
    expect(waiting(phone)).toEqual([]);
    expect(await phone.play(phone.story('well'))).toBeNull();
    expect(phone.storage.data.has('purchase-requests')).toBe(false);
  });

  test('is still shown after Lifetime is bought beside it', async () => {
    const phone = await askedToBuy(platform);
    await phone.set({ store: 'healthy' });
    expect(await phone.app.premium.buy('lifetime')).toBe('purchased');
    expect(waiting(phone)).toEqual(['monthly']);
  });
});

test('Apple says nothing of a declined request, so it is forgotten after a day', async () => {
  const phone = await askedToBuy('ios');
  await phone.set({ pendingPlan: null });
  phone.clock.advance(DAY - MINUTE);
  expect(waiting(phone)).toEqual(['monthly']);
  phone.clock.advance(MINUTE);
  expect(waiting(phone)).toEqual([]);
});

test('Google Play’s waits for as long as it is listed, on a new install too', async () => {
  const phone = await askedToBuy('android');
  phone.clock.advance(2 * DAY);
  phone.storage.data.clear();
  await phone.launch();
  expect(waiting(phone)).toEqual(['monthly']);
  await phone.set({ pendingPlan: null });
  expect(waiting(phone)).toEqual([]);
});
