import type { Chapter } from '@fanoos/catalog';
import * as z from 'zod/mini';
import { SECOND } from '@/lib/numbers';

export const COMPLETE_AT = 0.95;

/** A child's place in one chapter. */
export const placeSchema = z.object({
  positionMs: z.int(),
  /** When it was first completed. A replay leaves it alone. */
  completedAt: z.nullable(z.number()),
  updatedAt: z.number(),
});

export type Place = z.infer<typeof placeSchema>;
export type Places = Readonly<Record<string, Place>>;

export const fractionOf = (chapter: Chapter, positionMs: number) =>
  positionMs / (chapter.durationSec * SECOND);

/** Where Play starts this chapter: at the saved position, or from 0 once it has been heard out. */
export function resumePosition(chapter: Chapter, place: Place | undefined): number {
  return place && fractionOf(chapter, place.positionMs) < 1 ? place.positionMs : 0;
}

export const isFinished = (chapters: Chapter[], places: Places) =>
  chapters.length > 0 && chapters.every(({ id }) => places[id]?.completedAt != null);

export const lastHeardAt = (chapters: Chapter[], places: Places) =>
  Math.max(0, ...chapters.map(({ id }) => places[id]?.updatedAt ?? 0));

/** The chapter to go on with, or null when the story isn't under way. */
export function chapterToContinue(chapters: Chapter[], places: Places): Chapter | null {
  const heardAt = chapters.map(({ id }) => places[id]?.updatedAt);
  const index = heardAt.lastIndexOf(lastHeardAt(chapters, places));
  const latest = chapters[index];
  if (!latest) return null;
  const place = places[latest.id];
  if (place?.completedAt == null) return latest;
  const fraction = fractionOf(latest, resumePosition(latest, place));
  const next = chapters[index + 1] ?? null;
  // A story left in its closing seconds is over too.
  return fraction === 0 || (!next && fraction >= COMPLETE_AT) ? next : latest;
}
