import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, sep } from 'node:path';

/** Every path under a folder, relative to it, sorted and with forward slashes. */
export async function listPaths(folder: string): Promise<string[]> {
  if (!existsSync(folder)) return [];
  const paths = await readdir(folder, { recursive: true });
  return paths.map((path) => path.split(sep).join('/')).sort();
}

export async function save(file: string, data: Buffer | string): Promise<void> {
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, data);
}

export function saveRecord(file: string, record: Record<string, unknown>): Promise<void> {
  return save(file, `${JSON.stringify(record, null, 2)}\n`);
}

/** A record that is missing or damaged reads as empty, so that the next export rewrites it. */
export async function readRecord(file: string): Promise<Record<string, unknown>> {
  try {
    return { ...JSON.parse(await readFile(file, 'utf8')) };
  } catch {
    return {};
  }
}
