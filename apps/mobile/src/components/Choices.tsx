import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/palettes';
import { layout, radius, space, target } from '@/theme/scale';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Touch } from './Touch';
import { Type } from './Type';
import { useRevealed } from './useRevealed';

export interface Option<T> {
  value: T;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** Presets as pills, which wrap, or scroll sideways after whatever is `leading`. */
export function Pills<T>(props: ChoiceProps<T> & { scrolls?: boolean; leading?: ReactNode }) {
  const { label, options, value, onChange, scrolls, leading } = props;
  // A strip stands high on the screen, where a plain pill is lost against the sky.
  const restingKind = scrolls ? 'raised' : 'plain';
  const { strip, place } = useRevealed(options.findIndex((option) => option.value === value));
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={(event) => place('group', event)}
      style={scrolls ? layout.tightRow : layout.wrap}
    >
      {options.map((option, index) => (
        <Button
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          size="small"
          kind={option.value === value ? 'action' : restingKind}
          label={option.label}
          icon={option.icon}
          onPress={() => onChange(option.value)}
          onLayout={(event) => place(index, event)}
          style={!scrolls && styles.wrappingPill}
        />
      ))}
    </View>
  );
  if (!scrolls) return group;
  return (
    <ScrollView
      ref={strip}
      onLayout={(event) => place('strip', event)}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[layout.gutter, layout.tightRow]}
    >
      {leading}
      {group}
    </ScrollView>
  );
}

/** Two or three choices on one track. */
export function Segmented<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.card, borderColor: palette.cardEdge }]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        const tone = isChosen ? 'text' : 'quiet';
        return (
          <Touch
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[layout.tightRow, styles.segment, isChosen && { backgroundColor: palette.line }]}
          >
            <Type
              variant="label"
              tone={tone}
              centred
              maxFontSizeMultiplier={1.3}
              style={layout.shrink}
            >
              {option.label}
            </Type>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  wrappingPill: { flexGrow: 1, minWidth: '22%' },
  track: { flexDirection: 'row', borderRadius: radius.pill, borderWidth: 1, padding: 2 },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: target.normal,
    borderRadius: radius.pill,
    paddingHorizontal: space.xs,
  },
});
