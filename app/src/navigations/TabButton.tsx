import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import { useGuardedPress } from '../hooks/useGuardedPress';

/** A sheet's buttons lie over the tab bar, which must not take the second tap on one. */
export function TabButton({ onPress, ...props }: BottomTabBarButtonProps) {
  return <PlatformPressable {...props} onPress={useGuardedPress(onPress, { repeatable: true })} />;
}
