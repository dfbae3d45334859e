import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import type { Address } from '@/domain/voices/recording';
import { layout, radius, space, target } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import { describe, openRecorder, useKept } from './useVoices';

interface VoiceRowProps {
  address: Address;
  title: string;
  /** Until it is recorded. */
  detail?: string;
  leading?: ReactNode;
}

/** Something to record, and who has. */
export function VoiceRow({ address, detail = 'Not recorded', ...row }: VoiceRowProps) {
  const styles = useStyles();
  const { saved, take } = useKept(address);
  const state = take
    ? ({ icon: 'alert-circle', tone: 'danger', text: 'A take isn’t saved yet' } as const)
    : saved && ({ icon: 'checkmark-circle', tone: 'done', text: describe(saved) } as const);
  return (
    <Row
      {...row}
      detail={state?.text ?? detail}
      detailTone={take && 'danger'}
      mark={
        <View style={[layout.centre, styles.mark, !state && styles.invitation]}>
          <Icon
            name={state?.icon ?? 'mic-outline'}
            size={state ? 26 : 22}
            tone={state?.tone ?? 'done'}
          />
        </View>
      }
      onPress={() => openRecorder(address)}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  mark: { width: target.normal, height: target.normal, marginVertical: -space.xs },
  invitation: { borderRadius: radius.pill, backgroundColor: palette.raised },
}));
