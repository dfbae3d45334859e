import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import { BackToSleep } from '@/features/bedtime/BackToSleep';
import { WhenLibraryLoaded } from '@/features/catalog/WhenLibraryLoaded';
import { useIsStillNight } from '@/features/listening/useNight';
import { NowPlayingBar } from '@/features/player/NowPlayingBar';
import { dim, night, PaletteContext } from '@/theme/palettes';
import { layout, target } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import { Greeting } from './Greeting';

const tabs = [
  { name: 'home', label: 'Stories', icon: 'book' },
  { name: 'soundscapes', label: 'Soundscapes', icon: 'rainy' },
  { name: 'duas', label: 'Du’as', icon: 'sparkles' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <>
      <NowPlayingBar isAboveTabs />
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={[layout.formColumn, styles.tabs]}>
          {tabs.map(({ name, label, icon }) => {
            const isShown = state.routes[state.index]?.name === name;
            const tone = isShown ? 'action' : 'quiet';
            return (
              <Touch
                key={name}
                role="tab"
                aria-label={label}
                aria-selected={isShown}
                onPress={() => navigation.navigate(name)}
                style={[layout.centre, styles.tab]}
              >
                <Icon name={isShown ? icon : `${icon}-outline`} size={28} tone={tone} />
                <Type variant="tag" tone={tone} maxFontSizeMultiplier={1.3}>
                  {label}
                </Type>
              </Touch>
            );
          })}
        </View>
      </View>
    </>
  );
}

/** The tabs share one sky, so a tab that isn't shown can't hide behind an opaque one. */
function TabScene({ name, children }: { name: string; children: ReactNode }) {
  const styles = useStyles();
  const isShown = useNavigationState((state) => state.routes[state.index]?.name === name);
  return (
    <View style={isShown ? layout.fill : styles.hidden}>
      <WhenLibraryLoaded>{children}</WhenLibraryLoaded>
    </View>
  );
}

export function HomeTabs() {
  const styles = useStyles();
  const isStillNight = useIsStillNight();
  return (
    <PaletteContext value={isStillNight ? dim : night}>
      <Screen bleeds={isStillNight ? [] : ['bottom']}>
        <Greeting isStillNight={isStillNight} />
        {isStillNight && <BackToSleep />}
        <View style={isStillNight ? styles.hidden : layout.fill}>
          <Tabs
            tabBar={(props) => <TabBar {...props} />}
            screenLayout={({ children, route }) => (
              <TabScene name={route.name}>{children}</TabScene>
            )}
            screenOptions={{ headerShown: false, sceneStyle: styles.scene }}
          >
            {tabs.map(({ name }) => (
              <Tabs.Screen key={name} name={name} />
            ))}
          </Tabs>
        </View>
      </Screen>
    </PaletteContext>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.ground, borderTopWidth: 1, borderTopColor: palette.line },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: target.large },
  scene: { backgroundColor: 'transparent' },
  hidden: { display: 'none' },
}));
