import { DOCUMENTS } from './host/expo-files';
import { expect, test } from './support/fixtures';
import { enterPin, openParentZone, setUp } from './support/steps';

test('a goodnight outlasts a lock in mid-take, and ends bedtime offline after a kill', async ({
  phone,
}) => {
  await setUp(phone);
  await openParentZone(phone);
  await phone.tap(/^Family voices/, /^For Amina/);
  expect(phone.app.audio.microphone.timesAsked).toBe(0);
  await phone.tap('Record');
  await phone.pass(6);
  expect(phone.text).toContain('A good level');
  expect(phone.app.audio.isMicrophoneOn).toBe(true);
  expect(phone.app.wakeLocks.size).toBe(1);

  await phone.lock();
  await phone.unlock();
  expect(phone.app.audio.isMicrophoneOn).toBe(false);
  expect(phone.app.audio.mode.allowsRecording).toBeUndefined();
  await enterPin(phone);
  expect(phone.text).toContain('The take was interrupted');
  await phone.tap('Save', 'Add to Amina’s bedtime');
  expect(phone.text).toContain('Mama · 0:06');
  const takes = [...phone.device.files.keys()].filter((uri) => uri.endsWith('.m4a'));
  expect(takes).toEqual([expect.stringContaining(`${DOCUMENTS}recordings/`)]);

  await phone.setOnline(false);
  phone.device.clock.setTime('2027-01-06T20:00:00');
  await phone.relaunch();
  await phone.tap('Play bedtime');
  await phone.lock();
  const heard = new Set<string | undefined>();
  for (let second = 0; second < 40; second++) {
    heard.add(phone.sounds[0]?.uri);
    await phone.pass(1);
  }
  expect([...heard]).toContain(takes[0]);
});
