import Ionicons from '@expo/vector-icons/Ionicons';
import type { Color } from '../styles/palettes';
import { usePalette } from '../styles/theme';
import type { ICON_NAMES } from './icons';

export type IconName = (typeof ICON_NAMES)[number];

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, size = 22, color = 'muted' }: Props) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
