import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { StateView } from '@/components/StateView';
import { Type } from '@/components/Type';
import { useBusy } from '@/components/useBusy';
import { useApp } from '@/core/app-context';
import { NEEDS_INTERNET } from '@/domain/access/refusal';
import type { Recording, Subject } from '@/domain/voices/recording';
import { numbered } from '@/lib/numbered';
import { layout } from '@/theme/scale';
import { DeleteButton } from '../DeleteButton';
import { ButtonPair } from './ButtonPair';
import { HearCard } from './HearCard';
import { Prompt } from './Prompt';
import { ScriptLine } from './Script';
import { TroubleBanner } from './TroubleBanner';
import type { Absence } from './useSubject';

const absences = {
  loading: <StateView scene="welcome" title="Fetching the words" busy />,
  missing: (
    <StateView
      scene="offline"
      title={NEEDS_INTERNET}
      message="The words will appear by themselves when the internet is back."
    />
  ),
  locked: (
    <Banner
      icon="lock-closed"
      message="This is part of Premium. What you recorded stays yours, and plays here."
    />
  ),
  gone: (
    <Banner
      icon="information-circle"
      message="This is no longer published. What you recorded stays yours, and plays here."
    />
  ),
};

function Preview({ subject }: { subject: Subject | Absence }) {
  if (typeof subject === 'string') return absences[subject];
  if (subject.lines.length === 0) return <Prompt subject={subject} />;
  return (
    <View>
      {numbered(subject.lines).map(([index, line]) => (
        <ScriptLine key={index} line={line} isMarked={index === 0} />
      ))}
    </View>
  );
}

function Beginnings({ subject, isAgain }: { subject: Subject; isAgain: boolean }) {
  const { voices } = useApp();
  const [isPicking, pick] = useBusy();
  const [isStarting, start] = useBusy();
  return (
    <>
      <TroubleBanner />
      <Type variant="caption" tone="quiet" centred maxFontSizeMultiplier={1.4}>
        Recording needs the microphone. Your voice stays on this phone.
      </Type>
      <ButtonPair>
        <Button
          kind="plain"
          icon="document-outline"
          label="Use a file"
          busy={isPicking}
          disabled={isStarting}
          onPress={() => pick(() => voices.takeFile(subject))}
        />
        <Button
          icon={isAgain ? undefined : 'mic'}
          label={isAgain ? 'Record again' : 'Record'}
          busy={isStarting}
          disabled={isPicking}
          onPress={() => start(() => voices.recorder.start(subject))}
        />
      </ButtonPair>
    </>
  );
}

interface ReadyProps {
  title: string;
  subject: Subject | Absence;
  saved: Recording | undefined;
}

/** Before a take: what is saved, and what there is to read. */
export function Ready({ title, subject, saved }: ReadyProps) {
  const { audition, shelf } = useApp().voices;
  return (
    <Page
      title={title}
      footer={
        typeof subject !== 'string' && (
          <Beginnings subject={subject} isAgain={saved !== undefined} />
        )
      }
    >
      {saved && (
        <View style={layout.tightStack}>
          <HearCard title={saved.speaker} sound={saved} />
          <DeleteButton
            what="this recording"
            message="It is only on this phone, unless you saved a copy. This can’t be undone."
            onDelete={() => {
              audition.stop();
              void shelf.remove(saved);
            }}
          />
        </View>
      )}
      <Preview subject={subject} />
    </Page>
  );
}
