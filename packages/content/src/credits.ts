import type { Credits } from '@fanoos/catalog';
import type { DuaSource } from './dua';
import type { StorySource } from './story';

/** The voice follows from the recordings, so no editor can leave it out of date. */
export function creditsOf(item: StorySource | DuaSource): Credits {
  const recordings = ('chapters' in item ? item.chapters : [item]).map((each) => each.recording);
  const whenRecorded = recordings.every(Boolean) ? 'human' : 'mixed';
  return {
    voice: recordings.some(Boolean) ? whenRecorded : undefined,
    narrator: item.narrator ?? undefined,
    reviewer: item.reviewer ?? undefined,
  };
}
