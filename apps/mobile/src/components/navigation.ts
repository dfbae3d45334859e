import { router, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '@/theme/scale';

export function useStackOptions() {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'fade',
    animationDuration: motion.fade,
  } as const;
}

/** Goes to the first screen of the app's present stage, or its player, with nothing behind it. */
export function useStartAgain() {
  const root = useNavigation('/');
  return (at?: 'player') =>
    root.dispatch(CommonActions.reset({ routes: [{ name: 'index', params: at && { at } }] }));
}

/** Back, or to the start for a screen that was opened by a link. A second tap does nothing. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  };
}

/** While `isHeld`, the iOS swipe is off and Android's Back button calls `onBack` instead. */
export function useHoldBack(isHeld: boolean, onBack: () => void) {
  const navigation = useNavigation();
  useAndroidBack(isHeld, onBack);
  useEffect(() => {
    if (!isHeld) return;
    // The swipe on a stack's first screen belongs to the stack above it.
    const allowSwipe = (gestureEnabled: boolean) => {
      for (const stack of [navigation, navigation.getParent()])
        stack?.setOptions({ gestureEnabled });
    };
    allowSwipe(false);
    return () => allowSwipe(true);
  }, [isHeld, navigation]);
}

export function useAndroidBack(isHeld: boolean, onBack: () => void) {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!isHeld || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => subscription.remove();
  }, [isHeld]);
}
