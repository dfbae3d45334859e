import { expect, test } from './support/fixtures';
import { setUp } from './support/steps';

test('the first run leads to a story that plays, and a cold start remembers it all', async ({
  phone,
}) => {
  await setUp(phone);
  await phone.followLink('/stories');
  await phone.tap(/^The Milk/, 'Play');
  expect(phone.sounds).toEqual([{ uri: expect.stringMatching(/ready.milk-1/), volume: 1 }]);
  expect(phone.lockScreen).toEqual({
    title: 'Part 1',
    artist: 'The Milk',
    artworkUrl: expect.stringMatching(/^file:/),
  });

  await phone.pass(40);
  await phone.relaunch();
  expect(phone.text).toContain('Amina');
  await phone.followLink('/story/milk');
  await phone.tap(/^(Play|Continue)/);
  expect(phone.app.audio.sounding[0]?.positionMs).toBeGreaterThan(30_000);

  await phone.followLink('/story/ship');
  await phone.tap(/Part 3/);
  expect(phone.sounds).toEqual([{ uri: expect.stringMatching(/^https:.*ship-3/), volume: 1 }]);
});
