import type { Chapter, Manifest } from '@fanoos/catalog';
import type { StoryCopy } from '@/domain/catalog/library';
import { audioOf, type MediaFile, pictureFile } from './files';

/** The catalog, arranged for comparing with what the device holds. */
export interface Release {
  manifest: Manifest | undefined;
  stories: ReadonlyMap<string, StoryCopy>;
  /** What every pack holds beside its stories: all pictures, du'as and soundscapes. */
  extras: MediaFile[];
}

/** Full chapters by their number, then the micro one. */
export const inChapterOrder = (chapters: Chapter[]) =>
  [...chapters].sort(
    (a, b) => Number(a.kind === 'micro') - Number(b.kind === 'micro') || a.order - b.order,
  );

const extrasOf = ({ stories, duas, soundscapes, collections }: Manifest) => [
  ...stories.map(({ coverPath }) => pictureFile(coverPath)),
  ...[...duas, ...soundscapes, ...collections].map(({ picturePath }) => pictureFile(picturePath)),
  ...[...duas, ...soundscapes].flatMap(audioOf),
];

export function releaseOf(manifest: Manifest | undefined): Release {
  const stories = new Map<string, StoryCopy>(
    manifest?.stories.map((story) => [story.id, { story, chapters: [] }]),
  );
  for (const chapter of inChapterOrder(manifest?.chapters ?? [])) {
    stories.get(chapter.storyId)?.chapters.push(chapter);
  }
  return { manifest, stories, extras: manifest ? extrasOf(manifest) : [] };
}

/** Of a story or a du'a. */
export const isWithdrawn = ({ manifest }: Release, id: string) =>
  manifest?.withdrawn.includes(id) ?? false;
