import { folderNames } from '@/services/folders';
import { DOCUMENTS } from './host/expo-files';
import { expect, test } from './support/fixtures';
import { enterPin, playStory, setUp } from './support/steps';

test('a story that was bought and downloaded plays after a cold start offline', async ({
  phone,
}) => {
  await setUp(phone);
  await playStory(phone, 'well');
  expect(phone.sounds).toEqual([]);
  await enterPin(phone);
  await phone.touch('radio', /^Monthly/);
  await phone.tap('Buy for $4.99');
  expect(phone.device.account.getState().subscription).toBe('monthly');
  await phone.tap('Download');
  expect(phone.text).toContain('Downloaded');

  await phone.setOnline(false);
  await phone.relaunch();
  await playStory(phone, 'milk');
  expect(phone.names('alert').join()).toContain('Needs internet');
  expect(phone.sounds).toEqual([]);
  await playStory(phone, 'well');
  expect(phone.sounds).toEqual([{ uri: expect.stringMatching(/^file:.*well-1/), volume: 1 }]);
});

test('nothing in Documents goes to iCloud', async ({ phone, platform }) => {
  test.skip(platform === 'android', 'Its manifest turns backups off');
  phone.device.account.setState({ subscription: 'yearly' });
  await setUp(phone);
  await phone.followLink('/story/well');
  await phone.tap('Download');

  const documents = [...phone.device.files.keys()].filter((uri) => uri.startsWith(DOCUMENTS));
  const leftOut = [...phone.device.foldersLeftOutOfBackups];
  expect(documents.length).toBeGreaterThan(3);
  expect(documents.filter((uri) => !leftOut.some((folder) => uri.startsWith(folder)))).toEqual([]);
  expect(leftOut).toHaveLength(folderNames.length);
});
