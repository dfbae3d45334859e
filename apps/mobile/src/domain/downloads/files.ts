import { type Chapter, type Dua, MAX_BYTES, type Soundscape, type Story } from '@fanoos/catalog';
import type { StoryCopy } from '@/domain/catalog/library';
import type { HeldFiles } from '@/domain/media/file-index';
import { fileNameOf, type TransferRequest } from '@/domain/media/transfer';
import { distinctBy } from '@/lib/distinct-by';
import { sum } from '@/lib/numbers';

export interface MediaFile extends Pick<TransferRequest, 'path' | 'bytes' | 'mostBytes'> {
  /** Its bytes, for totals and progress. */
  weight: number;
}

export type Sound = Soundscape | Dua;

/** The manifest gives the size of chapters' audio alone, which is nearly all of a library. */
const TYPICAL_BYTES = { picture: 40_000, transcript: 20_000, loop: 1_600_000, dua: 60_000 };

export const pictureFile = (path: string): MediaFile => ({ path, weight: TYPICAL_BYTES.picture });

export const audioOf = (sound: Sound): MediaFile[] =>
  'loopPath' in sound
    ? [{ path: sound.loopPath, weight: TYPICAL_BYTES.loop }]
    : [{ path: sound.audioPath, weight: TYPICAL_BYTES.dua }];

export const filesOfSound = (sound: Sound) => [...audioOf(sound), pictureFile(sound.picturePath)];

export const filesOfChapter = (story: Story, chapter: Chapter): MediaFile[] => [
  { path: chapter.audioPath, weight: chapter.bytes, bytes: chapter.bytes },
  {
    path: chapter.transcriptPath,
    weight: TYPICAL_BYTES.transcript,
    mostBytes: MAX_BYTES.transcript,
  },
  pictureFile(story.coverPath),
];

export const weightWithoutCover = ({ bytes }: Chapter) => bytes + TYPICAL_BYTES.transcript;

export const filesOfStory = ({ story, chapters }: StoryCopy) =>
  chapters.flatMap((chapter) => filesOfChapter(story, chapter));

export const pathsOf = (files: MediaFile[]) => files.map(({ path }) => path);

export const isDownloaded = (held: HeldFiles, path: string) => fileNameOf(path) in held.downloads;

/** Of files that share a path, as a story's cover does, the first. */
export const distinct = <File extends MediaFile>(files: File[]) =>
  distinctBy(files, ({ path }) => path);

export const weightOf = (files: MediaFile[]) => sum(distinct(files).map(({ weight }) => weight));
