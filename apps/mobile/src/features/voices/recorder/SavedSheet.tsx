import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Type } from '@/components/Type';
import { NOT_SAVED } from '@/components/useLeaveGuard';
import { useApp } from '@/core/app-context';
import type { Profile } from '@/domain/family/profile';
import { MAX_STEPS, type Routine } from '@/domain/routine/routine';
import { isolated } from '@/lib/wording';
import { SaveCopy } from '../SaveCopy';

export interface Saved {
  isFirst: boolean;
  /** For a goodnight that isn't yet in the child's bedtime. */
  offer?: { child: Profile; routine: Routine | 'full' };
}

function BedtimeOffer({
  child,
  routine,
  onAdded,
}: Required<Saved>['offer'] & { onAdded: () => void }) {
  const { tonight } = useApp().bedtime;
  const [hasFailed, setFailed] = useState(false);
  const bedtime = `${isolated(child.name)}’s bedtime`;
  if (routine === 'full') {
    return (
      <Banner
        icon="moon-outline"
        message={`${bedtime} has all its ${MAX_STEPS} steps. Remove one there to make room for this.`}
      />
    );
  }
  const add = async () => ((await tonight.save(child, routine)) ? onAdded() : setFailed(true));
  return (
    <>
      {hasFailed && <Banner icon="alert-circle" tone="danger" message={NOT_SAVED} />}
      <Button icon="moon" label={`Add to ${bedtime}`} onPress={add} />
    </>
  );
}

export function SavedSheet({ isFirst, offer, onClose }: Saved & { onClose: () => void }) {
  return (
    <Sheet title="Saved" onClose={onClose}>
      {isFirst && (
        <>
          <Type tone="quiet">
            Recordings are only on this phone, and no backup has them. To keep them if it is lost or
            Fanoos is removed, save a copy now, or later from Family voices.
          </Type>
          <SaveCopy />
        </>
      )}
      {offer && <BedtimeOffer {...offer} onAdded={onClose} />}
      <Button
        kind={offer ? 'link' : 'action'}
        label={offer ? 'Not now' : 'Done'}
        onPress={onClose}
      />
    </Sheet>
  );
}
