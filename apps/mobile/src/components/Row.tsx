import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/palettes';
import { layout, space, target } from '@/theme/scale';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';
import { Type } from './Type';

interface RowProps
  extends Pick<TouchProps, 'onPress' | 'role' | 'aria-checked' | 'aria-expanded' | 'disabled'> {
  title: string;
  /** A line of explanation. */
  detail?: string;
  detailTone?: Tone;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Stands where the arrow would. Null leaves the place empty. */
  mark?: ReactNode;
  /** Controls of their own, beside the row's. */
  actions?: ReactNode;
}

export function Row(props: RowProps) {
  const { title, detail, detailTone, value, icon, tone, leading, mark, actions, ...touch } = props;
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone ?? 'done'} /> : leading}
      <View style={layout.fill}>
        <Type variant="strong" tone={tone}>
          {title}
        </Type>
        {detail && (
          <Type variant="caption" tone={detailTone ?? 'quiet'}>
            {detail}
          </Type>
        )}
      </View>
      {value && (
        <Type variant="caption" tone="quiet">
          {value}
        </Type>
      )}
      {mark === undefined && touch.onPress ? (
        <Icon name="chevron-forward" size={18} tone="quiet" />
      ) : (
        mark
      )}
    </>
  );
  return (
    <View style={styles.line}>
      {touch.onPress ? (
        <Touch {...touch} style={[layout.row, styles.row]}>
          {content}
        </Touch>
      ) : (
        <View style={[layout.row, styles.row]}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, minHeight: target.large, paddingVertical: space.md },
});
