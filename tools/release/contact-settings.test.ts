import releaseConfig, { checkContactSettings } from '../../apps/mobile/app.config';

const setOnly = (settings) =>
  jest.replaceProperty(process, 'env', {
    EXPO_PUBLIC_API_URL: 'https://content.invalid',
    ...settings,
  });
const configure = () => releaseConfig({ config: { name: 'Fanoos', slug: 'fanoos' } });

afterEach(() => jest.restoreAllMocks());

test('a build with only the content address goes on, with advice on what the stores need', () => {
  setOnly({});
  expect(configure()).toMatchObject({ name: 'Fanoos' });
  expect(checkContactSettings()).toEqual([
    expect.stringContaining('EXPO_PUBLIC_CONTACT_EMAIL'),
    expect.stringContaining('EXPO_PUBLIC_PRIVACY_URL'),
  ]);
});

test('with both set, there is nothing to say', () => {
  setOnly({
    EXPO_PUBLIC_CONTACT_EMAIL: 'help+fanoos@mail.example.org',
    EXPO_PUBLIC_PRIVACY_URL: 'https://example.org/legal#privacy',
  });
  expect(checkContactSettings()).toEqual([]);
});

test.each([
  ['EXPO_PUBLIC_CONTACT_EMAIL', 'example.org'],
  ['EXPO_PUBLIC_CONTACT_EMAIL', 'mailto:help@example.org'],
  ['EXPO_PUBLIC_PRIVACY_URL', 'http://example.org/privacy'],
])('%s of "%s" stops the build', (name, value) => {
  setOnly({ [name]: value });
  expect(configure).toThrow(new RegExp(`^Set ${name} to .* It is "${value}"`));
});
