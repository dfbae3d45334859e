import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme/palettes';
import { layout, space } from '@/theme/scale';
import { Button } from './Button';
import { RoundButton } from './RoundButton';
import { Touch } from './Touch';
import { Type } from './Type';

const WIDEST = 520;

/** The room inside a sheet. */
export const useSheetWidth = () =>
  Math.min(WIDEST, useWindowDimensions().width) - 2 * (space.lg + 1);

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in sight while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.stage, layout.leftToRight, { backgroundColor: palette.veil }]}>
        <Touch aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[styles.sheet, { backgroundColor: palette.ground, borderColor: palette.line }]}
        >
          <View style={[layout.row, styles.head]}>
            <Type role="heading" variant="heading" style={layout.fill}>
              {title}
            </Type>
            <RoundButton label="Close" icon="close" onPress={onClose} />
          </View>
          <ScrollView
            contentContainerStyle={[
              layout.gutter,
              layout.stack,
              { paddingBottom: footer ? 0 : insets.bottom + space.xl },
            ]}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.head, { marginBottom: insets.bottom }]}>{footer}</View>}
        </View>
      </View>
    </Modal>
  );
}

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { message, confirmLabel, cancelLabel = 'Keep', onConfirm, ...sheet } = props;
  const confirm = () => {
    sheet.onClose();
    onConfirm();
  };
  return (
    <Sheet {...sheet}>
      <Type tone="quiet">{message}</Type>
      <Button kind="plain" tone="danger" label={confirmLabel} onPress={confirm} />
      <Button label={cancelLabel} onPress={sheet.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: WIDEST,
    maxHeight: '88%',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  head: { padding: space.lg },
});
