import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { useBusy } from '@/components/useBusy';
import { useApp } from '@/core/app-context';
import type { Take } from '@/domain/voices/recording';
import { speakerSchema } from '@/domain/voices/shelf';
import { isolated } from '@/lib/wording';
import { DeleteButton } from '../DeleteButton';
import { useKept, useRecordings } from '../useVoices';
import { ButtonPair } from './ButtonPair';
import { HearCard } from './HearCard';
import { Marking } from './Marking';
import { SpeakerChoice, USUAL_SPEAKERS } from './SpeakerChoice';
import { TroubleBanner } from './TroubleBanner';
import { endingWords, unitOf } from './words';

interface ReviewProps {
  take: Take;
  /** Left out while there is no text to read from. */
  onRecordAgain?: () => void;
  onSaved: (isFirst: boolean) => void;
}

/** A take that is kept, and not yet saved. */
export function Review({ take, onRecordAgain, onSaved }: ReviewProps) {
  const { voices } = useApp();
  const { saved } = useKept(take);
  const [latest] = [...useRecordings()].sort((a, b) => b.recordedAt - a.recordedAt);
  const [speaker, setSpeaker] = useState(latest?.speaker ?? USUAL_SPEAKERS[0]);
  const [error, setError] = useState<string>();
  const [isMarking, setMarking] = useState(false);
  const [isBusy, runOnce] = useBusy();
  if (isMarking) return <Marking take={take} onDone={() => setMarking(false)} />;

  async function save() {
    const name = speakerSchema.safeParse(speaker);
    setError(name.error?.issues[0]?.message);
    if (name.success && (await voices.save(take, name.data))) onSaved(!latest);
  }

  const ending = endingWords[take.ending];
  const { spans, lines } = take;
  return (
    <Page
      title={voices.titleOf(take)}
      overline="Not saved yet"
      footer={
        <>
          <TroubleBanner />
          <ButtonPair>
            <Button
              kind="plain"
              icon="refresh"
              label="Record again"
              disabled={!onRecordAgain || isBusy}
              onPress={onRecordAgain}
            />
            <Button label="Save" busy={isBusy} onPress={() => runOnce(save)} />
          </ButtonPair>
        </>
      }
    >
      {ending && <Banner icon="information-circle" message={ending} />}
      <HearCard title={take.ending === 'file' ? 'Your file' : 'Your take'} sound={take} />
      {spans.length < lines.length && (
        <Banner
          icon="bookmark-outline"
          message={
            spans.length > 0
              ? `It ends at ${unitOf(take)} ${spans.length} of ${lines.length}.`
              : `Mark where each ${unitOf(take)} ends, and the words will light up as they are said.`
          }
          action={
            take.ending === 'file' && (
              <Button kind="link" size="small" label="Mark" onPress={() => setMarking(true)} />
            )
          }
        />
      )}
      <SpeakerChoice value={speaker} error={error} onChange={setSpeaker} />
      {saved && (
        <Banner
          icon="swap-horizontal"
          message={`Saving replaces ${isolated(saved.speaker)}’s recording, for good.`}
        />
      )}
      <DeleteButton
        what="this take"
        message={saved ? 'The recording that you saved before stays.' : 'This can’t be undone.'}
        onDelete={() => {
          voices.audition.stop();
          void voices.shelf.dropTake(take);
        }}
      />
    </Page>
  );
}
