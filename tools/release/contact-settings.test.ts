import { spawnSync } from 'node:child_process';
import { repoPath } from './expo';

const CONFIGURE = `
  const release = require('./apps/mobile/app.config.ts');
  release.default({ config: { name: 'Fanoos', slug: 'fanoos' } });
  process.stdout.write(release.checkContactSettings().join(' '));`;

const configure = (settings) =>
  spawnSync(process.execPath, ['--require', 'tsx/cjs', '--eval', CONFIGURE], {
    cwd: repoPath(),
    encoding: 'utf8',
    env: { EXPO_PUBLIC_API_URL: 'https://content.invalid', ...settings },
  });

test('a build with only the content address goes on, with advice on what the stores need', () => {
  expect(configure({})).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/EXPO_PUBLIC_CONTACT_EMAIL.*EXPO_PUBLIC_PRIVACY_URL/),
  });
});

test('with both set, there is nothing to say', () => {
  const settings = {
    EXPO_PUBLIC_CONTACT_EMAIL: 'help+fanoos@mail.example.org',
    EXPO_PUBLIC_PRIVACY_URL: 'https://example.org/legal#privacy',
  };
  expect(configure(settings)).toMatchObject({ status: 0, stdout: '' });
});

test.each([
  ['EXPO_PUBLIC_CONTACT_EMAIL', 'mailto:help@example.org'],
  ['EXPO_PUBLIC_PRIVACY_URL', 'http://example.org/privacy'],
])('%s of "%s" stops the build', (name, value) => {
  expect(configure({ [name]: value })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(`Set ${name} to .* It is "${value}"`),
  });
});
