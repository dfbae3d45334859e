import { expect, test } from './support/fixtures';
import { setUp } from './support/steps';

test('bedtime runs from du’a to rain while locked and offline, and only a held lantern ends the dark', async ({
  phone,
}) => {
  await setUp(phone);
  phone.device.clock.setTime('2027-01-06T20:00:00');
  await phone.pass(2);
  await phone.tap('Play bedtime');
  expect(phone.sounds[0]?.uri).toContain('lying-down');

  await phone.lock();
  const { commits } = phone.app.surface;
  await phone.setOnline(false);
  await phone.pass(15);
  expect(phone.sounds).toMatchObject([{ uri: expect.stringMatching(/^file:.*milk-micro/) }]);
  await phone.pass(75);
  expect(phone.sounds).toMatchObject([{ uri: expect.stringMatching(/^file:.*rain/) }]);
  expect(phone.app.surface.commits - commits).toBe(0);

  await phone.unlock();
  await phone.pass(60);
  await phone.tap('Wake the screen');
  await phone.pressBack();
  expect(phone.names('button')).toEqual(['Wake the screen']);
  await phone.touch('button', 'Wake the screen', { heldSeconds: 2 });
  expect(phone.names('button')).toContain('Pause');
});
