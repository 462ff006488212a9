import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStyles } from './form.styles';

export function InputFrame({
  focused,
  invalid,
  children,
}: PropsWithChildren<{ focused?: boolean; invalid?: boolean }>) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, focused && styles.focused, invalid && styles.invalid]}>
      {children}
    </View>
  );
}
