import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { layout, space } from '@/theme/scale';
import { Screen } from './Screen';
import { TopBar, type TopBarProps } from './TopBar';

interface PageProps extends TopBarProps {
  /** Stays under the thumb, and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** A titled screen with one centred column that scrolls. */
export function Page({ children, footer, scrollRef, ...bar }: PageProps) {
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={layout.formColumn}>
          <TopBar {...bar} />
        </View>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.formColumn, styles.content]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[layout.formColumn, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.xl, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
