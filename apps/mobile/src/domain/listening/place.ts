import type { Chapter } from '@fanoos/catalog';
import * as z from 'zod/mini';
import { durationMsOf } from '@/domain/catalog/voice';

const COMPLETE_AT = 0.95;

/** A child's place in one chapter. */
export const placeSchema = z.object({
  positionMs: z.int(),
  /** The first day on which it was completed in each week, oldest first. */
  finishedOn: z.array(z.iso.date()),
  updatedAt: z.number(),
});

export type Place = z.infer<typeof placeSchema>;
export type Places = Readonly<Record<string, Place>>;

export const fractionOf = (chapter: Chapter, positionMs: number) =>
  positionMs / durationMsOf(chapter);

export const isHeardOut = (chapter: Chapter, positionMs: number) =>
  fractionOf(chapter, positionMs) >= COMPLETE_AT;

/** Where a chosen chapter starts. */
export const resumePosition = (chapter: Chapter, place: Place | undefined) =>
  place && !isHeardOut(chapter, place.positionMs) ? place.positionMs : 0;

/** A replay takes no tick away. */
export const isComplete = (place: Place | undefined) => Boolean(place?.finishedOn.length);

export const isFinished = (chapters: Chapter[], places: Places) =>
  chapters.length > 0 && chapters.every(({ id }) => isComplete(places[id]));

export const lastHeardAt = (chapters: Chapter[], places: Places) =>
  chapters.reduce((latest, { id }) => Math.max(latest, places[id]?.updatedAt ?? 0), 0);

/** The chapter to go on with, or null when the story isn't under way. */
export function chapterToContinue(chapters: Chapter[], places: Places): Chapter | null {
  const heardAt = chapters.map(({ id }) => places[id]?.updatedAt);
  const index = heardAt.lastIndexOf(lastHeardAt(chapters, places));
  const latest = chapters[index];
  if (!latest) return null;
  const place = places[latest.id];
  const isOver = isComplete(place) && resumePosition(latest, place) === 0;
  return isOver ? (chapters[index + 1] ?? null) : latest;
}
