import { StyleSheet, View, type ViewProps } from 'react-native';
import { Touch } from '@/components/Touch';
import { Type, type TypeProps } from '@/components/Type';
import type { Line } from '@/domain/catalog/voice';
import { space } from '@/theme/scale';

export function Arabic({ style, ...type }: TypeProps) {
  return (
    <Type
      accessibilityLanguage="ar"
      variant="arabic"
      centred
      {...type}
      style={[styles.arabic, style]}
    />
  );
}

interface DuaPhraseProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  line: Line;
  isLit: boolean;
  /** Plays it alone. */
  onPress?: () => void;
}

export function DuaPhrase({ line, isLit, onPress, style, onLayout }: DuaPhraseProps) {
  const frame = { onLayout, 'aria-current': isLit, style: [styles.phrase, style] };
  const words = (
    <>
      <Arabic tone={isLit ? 'action' : 'text'}>{line.arabic}</Arabic>
      <Type variant="lead" tone={isLit ? 'action' : 'quiet'} centred>
        {line.text}
      </Type>
      {line.count && (
        <Type variant="label" tone="done" centred>
          {line.count} times
        </Type>
      )}
    </>
  );
  if (!onPress) return <View {...frame}>{words}</View>;
  return (
    <Touch {...frame} accessibilityHint="Plays this phrase" onPress={onPress}>
      {words}
    </Touch>
  );
}

const styles = StyleSheet.create({
  phrase: { paddingBottom: space.md },
  arabic: { writingDirection: 'rtl' },
});
