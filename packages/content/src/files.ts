import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { ContentError } from './content-error';

export function readBytes(file: string, whenMissing = 'this file is missing'): Buffer {
  if (!existsSync(file)) throw new ContentError({ file, message: whenMissing });
  return readFileSync(file);
}

/** A file's text without its BOM, with every line ending turned to LF. */
export function readText(file: string, whenMissing?: string): string {
  const bytes = readBytes(file, whenMissing);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new ContentError({ file, message: 'this is not UTF-8 text; save it again as UTF-8' });
  }
}

export function sha256(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}
