import { useEffect } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

/** Passes on the keys of a hardware keyboard, which a phone gives only to a focused input. */
export function HardwareKeys({ onKey }: { onKey: (key: string) => void }) {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => onKey(event.key);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [onKey]);

  if (Platform.OS === 'web') return null;
  return (
    <TextInput
      aria-hidden
      autoFocus
      caretHidden
      autoComplete="off"
      showSoftInputOnFocus={false}
      keyboardType="number-pad"
      value=""
      onChangeText={(text) => onKey(text.slice(-1))}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Backspace' && onKey('Backspace')}
      style={styles.hidden}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
