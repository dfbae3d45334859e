import type { Chapter, ChapterKind, Dua, Soundscape, Story } from '@fanoos/catalog';
import type { LibraryStory } from '@/domain/catalog/library';
import { SECOND } from '@/lib/numbers';

interface Common {
  id: string;
  title: string;
  subtitle: string;
  audioPath: string;
  picturePath: string;
  isFree: boolean;
  /** Null for a loop. */
  durationMs: number | null;
}

export type Track = Common &
  ({ type: 'chapter'; story: Story; chapter: Chapter } | { type: 'dua' } | { type: 'soundscape' });

const chapterTrack = (story: Story, chapter: Chapter): Track => ({
  type: 'chapter',
  id: chapter.id,
  title: chapter.title,
  subtitle: story.title,
  audioPath: chapter.audioPath,
  picturePath: story.coverPath,
  isFree: story.isFree,
  durationMs: chapter.durationSec * SECOND,
  story,
  chapter,
});

export const queueOf = (story: LibraryStory, kind: ChapterKind) =>
  story.chapters[kind].map((chapter) => chapterTrack(story, chapter));

export function duaTrack(dua: Dua, mode: 'listen' | 'practice' = 'listen'): Track {
  const { audioPath, durationSec } = mode === 'practice' ? dua.practice : dua;
  return {
    type: 'dua',
    id: dua.id,
    title: dua.title,
    subtitle: mode === 'practice' ? 'Say it with me' : 'Du’a',
    audioPath,
    picturePath: dua.picturePath,
    isFree: dua.isFree,
    durationMs: durationSec * SECOND,
  };
}

export const soundscapeTrack = (soundscape: Soundscape): Track => ({
  type: 'soundscape',
  id: soundscape.id,
  title: soundscape.name,
  subtitle: 'Soundscape',
  audioPath: soundscape.loopPath,
  picturePath: soundscape.picturePath,
  isFree: soundscape.isFree,
  durationMs: null,
});
