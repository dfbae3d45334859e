import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import type { Step } from '@/domain/playlist/playlist';
import { nameOf } from '@/domain/playlist/track';
import { Picture } from '@/features/media/Picture';
import { range, sum } from '@/lib/numbers';
import { layout, space } from '@/theme/scale';

const GAP = space.sm;
/** Of the story's picture. */
const LARGEST_SHARE = 0.62;

/** The number of rows that gives these groups of pictures their largest size. */
function packed(counts: number[], width: number, height: number) {
  const fits = range(1, 4).map((rows) => {
    const columns = sum(counts.map((count) => Math.ceil(count / rows)));
    const cell = Math.min(width / columns, (height + GAP) / rows);
    return { rows, size: Math.floor(Math.min(cell - GAP, height * LARGEST_SHARE)) };
  });
  return fits.reduce((best, fit) => (fit.size > best.size ? fit : best));
}

interface RoutinePicturesProps {
  steps: Step[];
  /** The one that stands large. */
  lead: Step;
  isLeadOutOfReach: boolean;
  width: number;
  leadSize: number;
  /** Stands on the lead's corner. */
  children: ReactNode;
}

/** The routine in the order in which it plays, for a child who can't read. */
export function RoutinePictures(props: RoutinePicturesProps) {
  const { steps, lead, isLeadOutOfReach, width, leadSize, children } = props;
  const before = steps.slice(0, steps.indexOf(lead));
  const after = steps.slice(before.length + 1);
  const { rows, size } = packed([before.length, after.length], width - leadSize, leadSize);
  const widthOf = ({ length }: Step[]) => Math.ceil(length / rows) * (size + GAP) - GAP;

  const beside = (others: Step[]) =>
    others.length > 0 && (
      <View style={[layout.wrap, styles.spaced, { width: widthOf(others) }]}>
        {others.map(({ part, track }) => (
          <Picture key={part} path={track.picturePath} size={size} />
        ))}
      </View>
    );

  return (
    <View
      role="group"
      aria-label={`Tonight: ${steps.map(({ track }) => nameOf(track)).join(', ')}`}
      style={[layout.row, layout.centre, styles.spaced, { width }]}
    >
      {beside(before)}
      <View>
        <Picture
          path={lead.track.picturePath}
          size={leadSize}
          style={isLeadOutOfReach && styles.dimmed}
        />
        {isLeadOutOfReach && (
          <View style={styles.mark}>
            <Badge icon="cloud-offline" />
          </View>
        )}
        <View style={styles.corner}>{children}</View>
      </View>
      {beside(after)}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: GAP },
  dimmed: { opacity: 0.45 },
  mark: { position: 'absolute', top: space.sm, right: space.sm },
  // Inside the picture, since Android takes no touch outside a view's parent.
  corner: { position: 'absolute', right: space.xs, bottom: space.xs },
});
