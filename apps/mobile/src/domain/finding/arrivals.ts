import * as z from 'zod/mini';
import { shallow } from 'zustand/vanilla/shallow';
import type { Library } from '@/domain/catalog/library';
import type { Profile } from '@/domain/family/profile';
import { type Day, dayOf } from '@/lib/calendar';
import { derive, type Watchable } from '@/lib/watchable';
import { defineRecord } from '@/storage/record-kind';
import type { Records } from '@/storage/records';

const firstRunRecord = defineRecord({
  key: 'first-run',
  owner: 'family',
  schema: z.nullable(z.iso.date()),
});

/** The arrivals that a child has opened. */
const openedRecord = defineRecord({ key: 'opened', owner: 'child', schema: z.array(z.string()) });

interface Sources {
  library: Watchable<Library>;
  children: Watchable<Profile[]>;
  today: Watchable<Day>;
}

/** The stories published since the family's first run. Each is New to a child until opened. */
export function createArrivals(records: Records, { library, children, today }: Sources) {
  const firstRun = records.cell(firstRunRecord, null);
  const opened = (childId: string) => records.childCell(childId, openedRecord, []);

  // Release 1.0 kept no such day, but its first child was added on it.
  function noteFirstRun() {
    const first = children.getState().find(({ createdAt }) => createdAt > 0);
    if (first && firstRun.getState() === null) void firstRun.save(dayOf(first.createdAt));
  }

  noteFirstRun();
  children.subscribe(noteFirstRun);

  const hasArrived = ({ addedOn = '' }: { addedOn?: Day }) =>
    addedOn > (firstRun.getState() ?? addedOn) && addedOn <= today.getState();
  const ids = derive(
    [library, firstRun, today],
    () => library.getState().stories.flatMap((story) => (hasArrived(story) ? story.id : [])),
    shallow,
  );

  return {
    ids,
    opened,

    open(childId: string, storyId: string) {
      const before = opened(childId).getState();
      if (!ids.getState().includes(storyId) || before.includes(storyId)) return;
      void opened(childId).save([...before, storyId]);
    },
  };
}
