import { useState } from 'react';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useToastsAbove } from '../hooks/useToastsAbove';
import { space } from '../styles/tokens';
import { useStyles } from './Dock.styles';

/** A bar at the foot of the screen, which the keyboard pushes up and toasts keep clear of. */
export function Dock({ children }: PropsWithChildren) {
  const styles = useStyles();
  const inset = useBottomInset();
  const [height, setHeight] = useState(0);
  useToastsAbove(height);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height - inset)}
      style={[styles.dock, { paddingBottom: inset + space.sm }]}
    >
      {children}
    </View>
  );
}
