import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addObstacle } from '../stores/toast';

/** Keeps toasts off a control that reaches this high above the tab bar or the home bar. */
export function useToastsAbove(height: number) {
  const { bottom } = useSafeAreaInsets();
  const tabBar = (use(BottomTabBarHeightContext) ?? bottom) - bottom;
  const reach = tabBar + height;
  useFocusEffect(useCallback(() => addObstacle({ edge: 'bottom', height: reach }), [reach]));
}
