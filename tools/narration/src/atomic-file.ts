import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

/** A run that is cut off leaves the old file or the new one, never half of either. */
export function writeAtomically(file: string, data: string | Uint8Array): void {
  const draft = join(dirname(file), `.${basename(file)}.${process.pid}.part`);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(draft, data);
  renameSync(draft, file);
}
