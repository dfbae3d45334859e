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
const inChapterOrder = (a: Chapter, b: Chapter) =>
  Number(a.kind === 'micro') - Number(b.kind === 'micro') || a.order - b.order;

const extrasOf = ({ stories, duas, recitations, soundscapes, collections }: Manifest) => [
  ...stories.map(({ coverPath }) => pictureFile(coverPath)),
  ...[...duas, ...recitations, ...soundscapes, ...collections].map(({ picturePath }) =>
    pictureFile(picturePath),
  ),
  ...[...duas, ...soundscapes].flatMap(audioOf),
];

export function releaseOf(manifest: Manifest | undefined): Release {
  const stories = new Map<string, StoryCopy>(
    manifest?.stories.map((story) => [story.id, { story, chapters: [] }]),
  );
  for (const chapter of manifest?.chapters ?? []) {
    stories.get(chapter.storyId)?.chapters.push(chapter);
  }
  for (const { chapters } of stories.values()) chapters.sort(inChapterOrder);
  return { manifest, stories, extras: manifest ? extrasOf(manifest) : [] };
}

/** Of a story or a du'a. */
export const isWithdrawn = ({ manifest }: Release, id: string) =>
  manifest?.withdrawn.includes(id) ?? false;
