import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { RowCard, Section } from '@/components/Card';
import { Field } from '@/components/Field';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { useBusy } from '@/components/useBusy';
import { useApp } from '@/core/app-context';
import { RecordingsAtStake } from '@/features/voices/SaveCopy';

const CONFIRMATION = 'DELETE';

export function EraseScreen({ leading }: { leading?: ReactNode }) {
  const { erase } = useApp();
  const [typed, setTyped] = useState('');
  const [isBusy, runOnce] = useBusy();
  return (
    <Page
      title="Delete all data"
      leading={leading}
      footer={
        <>
          <Field
            label={`Type ${CONFIRMATION} to confirm`}
            autoCapitalize="characters"
            value={typed}
            onChangeText={setTyped}
          />
          <Button
            kind="plain"
            tone="danger"
            icon="trash-outline"
            label="Delete everything"
            disabled={typed.trim().toUpperCase() !== CONFIRMATION}
            busy={isBusy}
            onPress={() => runOnce(erase)}
          />
        </>
      }
    >
      <RecordingsAtStake />
      <Section
        title="What will be lost"
        note="This can’t be undone, since Fanoos keeps no copy anywhere else. Premium is not cancelled: it comes back from the store."
      >
        <RowCard>
          <Row icon="people-outline" title="Every child" detail="Profiles, bedtimes and limits" />
          <Row
            icon="bar-chart-outline"
            title="All listening"
            detail="Progress, reports and du’as learned"
          />
          <Row icon="keypad-outline" title="Downloads and the PIN" />
        </RowCard>
      </Section>
    </Page>
  );
}
