import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import { NEEDS_INTERNET, type Refusal } from '@/domain/access/refusal';
import { Picture } from '@/features/media/Picture';
import { growthWithin } from '@/theme/fonts';
import { radius, space } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import { refusalMarks, useDimming } from './useAccess';

export const PLAYING = { icon: 'volume-high', label: 'Playing', tone: 'action' } as const;

interface TileProps {
  title: string;
  detail?: string;
  picturePath: string;
  width: number;
  refusal: Refusal | null;
  badge?: BadgeProps;
  /** Stands at the picture's foot. */
  flag?: BadgeProps;
  /** Its label is spoken, not shown. */
  mark?: Required<BadgeProps> | false;
  isLit?: boolean;
  isCentred?: boolean;
  onPress: () => void;
}

/** A picture to tap, marked with whatever stands in its way. */
export function Tile(props: TileProps) {
  const styles = useStyles();
  const { title, detail, picturePath, width, refusal, badge, mark, isLit, onPress } = props;
  const dimming = useDimming(refusal);
  const obstacle = refusal && refusalMarks[refusal];
  const caption = refusal === 'offline' ? NEEDS_INTERNET : detail;
  const spoken = [
    title,
    props.flag?.label,
    badge?.label,
    detail,
    mark ? mark.label : null,
    obstacle?.label,
  ];
  return (
    <Touch aria-label={spoken.filter(Boolean).join(', ')} onPress={onPress} style={{ width }}>
      <View style={styles.frame}>
        <Picture path={picturePath} size={width} style={dimming} />
        {isLit && <View style={[StyleSheet.absoluteFill, styles.ring]} />}
        <View style={styles.corners}>
          <View>{badge && <Badge {...badge} />}</View>
          <View style={styles.marks}>
            {obstacle && <Badge icon={obstacle.icon} />}
            {mark && <Badge icon={mark.icon} tone={mark.tone} />}
          </View>
        </View>
        <View style={styles.foot}>{props.flag && <Badge {...props.flag} />}</View>
      </View>
      <Type
        variant="strong"
        tone={isLit ? 'action' : 'text'}
        centred={props.isCentred}
        numberOfLines={3}
        maxFontSizeMultiplier={growthWithin(width)}
      >
        {title}
      </Type>
      {caption && (
        <Type variant="caption" tone="quiet" maxFontSizeMultiplier={growthWithin(width)}>
          {caption}
        </Type>
      )}
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { marginBottom: space.sm },
  marks: { gap: space.xs },
  ring: { borderWidth: 3, borderColor: palette.action, borderRadius: radius.card },
  foot: { position: 'absolute', bottom: space.sm, left: space.sm },
  corners: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
}));
