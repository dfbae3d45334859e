import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/theme/scale';
import { useGoBack } from './navigation';
import { RoundButton, type RoundButtonProps } from './RoundButton';
import { Type } from './Type';

export function BackButton(props: Partial<RoundButtonProps>) {
  const goBack = useGoBack();
  return <RoundButton label="Back" icon="chevron-back" onPress={goBack} {...props} />;
}

export interface TopBarProps {
  title?: string;
  overline?: string;
  /** Back, unless something else or null is given. */
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function TopBar({ title, overline, leading, trailing, children }: TopBarProps) {
  return (
    <View style={[layout.row, styles.bar]}>
      {leading === undefined ? <BackButton /> : leading}
      <View style={layout.fill}>
        {overline && (
          <Type variant="overline" tone="quiet" maxFontSizeMultiplier={1.4}>
            {overline}
          </Type>
        )}
        {title && (
          <Type
            role="heading"
            variant={leading === null ? 'display' : 'heading'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Type>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
