import type { Dua } from '@fanoos/catalog';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Type } from '@/components/Type';
import { space } from '@/theme/scale';

interface DuaPhraseProps extends ViewProps {
  phrase: Dua['phrases'][number];
  isLit: boolean;
}

export function DuaPhrase({ phrase, isLit, style, ...view }: DuaPhraseProps) {
  return (
    <View {...view} aria-current={isLit} style={[styles.phrase, style]}>
      <Type
        accessibilityLanguage="ar"
        variant="arabic"
        tone={isLit ? 'action' : 'text'}
        centred
        style={styles.arabic}
      >
        {phrase.arabic}
      </Type>
      <Type variant="lead" tone={isLit ? 'action' : 'quiet'} centred>
        {phrase.transliteration}
      </Type>
      {phrase.count && (
        <Type variant="label" tone="done" centred>
          {phrase.count} times
        </Type>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  phrase: { paddingBottom: space.md },
  arabic: { writingDirection: 'rtl' },
});
