import { Phone } from '@/test/phone';

/** The next write of this key hangs. Returns a function that lets it land at last. */
function hangOnce({ storage }, key) {
  const { set } = storage;
  let land = () => {};
  storage.set = (at, text) => {
    if (!at.includes(key)) return set(at, text);
    storage.set = set;
    return new Promise((resolve) => {
      land = () => resolve(set(at, text));
    });
  };
  return () => land();
}

const isFailing = (phone) => phone.app.storageHealth.getState().failing;

test('a write that never settles brings the warning, and holds up no other', async () => {
  const phone = await Phone.withFamily();
  const { gate, profiles } = phone.app;
  hangOnce(phone, 'preferences');
  profiles.prefer({ textSize: 'large' });
  expect(await gate.tryPin('0000')).toBe('wrong');
  expect(await profiles.edit(phone.childId(), { age: 6 })).toBe(true);
  await phone.pass(5);
  expect(isFailing(phone)).toBe(true);

  await profiles.askPinToSwitch(true);
  expect(isFailing(phone)).toBe(false);
  expect((await phone.launch()).profiles.activePreferences.getState().textSize).toBe('large');
});

test.each([
  ['pin-tries', ({ app }) => app.gate.tryPin('0000'), 'wrong'],
  ['profile/', ({ app, childId }) => app.profiles.edit(childId(), { age: 6 }), false],
])('when the write of %s itself hangs, the answer comes after 5 s', async (key, act, answer) => {
  const phone = await Phone.withFamily();
  hangOnce(phone, key);
  const answered = act(phone);
  await phone.pass(5.4);
  expect(await answered).toBe(answer);
});

test('on a locked Android phone, the regular save gets past one that hangs', async () => {
  const phone = await Phone.withFamily();
  phone.clock.timersFrozen = true;
  hangOnce(phone, 'open-sessions');
  await phone.play();
  await phone.pass(60);
  await phone.launch();
  expect(phone.bookedSeconds()).toBe(54);
});

test('a write that lands late doesn’t undo a newer one', async () => {
  const phone = await Phone.withFamily();
  const land = hangOnce(phone, 'preferences');
  phone.app.profiles.prefer({ textSize: 'large' });
  await phone.pass(6);
  phone.app.profiles.prefer({ textSize: 'small' });
  await phone.settle();
  land();
  await phone.settle();
  expect((await phone.launch()).profiles.activePreferences.getState().textSize).toBe('small');
});
