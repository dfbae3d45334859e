import path from 'node:path';
import type { Bundle } from './bundles';

const ENTRY = '/apps/mobile/index.tsx';
const FONT_LIST = '/apps/mobile/src/theme/fonts.ts';

const NOT_FOR_RELEASE = [
  /^\/dev\//,
  /^\/(e2e|bench|tools)\//,
  /^\/(apps|packages)\/(?!.*\/node_modules\/).*(\/(test|__tests__|__mocks__)\/|\.test\.\w+$)/,
  /\/node_modules\/(@fanoos\/dev|@testing-library|@playwright|@jest|jest[^/]*|fast-check)\//,
];

/** expo-router brings this one along on Android, whatever the app imports. */
const ROUTER_FONT = /\/@expo-google-fonts\/material-symbols\/400Regular\//;

export interface Check {
  passed: boolean;
  finding: string;
}

const pass = (finding: string): Check => ({ passed: true, finding });
const fail = (finding: string): Check => ({ passed: false, finding });

function checkModules({ sources }: Bundle['sourceMap']): Check {
  // Were the paths written another way, no pattern would match and any bundle would pass.
  if (!sources.includes(ENTRY)) return fail(`The source map doesn't list ${ENTRY}`);
  const strays = sources.filter((source) => NOT_FOR_RELEASE.some((rule) => rule.test(source)));
  return strays.length > 0
    ? fail(`Holds development or test code: ${strays.join(', ')}`)
    : pass(`None of its ${sources.length} modules is from dev/ or a test`);
}

function checkAddress(code: Buffer, address: string): Check {
  return code.includes(address) ? pass(`Holds ${address}`) : fail(`Doesn't hold ${address}`);
}

function checkFonts({ sources, sourcesContent }: Bundle['sourceMap']): Check {
  const named = new Set(sourcesContent[sources.indexOf(FONT_LIST)]?.match(/[\w-]+/g));
  const fonts = sources
    .filter((source) => /\.[ot]tf$/.test(source) && !ROUTER_FONT.test(source))
    .map((source) => path.posix.parse(source).name);
  const unused = fonts.filter((font) => !named.has(font));
  return unused.length > 0
    ? fail(`Holds fonts that ${FONT_LIST} doesn't load: ${unused.join(', ')}`)
    : pass(`Of our fonts and icon sets, holds only ${fonts.join(', ')}`);
}

export function checkBundle({ code, sourceMap }: Bundle, address: string): Check[] {
  return [checkModules(sourceMap), checkAddress(code, address), checkFonts(sourceMap)];
}
