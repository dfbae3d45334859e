import type { ReactNode } from 'react';
import { View } from 'react-native';
import { range } from '@/lib/numbers';
import { layout, radius } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';

interface BeadRingProps {
  size: number;
  count: number;
  lit: number;
  children: ReactNode;
}

/** Beads round a disc, lit clockwise from the top. */
export function BeadRing({ size, count, lit, children }: BeadRingProps) {
  const styles = useStyles();
  const bead = Math.min(size * 0.1, (size * 2.35) / count);
  const reach = (size - bead) / 2;
  const disc = size * 0.77;
  return (
    <View style={[layout.centre, { width: size, height: size }]}>
      <View style={[styles.thread, { width: 2 * reach, height: 2 * reach }]} />
      {range(0, count - 1).map((index) => {
        const angle = (2 * Math.PI * index) / count;
        const place = { left: reach * (1 + Math.sin(angle)), top: reach * (1 - Math.cos(angle)) };
        return (
          <View
            key={index}
            style={[styles.bead, index < lit && styles.lit, place, { width: bead, height: bead }]}
          />
        );
      })}
      <View style={[layout.centre, styles.disc, { width: disc, height: disc, padding: disc / 12 }]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  thread: {
    position: 'absolute',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.line,
  },
  bead: { position: 'absolute', borderRadius: radius.pill, backgroundColor: palette.line },
  lit: { backgroundColor: palette.action },
  disc: { borderRadius: radius.pill, backgroundColor: palette.card },
}));
