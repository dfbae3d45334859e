const DIGEST_LENGTH = 16;
const DIGEST_IN_PATH = new RegExp(`\\.([0-9a-f]{${DIGEST_LENGTH}})\\.\\w+$`);

/** `stories/nuh/micro.m4a` becomes `stories/nuh/micro.<start of its SHA-256>.m4a`. */
export function hashedPath(path: string, sha256Hex: string): string {
  return path.replace(/\.\w+$/, (ending) => `.${sha256Hex.slice(0, DIGEST_LENGTH)}${ending}`);
}

export const hasHash = (path: string) => DIGEST_IN_PATH.test(path);

/** False when the path names other bytes than these. A path without a hash names none. */
export function fitsPath(path: string, sha256Hex: string): boolean {
  return sha256Hex.startsWith(DIGEST_IN_PATH.exec(path)?.[1] ?? '');
}
