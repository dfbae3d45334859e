import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { sceneGrounds, scenes } from '@/theme/art';
import { layout, SHORT_HEIGHT, space } from '@/theme/scale';
import { Screen } from './Screen';

const GROUND = sceneGrounds.welcome;
const ACTION_HEIGHT = 58 + 2 * space.xl;

interface ScenePageProps {
  scene: keyof typeof scenes;
  action: ReactNode;
  /** On a short screen, the picture shrinks to leave the words this much. */
  wordsHeight?: number;
  isDimmed?: boolean;
  children: ReactNode;
}

/** A large picture that melts into a few words and one button: above them, or beside them. */
export function ScenePage({ scene, action, wordsHeight = 0, isDimmed, children }: ScenePageProps) {
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  const picture = isWide
    ? { width: width / 2 }
    : {
        height: height * (height < SHORT_HEIGHT ? 0.48 : 0.56),
        maxHeight: height - wordsHeight - ACTION_HEIGHT,
      };
  return (
    <Screen sky={GROUND} ground={GROUND} bleeds={['top']}>
      <View style={[layout.fill, isWide && styles.sideBySide]}>
        <View style={[picture, isDimmed && { opacity: 0.6 }]}>
          <Image accessibilityLabel="" source={scenes[scene]} style={layout.fill} />
          <LinearGradient
            colors={[`${GROUND}00`, GROUND]}
            locations={[0.82, 1]}
            start={{ x: 0, y: 0 }}
            end={isWide ? { x: 1, y: 0 } : { x: 0, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View style={[layout.fill, styles.column, isWide && layout.centre]}>
          <ScrollView style={isWide && styles.snug} contentContainerStyle={styles.words}>
            {children}
          </ScrollView>
          <View style={styles.action}>{action}</View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  column: { alignItems: 'center', paddingHorizontal: space.lg },
  snug: { flexGrow: 0 },
  words: { alignItems: 'center', gap: space.sm, maxWidth: 420 },
  action: { width: '100%', maxWidth: 420, paddingHorizontal: space.sm, paddingVertical: space.xl },
});
