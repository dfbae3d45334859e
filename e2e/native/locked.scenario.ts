import { expect, test } from './support/fixtures';
import { addRain, playStory, setUp } from './support/steps';

test('locked, chapters follow each other and the timer fades, with nothing rendered', async ({
  phone,
}) => {
  await setUp(phone, { age: 9 });
  await playStory(phone);
  await addRain(phone);
  await phone.tap(/^Sleep timer/);
  await phone.touch('radio', '5 min');
  expect(phone.names('button')).toContain('This sentence begins at 5 seconds.');
  expect(phone.app.wakeLocks.size).toBe(1);

  await phone.lock();
  const { commits } = phone.app.surface;
  await phone.pass(285);
  expect(phone.sounds).toMatchObject([
    { uri: expect.stringContaining('ship-3'), volume: 1 },
    { uri: expect.stringContaining('rain') },
  ]);
  await phone.pass(9);
  expect(phone.sounds[0]?.volume).toBeGreaterThan(0.4);
  expect(phone.sounds[0]?.volume).toBeLessThan(0.7);
  await phone.pass(7);
  expect(phone.sounds).toEqual([]);
  expect(phone.app.surface.commits - commits).toBe(0);

  await phone.unlock();
  expect(phone.text).toContain('Part 3');
  expect(phone.app.wakeLocks.size).toBe(0);
});

test('a call pauses story and rain, Play waits for it, and both go on after it', async ({
  phone,
}) => {
  await setUp(phone);
  await playStory(phone);
  await addRain(phone);

  phone.app.audio.startCall();
  await phone.pass(1);
  await phone.tap('Play');
  await phone.lock();
  await phone.pass(30);
  expect(phone.sounds).toEqual([]);

  phone.app.audio.endCall();
  await phone.pass(1);
  expect(phone.sounds.filter(({ volume }) => volume > 0)).toHaveLength(2);
});

test('the daily limit stops a locked phone, and nothing but the PIN leaves it', async ({
  phone,
}) => {
  const limitReached = 'Time to rest, Amina';
  await setUp(phone, { hasTenMinuteLimit: true });
  await phone.touch('tab', 'Soundscapes');
  await phone.tap('Rain');
  await phone.lock();
  await phone.pass(595);
  expect(phone.sounds).toHaveLength(1);
  await phone.pass(12);
  expect(phone.sounds).toEqual([]);

  phone.app.audio.players[0]?.setPlaying(true);
  expect(phone.sounds).toMatchObject([{ volume: 0 }]);
  await phone.unlock();
  expect(phone.sounds).toEqual([]);
  expect(phone.names('heading')).toEqual([limitReached]);

  await phone.pressBack();
  await phone.followLink('/story/ship');
  expect(phone.names('heading')).toEqual([limitReached]);
  await phone.relaunch();
  expect(phone.names('heading')).toEqual([limitReached]);
});
