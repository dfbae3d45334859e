import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/theme/scale';

/** Side by side, or one above the other where large text needs the room. */
export function ButtonPair({ children }: { children: ReactNode }) {
  return (
    <View style={layout.wrap}>
      {Children.map(children, (button) => (
        <View style={styles.half}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '40%' } });
