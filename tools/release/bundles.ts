import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { spawnExpo, succeed } from './expo';

export const platforms = ['ios', 'android'] as const;

export type Platform = (typeof platforms)[number];

export interface Bundle {
  platform: Platform;
  file: string;
  code: Buffer;
  /** Paths start at the repository's root: `/apps/mobile/index.tsx`. */
  sourceMap: { sources: string[]; sourcesContent: (string | null)[] };
}

export const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

/** A folder that goes when this process does, also after a failed export. */
export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'fanoos-export-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** One platform's JavaScript, in a folder that `exportBundles` wrote. */
export function bundleFile(folder: string, platform: Platform): string {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(folder, 'metadata.json'), 'utf8'));
  return path.join(folder, fileMetadata[platform].bundle);
}

/**
 * Builds the production bundles into a folder, which Expo empties first. They are the JavaScript
 * that Xcode and Gradle hand to Hermes. Metro's cache holds the address, so it starts empty.
 */
export async function exportBundles(
  wanted: readonly Platform[],
  address: string,
  folder: string,
  cacheFolder = scratchFolder(),
): Promise<Bundle[]> {
  const args = [
    ...['export', '--no-bytecode', '--no-minify', '--source-maps', '--output-dir', folder],
    ...wanted.flatMap((platform) => ['--platform', platform]),
  ];
  const env = { EXPO_PUBLIC_API_URL: address, TMPDIR: cacheFolder, TEMP: cacheFolder };
  await succeed(spawnExpo('apps/mobile', args, env));

  return wanted.map((platform) => {
    const file = bundleFile(folder, platform);
    const sourceMap = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
    return { platform, file, code: readFileSync(file), sourceMap };
  });
}
