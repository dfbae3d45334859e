import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useApp, useStore } from '@/core/app-context';
import { layout } from '@/theme/scale';
import { AskGrownUp } from './AskGrownUp';
import { AskPin } from './AskPin';
import { ChoosePin } from './ChoosePin';

/** Android can lose the secure store's key. Nothing that a child does in the app leads here. */
function ReplaceLostPin() {
  const [isGrownUp, setGrownUp] = useState(false);
  if (isGrownUp) return <ChoosePin title="Choose a new PIN" />;
  return (
    <AskGrownUp
      title="A new PIN is needed"
      reason="This device has lost the saved PIN. Everything else is still here."
      onRight={() => setGrownUp(true)}
    />
  );
}

/** What it guards is not rendered at all until the gate is open. */
export function PinGate({ children, hasBack }: { children: ReactNode; hasBack?: boolean }) {
  const { gate } = useApp();
  const { hasPin, isOpen } = useStore(gate.state);
  const isFocused = useIsFocused();

  if (isOpen) {
    return (
      <View
        style={layout.fill}
        onTouchStart={gate.noteActivity}
        onPointerDown={gate.noteActivity}
        onFocus={gate.noteActivity}
      >
        {children}
      </View>
    );
  }
  if (!isFocused) return null;
  if (!hasPin) return <ReplaceLostPin />;
  return <AskPin title="For grown-ups" hint="Enter your PIN to go on." hasBack={hasBack} />;
}
