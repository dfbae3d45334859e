import { existsSync, readdirSync } from 'node:fs';
import { basename, extname, join, parse } from 'node:path';
import { ContentError, failOn, type Problem, readEach } from './content-error';
import { readBytes, readText, sha256 } from './files';
import { type Label, parseLabels } from './labels';

/** A person's reading of a track, which takes the synthetic voice's place. */
export interface Recording {
  audioFile: string;
  audioHash: string;
  labelFile: string;
  /** One for each sentence of the chapter, or each phrase of the du'a. A chapter may have none. */
  labels: Label[];
}

// What file browsers and Audacity leave beside the exported files.
const CLUTTER = /^\.|^thumbs\.db$|^desktop\.ini$|\.aup3(?:-\w+)?$/i;

/** The recordings in an item's folder, by track. `parts` is how many labels each track takes. */
export function readRecordings(
  itemFolder: string,
  parts: ReadonlyMap<string, number>,
  partName: 'sentence' | 'phrase',
): ReadonlyMap<string, Recording> {
  const folder = join(itemFolder, 'recordings');
  const names = existsSync(folder) ? readdirSync(folder) : [];
  const files = names.filter((name) => !CLUTTER.test(name)).map((name) => join(folder, name));

  const message = `a recording is named after its track: ${[...parts.keys()].join(', ')}`;
  const problems: Problem[] = files
    .filter((file) => !parts.has(trackOf(file)))
    .map((file) => ({ file, message }));

  const recorded = [...parts].filter(([track]) => files.some((file) => trackOf(file) === track));
  const recordings = readEach(recorded, problems, ([track, partCount]) => {
    const trackFiles = files.filter((file) => trackOf(file) === track);
    const recording = readRecording(trackFiles, join(folder, `${track}.txt`));
    // Narration can find English sentences by itself, but not Arabic phrases.
    if (existsSync(recording.labelFile)) checkLabelCount(recording, partCount, partName);
    else if (partName === 'phrase') throw lacksLabels(recording);
    return [track, recording] as const;
  });
  failOn(problems);
  return new Map(recordings);
}

function trackOf(file: string): string {
  return parse(file).name.toLowerCase();
}

function readRecording(files: string[], expectedLabelFile: string): Recording {
  const labelFile = files.find((file) => /^\.txt$/i.test(extname(file))) ?? expectedLabelFile;
  const [audioFile, rival] = files.filter((file) => file !== labelFile);
  if (!audioFile) {
    throw new ContentError({ file: labelFile, message: 'these labels have no audio beside them' });
  }
  if (rival) {
    const message = `${basename(audioFile)} records this track too; keep only one`;
    throw new ContentError({ file: rival, message });
  }
  const labels = existsSync(labelFile) ? parseLabels(readText(labelFile), labelFile) : [];
  return { audioFile, audioHash: sha256(readBytes(audioFile)), labelFile, labels };
}

function lacksLabels({ audioFile, labelFile }: Recording): ContentError {
  const message = `${basename(audioFile)} needs its labels exported to this file`;
  return new ContentError({ file: labelFile, message });
}

function checkLabelCount({ labels, labelFile }: Recording, wanted: number, partName: string): void {
  if (labels.length === wanted) return;
  throw new ContentError({
    file: labelFile,
    line: (labels[wanted] ?? labels.at(-1))?.line ?? 1,
    message: `each ${partName} needs one label: ${wanted} wanted, ${labels.length} found`,
  });
}
