import { expect, test } from './support/fixtures';
import { setUp } from './support/steps';

test('a favourite waits under Again after a cold start, and plays in one tap', async ({
  phone,
}) => {
  await setUp(phone);
  await phone.tap(/^The Gift/);
  await phone.touch('switch', 'Favourite');

  await phone.relaunch();
  expect(phone.text).toContain('Again');
  await phone.tap(/^The Gift.*Favourite$/);
  expect(phone.sounds).toEqual([{ uri: expect.stringContaining('gift-1'), volume: 1 }]);
});
