import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exportBundles, platforms } from '../../../tools/release/bundles';
import { repoPath } from '../../../tools/release/expo';
import { CONTENT_ADDRESS } from '../host/device';

const ready = process.env.NATIVE_BUNDLES;

export const bundleFolder = repoPath(ready ?? '.cache/native-bundles');

/** The address never changes, so Metro's cache can be kept from run to run. */
export function metroCache() {
  const cache = path.join(tmpdir(), 'fanoos-native-tests');
  mkdirSync(cache, { recursive: true });
  return cache;
}

export default async function buildBundles() {
  if (!ready) await exportBundles(platforms, CONTENT_ADDRESS, bundleFolder, metroCache());
}
