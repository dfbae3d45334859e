import { useState } from 'react';
import { useNotify } from '@/components/Notice';
import { useGoBack } from '@/components/navigation';
import { AskPin } from './AskPin';
import { ChoosePin } from './ChoosePin';

export function ChangePinScreen() {
  const [knowsOldPin, setKnowsOldPin] = useState(false);
  const goBack = useGoBack();
  const notify = useNotify();

  if (!knowsOldPin) {
    return (
      <AskPin
        title="Change PIN"
        hint="Enter your current PIN."
        onRight={() => setKnowsOldPin(true)}
      />
    );
  }
  return (
    <ChoosePin
      title="Choose a new PIN"
      onSaved={() => {
        notify({ icon: 'checkmark-circle', message: 'PIN changed' });
        goBack();
      }}
    />
  );
}
