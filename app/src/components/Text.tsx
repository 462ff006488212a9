import { Text as NativeText } from 'react-native';
import type { TextProps } from 'react-native';
import type { Color } from '../styles/palettes';
import { usePalette } from '../styles/theme';
import { typography } from '../styles/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: Color;
  centered?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, grow, style, ...props }: Props) {
  const look = {
    color: usePalette()[color],
    textAlign: centered ? ('center' as const) : undefined,
    ...(grow ? { flex: 1 } : { flexShrink: 1 }),
  };
  return <NativeText {...props} style={[typography[variant], look, style]} />;
}
