import { resolve } from 'node:path';
import { readSettings } from './settings';

test.each([{}, { PORT: '', DATA_DIR: ' ', CONTENT_DIR: '', LISTEN_ADDRESS: '' }])(
  'with %j, the defaults apply',
  (env) => {
    expect(readSettings(env, '/repo')).toMatchObject({
      port: 8787,
      listenAddress: undefined,
      dataDir: resolve('/repo/.data'),
      contentDir: resolve('/repo/content'),
    });
  },
);

test('settings are trimmed, and folders are taken from the working directory', () => {
  expect(readSettings({ PORT: '9000 ', DATA_DIR: 'data' }, '/repo')).toMatchObject({
    port: 9000,
    dataDir: resolve('data'),
  });
});

test.each(['http', '-1', '80.5', '65536', '0x50'])('PORT=%s is refused', (PORT) => {
  expect(() => readSettings({ PORT }, '/repo')).toThrow(
    `PORT must be a number from 0 to 65535, but is "${PORT}".`,
  );
});

test('LISTEN_ADDRESS must be an IP address', () => {
  expect(() => readSettings({ LISTEN_ADDRESS: 'here' }, '/repo')).toThrow(
    'LISTEN_ADDRESS must be an IP address',
  );
});
