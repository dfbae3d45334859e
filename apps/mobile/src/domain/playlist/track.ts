import type { Chapter, Dua, Soundscape } from '@fanoos/catalog';
import type { LibraryStory } from '@/domain/catalog/library';
import type { Source } from '@/domain/media/media';
import { SECOND } from '@/lib/numbers';

interface Common {
  id: string;
  title: string;
  subtitle: string;
  source: Source;
  picturePath: string;
  isFree: boolean;
  /** Null for a loop. */
  durationMs: number | null;
}

export type DuaMode = 'listen' | 'practice';

export type Track = Common &
  (
    | { type: 'chapter'; story: LibraryStory; chapter: Chapter }
    | { type: 'dua'; dua: Dua; mode: DuaMode }
    | { type: 'soundscape' }
  );

export const chapterTrack = (story: LibraryStory, chapter: Chapter): Track => ({
  type: 'chapter',
  id: chapter.id,
  title: chapter.title,
  subtitle: story.title,
  source: { host: chapter.audioPath },
  picturePath: story.coverPath,
  isFree: story.isFree,
  durationMs: chapter.durationSec * SECOND,
  story,
  chapter,
});

export function duaTrack(dua: Dua, mode: DuaMode = 'listen'): Track {
  const { audioPath, durationSec } = mode === 'practice' ? dua.practice : dua;
  return {
    type: 'dua',
    id: dua.id,
    title: dua.title,
    subtitle: mode === 'practice' ? 'Say it with me' : 'Du’a',
    source: { host: audioPath },
    picturePath: dua.picturePath,
    isFree: dua.isFree,
    durationMs: durationSec * SECOND,
    dua,
    mode,
  };
}

export const soundscapeTrack = (soundscape: Soundscape): Track => ({
  type: 'soundscape',
  id: soundscape.id,
  title: soundscape.name,
  subtitle: 'Soundscape',
  source: { host: soundscape.loopPath },
  picturePath: soundscape.picturePath,
  isFree: soundscape.isFree,
  durationMs: null,
});

/** What a child calls it: a chapter goes by its story. */
export const nameOf = (track: Track) =>
  track.type === 'chapter' ? track.story.title : track.title;
