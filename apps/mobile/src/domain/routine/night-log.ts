import { chapterKinds } from '@fanoos/catalog';
import * as z from 'zod/mini';
import { nightOf, partOfDay } from '@/domain/family/bedtime';
import type { Profile } from '@/domain/family/profile';
import { currentTrack, isRunning, type Playback } from '@/domain/playback/playback';
import { SECOND } from '@/lib/numbers';
import type { Watchable } from '@/lib/watchable';
import type { Clock } from '@/services/clock';
import { defineRecord } from '@/storage/record-kind';
import type { Records } from '@/storage/records';
import { bookmarkOf, bookmarkSchema } from './bookmark';

const NOTE_EVERY_MS = 9 * SECOND;

const nightLogRecord = defineRecord({
  key: 'night-log',
  owner: 'child',
  schema: z.object({
    night: z.string(),
    /** When sound last played with the child in bed. */
    heardAt: z.nullable(z.number()),
    story: z.nullable(z.object({ id: z.string(), kind: z.enum(chapterKinds) })),
    bookmark: z.nullable(bookmarkSchema),
  }),
});

export type NightLog = z.infer<typeof nightLogRecord.schema>;
export type NightLogs = (childId: string) => Watchable<NightLog>;

const blank: NightLog = { night: '', heardAt: null, story: null, bookmark: null };

/** Keeps each child's latest night. It hangs on playback, so it goes on while the phone is locked. */
export function keepNightLogs(
  clock: Clock,
  records: Records,
  active: Watchable<Profile | null>,
  state: Watchable<Playback>,
): NightLogs {
  const logOf = (childId: string) => records.childCell(childId, nightLogRecord, blank);
  let notedAt = 0;

  function note(playback: Playback, hasSounded: boolean) {
    const child = active.getState();
    const track = currentTrack(playback);
    if (!child || !track) return;
    notedAt = clock.monotonic();
    const now = clock.now();
    const part = partOfDay(child.bedtime, now);
    const isRoutine = now < (playback.playlist?.expiresAt ?? 0);
    if (part !== 'soon' && part !== 'bedtime' && !isRoutine) return;

    const night = nightOf(now);
    const log = logOf(child.id);
    const { heardAt, story } = log.getState().night === night ? log.getState() : blank;
    const isInBed = part === 'bedtime' || (part === 'soon' && isRoutine);
    const isStory = hasSounded && track.type === 'chapter' && !playback.problem;
    void log.save({
      night,
      heardAt: hasSounded && isInBed ? now : heardAt,
      story: isStory ? { id: track.story.id, kind: track.chapter.kind } : story,
      bookmark: bookmarkOf(playback, now),
    });
  }

  state.subscribe((playback, before) => {
    const wasSounding = before.phase === 'playing';
    if (playback.phase === 'playing') {
      const hasMoved = playback.positionMs > before.positionMs;
      const isDue = hasMoved && clock.monotonic() - notedAt >= NOTE_EVERY_MS;
      if (!wasSounding || isDue) note(playback, true);
    } else if (isRunning(before) && !isRunning(playback)) {
      note(playback, wasSounding);
    }
  });

  return logOf;
}
