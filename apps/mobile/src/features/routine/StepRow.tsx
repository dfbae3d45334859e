import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import type { Part } from '@/domain/routine/steps/part';
import { dotted } from '@/lib/wording';
import { space } from '@/theme/scale';
import { StepPicture } from './steps/StepPicture';
import type { StepLook } from './steps/step-form';

interface StepRowProps {
  look: StepLook;
  part: Part | undefined;
  onOpen: () => void;
  /** Left out at the end of the list. */
  onMoveUp?: () => void;
  onMoveDown?: () => void;
}

export function StepRow({ look, part, onOpen, onMoveUp, onMoveDown }: StepRowProps) {
  const isLocked = part?.obstacle === 'premium';
  const warning =
    part?.obstacle &&
    dotted(
      isLocked ? 'Locked' : 'Not available',
      part.steps.length > 0 ? 'Another plays' : 'Left out',
    );
  const path = look.picturePath ?? part?.steps[0]?.track.picturePath;
  const arrow = (direction: 'up' | 'down', onPress?: () => void) => (
    <RoundButton
      repeats
      label={`Move ${direction}: ${look.title}`}
      icon={`chevron-${direction}`}
      ground="none"
      tone="quiet"
      disabled={!onPress}
      onPress={onPress}
    />
  );
  return (
    <Row
      title={look.title}
      detail={warning ?? look.detail}
      detailTone={warning ? 'danger' : undefined}
      leading={<StepPicture path={path} isLocked={isLocked} />}
      mark={null}
      onPress={onOpen}
      actions={
        <View style={styles.arrows}>
          {arrow('up', onMoveUp)}
          {arrow('down', onMoveDown)}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ arrows: { flexDirection: 'row', marginRight: -space.md } });
