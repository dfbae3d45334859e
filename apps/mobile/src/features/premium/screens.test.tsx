import { act, fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { NoticeProvider } from '@/components/Notice';
import { AboutScreen } from '@/features/parent/AboutScreen';
import { PinGate } from '@/features/pin/PinGate';
import { DAY, MINUTE } from '@/lib/numbers';
import { Phone } from '@/test/phone';
import { show } from '@/test/show';
import { PaywallScreen } from './PaywallScreen';
import { SubscriptionScreen } from './SubscriptionScreen';

let phone: Phone;

beforeEach(async () => {
  phone = await Phone.withFamily([{}], { time: '2027-01-01T12:00:00' });
});

const happen = (event) =>
  act(async () => {
    await event();
    await phone.settle();
  });
const set = (switches) => happen(() => phone.set(switches));
const wait = (ms) => happen(() => phone.clock.advance(ms));
const tap = (text) =>
  happen(() => void fireEvent.press(screen.getByText(text), { nativeEvent: {} }));
const shows = (text) => screen.queryAllByText(text).length > 0;

async function open(page, switches = {}) {
  await phone.set(switches);
  await phone.app.gate.tryPin('1234');
  await show(
    phone,
    <NoticeProvider>
      <PinGate>{page}</PinGate>
    </NoticeProvider>,
  );
}

test('Yearly shows its saving beside the amount billed', async () => {
  await open(<PaywallScreen />);
  expect(screen.getByRole('radio', { name: /Yearly/ })).toHaveTextContent(
    /Renews every year42% less than monthly\$34\.99$/,
  );
});

test.each(['android', 'ios'])(
  'on %s, a pending purchase says so, and a second plan takes a warning',
  async (platform) => {
    phone = await Phone.withFamily([{}], { platform });
    await open(<PaywallScreen />, { store: 'pending' });
    await tap('Buy for $4.99');
    expect(shows(/^Waiting for approval: Monthly/)).toBe(true);
    expect([shows('Purchase not completed'), shows('Buy for $79.99')]).toEqual([false, false]);

    await set({ store: 'healthy' });
    for (const text of ['Lifetime', 'Buy for $79.99']) await tap(text);
    expect(shows(/Monthly may still be approved/)).toBe(true);
    await tap('Not now');
    expect(phone.switches.getState().lifetime).toBe('none');
    for (const text of ['Buy for $79.99', 'Buy Lifetime anyway']) await tap(text);
    expect(phone.switches.getState().lifetime).toBe('bought');
  },
);

test('a renewal on hold is explained, and leads to the store instead of to Lifetime', async () => {
  await open(<PaywallScreen />, { subscription: 'monthly', isOnHold: true });
  expect(shows(/^Monthly: On hold. The store couldn’t take the payment/)).toBe(true);
  expect(shows(/^Buy/)).toBe(false);
  await tap('Open the store');
  expect(phone.app.hasPremium.getState()).toBe(true);
});

test('"No purchase was found" goes once there is one', async () => {
  await open(<SubscriptionScreen />);
  await tap('Restore');
  expect(shows(/^No purchase was found/)).toBe(true);
  await happen(() => phone.app.premium.buy('monthly'));
  expect([shows(/^Active/), shows(/^No purchase was found/)]).toEqual([true, false]);
});

test('a sheet that fails after three minutes says so, on the PIN pad and behind it', async () => {
  await open(<PaywallScreen />, { store: 'failing' });
  phone.confirmsPurchase = new Promise((close) => phone.clock.after(3 * MINUTE, () => close(true)));
  await tap('Buy for $4.99');
  await wait(3 * MINUTE);
  expect([shows('For grown-ups'), shows('Purchase not completed')]).toEqual([true, true]);

  await waitForElementToBeRemoved(() => screen.getByText('Purchase not completed'), {
    timeout: 30_000,
  });
  await happen(() => phone.app.gate.tryPin('1234'));
  expect([shows('Fanoos Premium'), shows('Purchase not completed')]).toEqual([true, true]);
});

test.each([
  ['prices', PaywallScreen, [], '$34.99'],
  ['Restore', SubscriptionScreen, ['Restore'], /^No purchase was found/],
])('a store that is silent about %s gets 10 s, then Try again', async (_, Page, taps, answer) => {
  await open(<Page />, { store: 'hanging' });
  for (const text of taps) await tap(text);
  await wait(9_999);
  expect(shows('The store is unavailable')).toBe(false);
  await wait(1);
  expect(shows('The store is unavailable')).toBe(true);
  await set({ store: 'healthy' });
  await tap('Try again');
  expect([shows(answer), shows('The store is unavailable')]).toEqual([true, false]);
});

test('offline past the paid time, the date shown is when Premium really ends', async () => {
  const january = (day) => new Date(2027, 0, day).toLocaleDateString([], { dateStyle: 'long' });
  await open(<SubscriptionScreen />, { subscription: 'weekly' });
  await set({ store: 'unreachable' });
  expect(shows(`Active until ${january(8)}`)).toBe(true);

  const after = async (days) => {
    await wait(days * DAY);
    await happen(() => phone.app.gate.tryPin('1234'));
  };
  await after(11);
  expect(shows(/^Active/)).toBe(false);
  expect(shows(new RegExp(`isn’t confirmed yet. Premium stays on until ${january(15)}`))).toBe(
    true,
  );
  await after(3);
  expect(phone.app.hasPremium.getState()).toBe(true);
  await after(1);
  expect(shows(/^Not confirmed for a week/)).toBe(true);
});

describe.each([
  ['the paywall', PaywallScreen, 0],
  ['About', AboutScreen, 1],
])('%s', (_, Page, creditLinks) => {
  test('opens the build’s privacy policy and contact address, or says that it can’t', async () => {
    const launch = jest.fn().mockResolvedValueOnce(true).mockRejectedValueOnce(new Error());
    const privacyPolicyUrl = 'https://example.org/privacy';
    Object.assign(phone.contact, { email: 'help@example.org', privacyPolicyUrl, open: launch });
    await open(<Page />);
    for (const text of ['Privacy policy', 'help@example.org']) await tap(text);
    expect(launch.mock.calls.flat()).toEqual([privacyPolicyUrl, 'mailto:help@example.org']);
    expect(shows('No mail app would open')).toBe(true);
  });

  test('has no dead link in a build without them', async () => {
    await open(<Page />);
    expect(screen.queryAllByRole('link').length).toBe(creditLinks);
    expect(screen.queryAllByRole('link', { name: /Tanzil/ }).length).toBe(creditLinks);
  });
});
