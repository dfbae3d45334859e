import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowCard, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { useBusy } from '@/components/useBusy';
import { useApp } from '@/core/app-context';
import { counted } from '@/lib/wording';
import { useSoundCount } from './useVoices';

const TRY_ANOTHER = 'Free some space, or pick another folder.';

function Outcome({ copied, failed }: { copied: number; failed: number }) {
  if (failed === 0) {
    return <Banner icon="checkmark-circle" message={`${counted(copied, 'recording')} copied.`} />;
  }
  const lack =
    copied === 0 ? 'Nothing was copied.' : `Only ${copied} of ${copied + failed} were copied.`;
  return <Banner icon="alert-circle" tone="danger" message={`${lack} ${TRY_ANOTHER}`} />;
}

/** Writes every recording to a folder that the parent picks, and says how that went. */
export function SaveCopy() {
  const { voices } = useApp();
  const [outcome, setOutcome] = useState<Awaited<ReturnType<typeof voices.saveCopies>>>(null);
  const [isBusy, runOnce] = useBusy();
  const save = () =>
    voices.saveCopies().then(setOutcome, () => setOutcome({ copied: 0, failed: 1 }));
  return (
    <>
      <Button
        kind="plain"
        icon="folder-open-outline"
        label="Save a copy"
        busy={isBusy}
        onPress={() => runOnce(save)}
      />
      {outcome && <Outcome {...outcome} />}
    </>
  );
}

/** For Delete all data. */
export function RecordingsAtStake() {
  const count = useSoundCount();
  if (count === 0) return null;
  return (
    <Section title="Before you delete">
      <RowCard>
        <Row
          icon="mic-outline"
          tone="danger"
          title={`${counted(count, 'recording')} will be lost`}
          detail="Family voices are only on this phone"
        />
      </RowCard>
      <SaveCopy />
    </Section>
  );
}
