import { checkBundle } from './check-bundle';

const ADDRESS = 'https://content.invalid';
const NUNITO = '/node_modules/@expo-google-fonts/nunito';
const ICONS = '/node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts';

const release = {
  '/apps/mobile/index.tsx': '',
  '/apps/mobile/src/theme/fonts.ts': 'const fontFiles = { Nunito_600SemiBold, ...Ionicons.font };',
  [`${NUNITO}/600SemiBold/Nunito_600SemiBold.ttf`]: '',
  [`${ICONS}/Ionicons.ttf`]: '',
};

function failures(modules, code = `fetch("${ADDRESS}")`) {
  const sourceMap = { sources: Object.keys(modules), sourcesContent: Object.values(modules) };
  return checkBundle({ platform: 'ios', code: Buffer.from(code), sourceMap }, ADDRESS)
    .filter(({ passed }) => !passed)
    .map(({ finding }) => finding);
}

test.each([
  '/apps/mobile/src/features/latest/device.ts',
  '/node_modules/a-library/dev/index.js',
  '/apps/mobile/node_modules/a-library/test/index.js',
  '/node_modules/react-native-reanimated/src/jestUtils/index.ts',
  '/node_modules/@expo-google-fonts/material-symbols/400Regular/MaterialSymbols_400Regular.ttf',
])('a release may hold %s', (source) => {
  expect(failures({ ...release, [source]: '' })).toEqual([]);
});

test.each([
  '/dev/stand-ins/test-store.ts',
  '/node_modules/@fanoos/dev/sample-family.ts',
  '/e2e/family.ts',
  '/apps/mobile/src/services/store-purchases/test/stand-in-store.ts',
  '/apps/mobile/src/app/home.test.tsx',
  '/packages/content/src/test/samples.ts',
  '/node_modules/@testing-library/react-native/build/index.js',
])('%s fails the bundle by name', (source) => {
  expect(failures({ ...release, [source]: '' })).toEqual([
    `Holds development or test code: ${source}`,
  ]);
});

test('a source map whose paths start elsewhere proves nothing, and fails', () => {
  expect(failures({ 'index.tsx': '', '../../dev/services.ts': '' })).toEqual([
    "The source map doesn't list /apps/mobile/index.tsx",
  ]);
});

test('a bundle built for another address fails', () => {
  expect(failures(release, 'fetch("https://stale.invalid")')).toEqual([`Doesn't hold ${ADDRESS}`]);
});

test('a font or icon set that the app never loads fails by name', () => {
  const unused = {
    [`${NUNITO}/600SemiBold_Italic/Nunito_600SemiBold_Italic.ttf`]: '',
    [`${ICONS}/FontAwesome.ttf`]: '',
  };
  expect(failures({ ...release, ...unused })).toEqual([
    expect.stringMatching(/: Nunito_600SemiBold_Italic, FontAwesome$/),
  ]);
});
