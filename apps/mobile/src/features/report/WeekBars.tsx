import { StyleSheet, View } from 'react-native';
import { Type } from '@/components/Type';
import { counted } from '@/lib/wording';
import { usePalette } from '@/theme/palettes';
import { space } from '@/theme/scale';

const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const TALLEST = 90;

export function WeekBars({ minutes }: { minutes: number[] }) {
  const palette = usePalette();
  const most = Math.max(10, ...minutes);
  return (
    <View style={styles.chart}>
      {DAYS.map((day, index) => {
        const value = minutes[index] ?? 0;
        const bar = {
          height: Math.max(4, (TALLEST * value) / most),
          backgroundColor: value > 0 ? palette.done : palette.line,
        };
        return (
          <View
            key={day}
            accessible
            role="img"
            aria-label={`${day}, ${counted(value, 'minute')}`}
            style={styles.day}
          >
            <Type variant="tag" tone={value > 0 ? 'text' : 'quiet'} maxFontSizeMultiplier={1.3}>
              {value}
            </Type>
            <View style={[styles.bar, bar]} />
            <Type variant="tag" tone="quiet" maxFontSizeMultiplier={1.2}>
              {day.slice(0, 3)}
            </Type>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, minHeight: TALLEST + 42 },
  day: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: { width: '100%', maxWidth: 56, borderRadius: 8 },
});
