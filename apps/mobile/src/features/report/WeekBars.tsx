import { StyleSheet, View } from 'react-native';
import { Type } from '@/components/Type';
import type { Share } from '@/domain/listening/report';
import { type Heard, heardKinds } from '@/domain/listening/session';
import { counted } from '@/lib/wording';
import { usePalette } from '@/theme/palettes';
import { layout, radius, space } from '@/theme/scale';

const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const TALLEST = 90;
const THINNEST = 3;

const names: Record<Heard, string> = {
  chapter: 'Stories',
  dua: 'Du’as',
  soundscape: 'Soundscapes',
  unsplit: 'All listening',
};

const spoken = (day: string, minutes: number, shares: Share[]) =>
  [
    `${day}, ${counted(minutes, 'minute')}`,
    ...shares.map((share) => `${names[share.kind]} ${share.minutes || 'under 1'}`),
  ].join('. ');

export function WeekBars({ minutes, shares }: { minutes: number[]; shares: Share[][] }) {
  const { chart, line } = usePalette();
  const most = Math.max(10, ...minutes);
  const kinds = heardKinds.filter((kind) => shares.flat().some((share) => share.kind === kind));
  return (
    <>
      <View style={styles.chart}>
        {DAYS.map((day, index) => {
          const value = minutes[index] ?? 0;
          const parts = shares[index] ?? [];
          const least = (THINNEST + 1) * Math.max(1, parts.length);
          const height = Math.max(least, (TALLEST * value) / most);
          return (
            <View
              key={day}
              accessible
              role="img"
              aria-label={spoken(day, value, parts)}
              style={styles.day}
            >
              <Type variant="tag" tone={value > 0 ? 'text' : 'quiet'} maxFontSizeMultiplier={1.3}>
                {value}
              </Type>
              <View style={[styles.bar, { height }, value === 0 && { backgroundColor: line }]}>
                {parts.map(({ kind, seconds }) => (
                  <View
                    key={kind}
                    style={{ flex: seconds, minHeight: THINNEST, backgroundColor: chart[kind] }}
                  />
                ))}
              </View>
              <Type variant="tag" tone="quiet" maxFontSizeMultiplier={1.2}>
                {day.slice(0, 3)}
              </Type>
            </View>
          );
        })}
      </View>
      <View aria-hidden style={[layout.wrap, styles.legend]}>
        {kinds.map((kind) => (
          <View key={kind} style={styles.key}>
            <View style={[styles.dot, { backgroundColor: chart[kind] }]} />
            <Type variant="tag" tone="quiet">
              {names[kind]}
            </Type>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, minHeight: TALLEST + 42 },
  day: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: {
    flexDirection: 'column-reverse',
    gap: 1,
    width: '100%',
    maxWidth: 56,
    overflow: 'hidden',
    borderRadius: 8,
  },
  legend: { justifyContent: 'center', columnGap: space.md },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
