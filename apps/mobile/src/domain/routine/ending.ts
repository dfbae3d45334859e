import type { Soundscape } from '@fanoos/catalog';
import type { Playback } from '@/domain/playback/playback';
import {
  fromTheStart,
  soundscapePlaylist,
  storyPlaylist,
  withStep,
} from '@/domain/playlist/playlist';
import { duaTrack, type Track } from '@/domain/playlist/track';
import { nightAfter } from './series';
import { ownSoundscape, refusalIn, type Situation } from './situation';

export type ChapterTrack = Extract<Track, { type: 'chapter' }>;

/** The last chapter, once the voice has stopped for good. Its rain may still be falling. */
export function endedChapter(playback: Playback): ChapterTrack | undefined {
  const { playlist, index, phase, passedOver } = playback;
  if (!playlist || (phase !== 'ended' && playlist.steps[index]?.until !== 'timer')) return;
  return playlist.steps
    .filter((step) => !passedOver.some((passed) => passed.step === step))
    .map(({ track }) => track)
    .filter((track) => track.type === 'chapter')
    .at(-1);
}

/** The ways on from a story's end. None leads a child to a padlock. */
export function waysOn({ story, chapter }: ChapterTrack, situation: Situation) {
  const { library } = situation;
  const canPlay = (track: Track | undefined) => track && !refusalIn(situation, track);
  const next = nightAfter(story, library);
  const nextNight = next && { story: next, playlist: storyPlaylist(next, chapter.kind) };
  return {
    again: fromTheStart(storyPlaylist(story, chapter.kind)),
    dua: library.duas.find((dua) => dua.id === story.duaId && canPlay(duaTrack(dua))),
    nextNight: canPlay(nextNight?.playlist.steps[0]?.track) ? nextNight : undefined,
    soundscape: ownSoundscape(situation),
  };
}

/** After a story it is no louder than it is under one. */
export const soundscapeAfterStory = (soundscape: Soundscape) =>
  withStep(soundscapePlaylist(soundscape), 0, { level: 'quiet' });
