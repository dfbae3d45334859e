import { ScrollView, View, type ViewProps } from 'react-native';
import { Type } from '@/components/Type';
import { useFollowScroll } from '@/components/useFollowScroll';
import type { Line } from '@/domain/catalog/voice';
import { Arabic } from '@/features/read-along/DuaPhrase';
import { numbered } from '@/lib/numbered';
import { arabicType } from '@/theme/fonts';
import { layout, radius, space } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';

interface ScriptLineProps extends Pick<ViewProps, 'onLayout'> {
  line: Line;
  isMarked?: boolean;
}

export function ScriptLine({ line: { arabic, text, count }, isMarked, onLayout }: ScriptLineProps) {
  const styles = useStyles();
  return (
    <View
      aria-current={isMarked}
      onLayout={onLayout}
      style={[styles.line, isMarked && styles.marked]}
    >
      {arabic && (
        <Arabic tone={isMarked ? 'action' : 'quiet'} style={arabicType(isMarked ? 34 : 28)}>
          {arabic}
        </Arabic>
      )}
      {(isMarked || !arabic) && (
        <Type variant="lead" tone={isMarked ? 'text' : 'quiet'} centred={arabic !== null}>
          {text}
        </Type>
      )}
      {isMarked && count && (
        <Type variant="caption" tone="quiet" centred>
          Say it once. Fanoos repeats it.
        </Type>
      )}
    </View>
  );
}

/** The text to read, with the line that is due kept in sight. */
export function Script({ lines, marked }: { lines: Line[]; marked: number }) {
  const styles = useStyles();
  const { scrollProps, placeRow } = useFollowScroll(marked);
  return (
    <ScrollView
      {...scrollProps}
      tabIndex={0}
      role="region"
      aria-label="Text to read"
      contentContainerStyle={[layout.gutter, styles.script]}
    >
      {numbered(lines).map(([index, line]) => (
        <ScriptLine
          key={index}
          line={line}
          isMarked={index === marked}
          onLayout={(event) => placeRow(index, event.nativeEvent.layout)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  script: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.sm },
  line: {
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  marked: { borderColor: palette.action, backgroundColor: palette.card, paddingVertical: space.md },
}));
