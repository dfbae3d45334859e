import { expect, test } from './support/fixtures';
import { enterPin, openParentZone, playStory, setUp } from './support/steps';

test('the Parent Zone is shut before the phone is unlocked, and only the PIN opens it', async ({
  phone,
}) => {
  await setUp(phone);
  await openParentZone(phone);
  expect(phone.names('heading')).toContain('Parent Zone');

  await phone.lock();
  expect(phone.names('heading')).toEqual(['For grown-ups']);
  await phone.unlock();
  await enterPin(phone, '4321');
  expect(phone.names('heading')).toEqual(['For grown-ups']);
  await enterPin(phone);
  expect(phone.names('heading')).toContain('Parent Zone');
});

test('Android’s Back goes a screen at a time, shuts the gate and then leaves', async ({
  phone,
  platform,
}) => {
  test.skip(platform === 'ios', 'It has no such button');
  await setUp(phone);
  await openParentZone(phone);
  await phone.pressBack();
  await phone.tap(/^Parent Zone/);
  expect(phone.names('heading')).toEqual(['For grown-ups']);
  await phone.pressBack();

  await playStory(phone);
  await phone.pressBack();
  expect(phone.names('heading')).toContain('The Ship');
  await phone.pressBack();
  expect(phone.names('tab')).toContain('Stories');
  expect(phone.app.exits).toBe(0);
  await phone.pressBack();
  expect(phone.app.exits).toBe(1);
  expect(phone.sounds).toHaveLength(1);
});

test('Delete all data leaves no sound, title, file or PIN', async ({ phone }) => {
  await setUp(phone);
  await playStory(phone);
  await phone.followLink('/parent/erase');
  await enterPin(phone);
  await phone.setOnline(false);
  await phone.type('Type DELETE to confirm', 'DELETE');
  await phone.tap('Delete everything');

  expect(phone.names('button')).toContain('Set up for your family');
  expect(phone.sounds).toEqual([]);
  expect(phone.lockScreen).toEqual(
    phone.device.platform === 'ios' ? { title: 'Fanoos', artist: '' } : null,
  );
  expect([...phone.device.files.keys(), ...phone.device.secrets.keys()]).toEqual([]);
});
