import { Pressable } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useGuardedPress } from '../hooks/useGuardedPress';
import { TOUCH_TARGET } from '../styles/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Every one of a run of quick taps counts. True by default of whatever can be checked. */
  repeatable?: boolean;
}

const TARGET: ViewStyle = {
  minWidth: TOUCH_TARGET,
  minHeight: TOUCH_TARGET,
  justifyContent: 'center',
};

/**
 * Anything that can be tapped: big enough for a thumb, it shows that it was pressed, and a double
 * tap on it acts once.
 */
export function Touchable({ style, onPress, repeatable, ...props }: TouchableProps) {
  const press = useGuardedPress(onPress, {
    repeatable: repeatable ?? props['aria-checked'] !== undefined,
    name: props['aria-label'],
  });
  return (
    <Pressable
      role="button"
      {...props}
      onPress={press}
      style={({ pressed }) => [TARGET, style, (pressed || props.disabled) && { opacity: 0.6 }]}
    />
  );
}
