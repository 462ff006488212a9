import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { space } from '../../styles/tokens';
import { useStyles } from './todos.styles';

/** A bar at the foot of the screen, which the keyboard pushes up. */
export function Dock({ children }: PropsWithChildren) {
  const paddingBottom = useBottomInset() + space.sm;
  return <View style={[useStyles().dock, { paddingBottom }]}>{children}</View>;
}
