import * as z from 'zod/mini';
import { missedStory } from '@/domain/playback/passing-over';
import { currentStep, type Playback } from '@/domain/playback/playback';
import { lengthMs, type Playlist, withStep } from '@/domain/playlist/playlist';
import { HOUR, MINUTE, sum } from '@/lib/numbers';
import type { Plan } from './plan';

const GOOD_FOR_MS = HOUR;

/** Where a routine had got to. */
export const bookmarkSchema = z.object({
  playlistId: z.string(),
  part: z.int(),
  trackId: z.string(),
  positionMs: z.number(),
  leftMs: z.nullable(z.number()),
  at: z.number(),
});

type Bookmark = z.infer<typeof bookmarkSchema>;

/** A story that the host withheld is still owed, so the mark waits there. */
export function bookmarkOf(playback: Playback, at: number): Bookmark | null {
  const missed = missedStory(playback);
  const step = missed?.step ?? currentStep(playback);
  const playlistId = playback.playlist?.id;
  if (!playlistId || step?.part === undefined || playback.phase === 'ended') return null;
  return {
    playlistId,
    part: step.part,
    trackId: step.track.id,
    // A du'a is said whole.
    positionMs: step.track.type === 'chapter' ? (missed ?? playback).positionMs : 0,
    leftMs: missed ? null : playback.stepLeftMs,
    at,
  };
}

export interface Start {
  playlist: Playlist;
  index: number;
  positionMs: number;
}

/** A routine that was cut short goes on, with what is left of its timer. Later it begins anew. */
export function startOf(playlist: Playlist, mark: Bookmark | null, now: number): Start {
  const anew = { playlist, index: 0, positionMs: 0 };
  if (!mark || mark.playlistId !== playlist.id || now - mark.at >= GOOD_FOR_MS) return anew;
  const ahead = playlist.steps.filter(({ part = 0 }) => part >= mark.part);
  const marked = ahead.find(({ part, track }) => part === mark.part && track.id === mark.trackId);
  const step = marked ?? ahead[0];
  if (!step) return anew;
  const index = playlist.steps.indexOf(step);
  const until =
    step.part === mark.part && mark.leftMs ? { minutes: mark.leftMs / MINUTE } : step.until;
  return {
    playlist: { ...withStep(playlist, index, { until }), timer: null },
    index,
    positionMs: marked ? mark.positionMs : 0,
  };
}

/** The playing time from there to the end. */
export function lengthFrom({ playlist, index, positionMs }: Start, plan: Plan): number {
  const lengths = playlist.steps.slice(index).map((step, at) => {
    const savedMs = step.from === 'saved' ? (plan[step.part ?? 0]?.heardMs ?? 0) : 0;
    return lengthMs(step) - ((at === 0 && positionMs) || savedMs);
  });
  return sum(lengths);
}
