import { existsSync } from 'node:fs';
import { MAX_BYTES, manifestSchema } from '@fanoos/catalog';
import { checkContent, describeProblem, failOn, type Problem } from '@fanoos/content';
import * as z from 'zod/mini';
import type { Catalog } from '../db/schema';
import type { Settings } from '../settings';
import { toCatalog } from './catalog';
import { describeMedia, type SourcedMedia } from './media-store';

const catalogSchema = z.omit(manifestSchema, { version: true });

export interface PreparedRelease {
  catalog: Catalog;
  media: SourcedMedia[];
  /** What the editor should know, a line each. */
  notes: string[];
}

/** Applies every rule and writes nothing. The check, a dry run and a publish all begin here. */
export function prepareRelease(
  { contentDir, withDrafts }: Settings,
  withdrawnBefore: string[] = [],
): PreparedRelease {
  if (!existsSync(contentDir)) throw new Error(`CONTENT_DIR (${contentDir}) does not exist.`);
  const { library, drafts, withdrawn, warnings, advice } = checkContent(contentDir, { withDrafts });
  const media: SourcedMedia[] = [];
  const pathOf = (folder: string, source: string) => {
    const file = describeMedia(folder, source);
    media.push(file);
    return file.path;
  };
  // A withdrawal outlasts its folder, since a phone may have been away for months.
  const catalog = catalogSchema.parse(
    toCatalog(library, [...withdrawnBefore, ...withdrawn], pathOf),
  );
  failOn(checkAppLimits(catalog, media, contentDir));

  const notes = [...warnings, ...advice].map((each) => `Warning: ${describeProblem(each)}`);
  if (drafts.length > 0 && !withDrafts) notes.push(`Drafts left out: ${drafts.join(', ')}`);
  return { catalog, media, notes };
}

function checkAppLimits(catalog: Catalog, media: SourcedMedia[], contentDir: string): Problem[] {
  const manifest = JSON.stringify({ version: Number.MAX_SAFE_INTEGER, ...catalog });
  const transcripts = new Set(catalog.chapters.map(({ transcriptPath }) => transcriptPath));
  return [
    ...checkSize(contentDir, 'manifest', Buffer.byteLength(manifest)),
    ...media.flatMap(({ source, path, bytes }) =>
      checkSize(source, transcripts.has(path) ? 'transcript' : 'media', bytes),
    ),
  ];
}

function checkSize(file: string, kind: keyof typeof MAX_BYTES, bytes: number): Problem[] {
  if (bytes <= MAX_BYTES[kind]) return [];
  const [size, most] = [bytes, MAX_BYTES[kind]].map((count) => Math.ceil(count / 1000));
  const message = `the ${kind} comes to ${size} KB, but the app reads ${most} KB at most; shorten it`;
  return [{ file, message }];
}
