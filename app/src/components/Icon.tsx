import Ionicons from '@expo/vector-icons/Ionicons';
import type { Color } from '../styles/palettes';
import { usePalette } from '../styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, size = 22, color = 'muted' }: Props) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
