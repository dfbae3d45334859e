import { Phone } from '@/test/phone';

async function previewOn(phone, id = 'well') {
  await phone.app.gate.tryPin('1234');
  phone.app.preview.play(phone.app.library.getState().storyById.get(id));
  await phone.pass(0.4);
  return phone.players[2];
}

const phaseOf = (phone) => phone.app.preview.state.getState()?.phase;

test.each(['android', 'ios'])('on %s, a locked story plays 30 s for no child', async (platform) => {
  const phone = await Phone.withFamily([{}], { platform, time: '2027-01-06T20:00' });
  await phone.play();
  phone.app.player.setTimer(5);
  await phone.pass(10);
  const speaker = await previewOn(phone);
  const records = () => [new Map(phone.storage.data), phone.app.player.sleepTimer.getState()];
  const before = records();
  expect(phone.main.isSounding).toBe(false);

  await phone.pass(27);
  expect(speaker).toMatchObject({ isSounding: true, volume: 1 });
  expect(speaker.uri).toContain('well-1');
  await phone.pass(10);
  expect(speaker).toMatchObject({ isSounding: false, positionMs: 30_000 });
  expect(records()).toEqual(before);

  // A headset's Play can reach any player on Android.
  speaker.setPlaying(true);
  await phone.settle();
  expect(speaker).toMatchObject({ isSounding: false, volume: 0 });
  await previewOn(phone);
  expect(speaker).toMatchObject({ isSounding: true, volume: 1, positionMs: 200 });
});

test('it plays with no child chosen, and at the limit, which it doesn’t lift', async () => {
  const phone = await Phone.withFamily([{ dailyLimitMin: 10 }]);
  await phone.play();
  await phone.pass(610);
  expect((await previewOn(phone)).isSounding).toBe(true);
  expect(phone.app.stage.getState()).toBe('goodnight');
  phone.app.profiles.choose(null);
  expect(await previewOn(phone, 'gift')).toMatchObject({ isSounding: true, positionMs: 200 });
});

test.each([
  ['the gate shuts', (phone) => phone.app.gate.shut()],
  ['the phone is locked', (phone) => phone.background.fire()],
  ['a call comes, and after it', (phone) => phone.startCall().then(() => phone.endCall())],
  ['a child’s sound starts', (phone) => phone.play()],
])('it stops when %s', async (_, event) => {
  const phone = await Phone.withFamily();
  const speaker = await previewOn(phone);
  await event(phone);
  await phone.pass(1);
  expect([speaker.isSounding, phaseOf(phone)]).toEqual([false, undefined]);
});

test('it needs the PIN, and says why when the host fails', async () => {
  const phone = await Phone.withFamily();
  phone.app.preview.play(phone.app.library.getState().storyById.get('well'));
  expect(phaseOf(phone)).toBeUndefined();

  phone.failsToStream = () => true;
  await previewOn(phone);
  expect(phaseOf(phone)).toBe('failed');
  await phone.set({ host: 'offline' });
  await previewOn(phone);
  expect(phaseOf(phone)).toBe('offline');
});
