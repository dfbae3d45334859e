import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { BuiltLibrary } from '../built';
import type { Problem } from '../content-error';
import { sum } from './lists';

const MOST_MEGABYTES = 200;
const MOST_MEGABYTES_AN_HOUR = 20;

export function checkMediaSize(library: BuiltLibrary, contentDir: string): Problem[] {
  const files = Object.values(library)
    .flat()
    .flatMap(({ mediaFolder }) => readdirSync(mediaFolder).map((name) => join(mediaFolder, name)));
  const total = sum(files, megabytesOf);
  const chapters = library.stories.flatMap((story) => story.chapters);
  const hours = sum(chapters, ({ durationMs }) => durationMs) / 3_600_000;
  const narration = sum(chapters, ({ audioFile }) => megabytesOf(audioFile));

  const messages: string[] = [];
  if (total >= MOST_MEGABYTES) {
    messages.push(`all media comes to ${total.toFixed(1)} MB; keep it under ${MOST_MEGABYTES}`);
  }
  if (narration > hours * MOST_MEGABYTES_AN_HOUR) {
    const hourly = (narration / hours).toFixed(1);
    messages.push(`narration takes ${hourly} MB an hour; keep it to ${MOST_MEGABYTES_AN_HOUR}`);
  }
  return messages.map((message) => ({ file: contentDir, message }));
}

function megabytesOf(file: string): number {
  return statSync(file).size / 1e6;
}
