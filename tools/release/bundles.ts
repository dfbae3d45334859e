import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { spawnExpo, succeed } from './expo';

export type Platform = 'ios' | 'android';

export interface Bundle {
  platform: Platform;
  code: Buffer;
  /** Paths start at the repository's root: `/apps/mobile/index.tsx`. */
  sourceMap: { sources: string[]; sourcesContent: (string | null)[] };
}

/** Hermes ships no compiler for Arm Linux. */
export const makesBytecode = process.platform !== 'linux' || process.arch === 'x64';

export const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

/** A folder that goes when this process does, also after a failed export. */
export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'fanoos-export-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Builds the production bundles into a folder, which Expo empties first. */
export async function exportBundles(
  platforms: Platform[],
  address: string,
  folder: string,
): Promise<Bundle[]> {
  const args = [
    ...['export', '--clear', '--source-maps', '--output-dir', folder],
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...(makesBytecode ? [] : ['--no-bytecode']),
  ];
  // Metro's cache is in the temp folder, and --clear must spare that of a running dev server.
  const temp = scratchFolder();
  const env = { EXPO_PUBLIC_API_URL: address, TMPDIR: temp, TEMP: temp };
  await succeed(spawnExpo('apps/mobile', args, env));

  const read = (file: string) => readFileSync(path.join(folder, file));
  const { fileMetadata } = JSON.parse(read('metadata.json').toString());
  return platforms.map((platform) => {
    const file: string = fileMetadata[platform].bundle;
    return { platform, code: read(file), sourceMap: JSON.parse(read(`${file}.map`).toString()) };
  });
}
