import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@/components/Button';
import { BackButton } from '@/components/TopBar';
import { useApp } from '@/core/app-context';
import { EraseScreen } from '@/features/erase/EraseScreen';
import { AskGrownUp } from './AskGrownUp';
import { PinPad } from './PinPad';
import { useLockMessage } from './useLockMessage';
import { useUntilShut } from './useUntilShut';

const problems: Record<string, string> = {
  wrong: 'That isn’t the PIN. Try again.',
  unreadable: 'The PIN can’t be checked just now. Try again.',
};

interface AskPinProps {
  title: string;
  hint: string;
  hasBack?: boolean;
  onRight?: () => void;
}

export function AskPin({ title, hint, hasBack = true, onRight }: AskPinProps) {
  const { gate } = useApp();
  const lockMessage = useLockMessage();
  const [problem, setProblem] = useState<string>();
  const [step, setStep] = useUntilShut<'pin' | 'question' | 'erase'>('pin');
  const backToPad = <BackButton onPress={() => setStep('pin')} />;

  if (step === 'erase') return <EraseScreen leading={backToPad} />;
  if (step === 'question') {
    return (
      <AskGrownUp
        title="Forgot PIN?"
        reason="The only way to reset the PIN is to delete everything Fanoos keeps on this device."
        leading={backToPad}
        onRight={() => setStep('erase')}
      />
    );
  }
  return (
    <PinPad
      title={title}
      hint={hint}
      problem={lockMessage ?? problem}
      disabled={lockMessage !== undefined}
      leading={hasBack ? undefined : null}
      link={
        <Button kind="link" size="small" label="Forgot PIN?" onPress={() => setStep('question')} />
      }
      onEntered={async (pin) => {
        const verdict = await gate.tryPin(pin);
        setProblem(gate.lockSecondsLeft.getState() > 0 ? undefined : problems[verdict]);
        if (verdict === 'wrong') AccessibilityInfo.announceForAccessibility('Wrong PIN');
        if (verdict === 'right') onRight?.();
      }}
    />
  );
}
