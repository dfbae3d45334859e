import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ConfirmSheet } from '@/components/Sheet';
import { Type } from '@/components/Type';
import { useApp, useStore } from '@/core/app-context';
import { LONGEST_TAKE_MS } from '@/domain/voices/recorder';
import type { Subject } from '@/domain/voices/recording';
import { MINUTE, SECOND } from '@/lib/numbers';
import { clockText } from '@/lib/wording';
import { layout } from '@/theme/scale';
import { Meter } from './Meter';
import { Reading } from './Reading';
import { unitOf } from './words';

/** Start again stands beside Next, and a slip of the thumb mustn't cost more than this. */
const WORTH_ASKING_MS = 30 * SECOND;

function Elapsed() {
  const text = useStore(useApp().voices.recorder.live, (take) => {
    const leftMs = LONGEST_TAKE_MS - (take?.positionMs ?? 0);
    return leftMs <= MINUTE ? `${clockText(leftMs)} left` : clockText(take?.positionMs ?? 0);
  });
  return (
    <View role="timer" aria-label={`Recording, ${text}`} style={layout.tightRow}>
      <Icon name="ellipse" size={12} tone="danger" />
      <Type variant="strong" tone="danger" maxFontSizeMultiplier={1.4}>
        {text}
      </Type>
    </View>
  );
}

/** The screen while the microphone is on. */
export function Recording({ subject }: { subject: Subject }) {
  const { recorder } = useApp().voices;
  const marked = useStore(recorder.live, (take) => take?.marks.length ?? 0);
  const isLong = useStore(recorder.live, (take) => (take?.positionMs ?? 0) > WORTH_ASKING_MS);
  const [isAsking, setAsking] = useState(false);
  const startAgain = () => void recorder.startAgain(subject);
  return (
    <>
      <Reading
        subject={subject}
        marked={marked}
        hint={`Read the marked ${unitOf(subject)}, then tap ${marked + 1 < subject.lines.length ? 'Next' : 'Finish'}.`}
        trailing={<Elapsed />}
        meter={<Meter />}
        onStartAgain={isLong ? () => setAsking(true) : startAgain}
        onNext={recorder.next}
      />
      {isAsking && (
        <ConfirmSheet
          title="Start again?"
          message="What you have said in this take will be lost."
          confirmLabel="Start again"
          cancelLabel="Go on recording"
          onConfirm={startAgain}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
