import type { Chapter, Dua, Soundscape } from '@fanoos/catalog';
import type { LibraryStory } from '@/domain/catalog/library';
import { durationMsOf, type Line, sourceOf, type Voice, type Voiced } from '@/domain/catalog/voice';
import { bundledPicture } from '@/domain/media/bundled';
import type { Source } from '@/domain/media/media';
import { isolated } from '@/lib/wording';
import type { Edit } from './edit';
import { type DuaMode, type Manner, type Moment, recitalOf } from './recital';
import { duaSaying, type Saying, type Sound } from './saying';

interface Common {
  id: string;
  title: string;
  subtitle: string;
  /** Who in the family is heard. */
  speaker?: string;
  source: Source;
  /** Plays these stretches of the source instead of all of it. Positions are then the edit's. */
  edit?: Edit;
  picturePath: string;
  isFree: boolean;
  /** Null for a loop. */
  durationMs: number | null;
}

export type Track = Common &
  (
    | { type: 'chapter'; story: LibraryStory; chapter: Voiced<Chapter> }
    | { type: 'dua'; lines: Line[]; manner: Manner; moments: Moment[] }
    | { type: 'soundscape' }
  );

export type DuaTrack = Extract<Track, { type: 'dua' }>;

export const chapterTrack = (story: LibraryStory, chapter: Voiced<Chapter>): Track => ({
  type: 'chapter',
  id: chapter.id,
  title: chapter.title,
  subtitle: story.title,
  speaker: chapter.familyVoice?.speaker,
  source: sourceOf(chapter),
  picturePath: story.coverPath,
  isFree: story.isFree,
  durationMs: durationMsOf(chapter),
  story,
  chapter,
});

export const modeNames = { listen: 'Listen', practice: 'Say it with me', count: 'Count with me' };

export function sayingTrack(saying: Saying<Sound>, manner: Manner): Track {
  const { id, title, kind, picturePath, isFree, lines, sound } = saying;
  const { mode } = manner;
  return {
    type: 'dua',
    id,
    title,
    subtitle: mode === 'practice' || mode === 'count' ? modeNames[mode] : kind,
    speaker: sound.speaker,
    source: sound.source,
    picturePath,
    isFree,
    lines,
    manner,
    ...recitalOf(saying, manner),
  };
}

export const duaTrack = (dua: Voiced<Dua>, mode: DuaMode = 'listen') =>
  sayingTrack(duaSaying(dua), { mode });

export const goodnightLook = (childName: string) => ({
  title: `Goodnight, ${isolated(childName)}`,
  picturePath: bundledPicture('goodnight'),
});

/** It is played, and counted, as a du'a without words. */
export const goodnightTrack = (childName: string, voice: Voice): Track => ({
  type: 'dua',
  id: 'goodnight',
  ...goodnightLook(childName),
  subtitle: voice.speaker,
  speaker: voice.speaker,
  source: { device: voice.file },
  isFree: true,
  durationMs: voice.durationMs,
  lines: [],
  manner: { mode: 'listen' },
  moments: [],
});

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

export const isSameSound = (a: Track | undefined, b: Track) =>
  JSON.stringify([a?.source, a?.edit]) === JSON.stringify([b.source, b.edit]);
