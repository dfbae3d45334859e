import { type Day, shiftDay } from '@/lib/calendar';
import type { NightLog } from './night-log';
import { playableDuas, type Situation } from './situation';

/** Last night's story and the du'a for waking. Null after a night with no story. */
export function morningAfter(log: NightLog, today: Day, situation: Situation) {
  if (!log.story || log.night !== shiftDay(today, -1)) return null;
  const story = situation.library.storyById.get(log.story.id);
  return story ? { story, kind: log.story.kind, dua: playableDuas(situation, 'waking')[0] } : null;
}
