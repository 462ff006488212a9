import { View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';
import { space } from '../styles/tokens';
import type { Space } from '../styles/tokens';

interface Props extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

export function Column({ gap, padding, align, justify, grow, style, ...props }: Props) {
  const layout: ViewStyle = {
    gap: gap && space[gap],
    padding: padding && space[padding],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column gap="sm" align="center" {...props} style={[layout, style]} />;
}
