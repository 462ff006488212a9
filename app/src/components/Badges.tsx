import { View } from 'react-native';
import { formatCount } from '../i18n/format';
import type { Tone } from '../styles/palettes';
import { usePalette } from '../styles/theme';
import { useStyles } from './Badges.styles';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
}

/** A small tinted label. */
export function Chip({ label, icon, tone = 'muted' }: ChipProps & { tone?: Tone }) {
  const styles = useStyles();
  return (
    <View style={[styles.chip, { backgroundColor: usePalette()[`${tone}Fill`] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="caption" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

/** A chip that is switched on or off by a tap: a filter, or one of a few choices. */
export function ChoiceChip(props: ChipProps & { chosen: boolean; onPress: () => unknown }) {
  const { label, icon, chosen, onPress } = props;
  const styles = useStyles();
  const color = chosen ? 'accent' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={chosen}
      onPress={() => onPress()}
      style={styles.bounded}
    >
      <View style={[styles.choice, chosen && styles.chosen]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Text variant="caption" color="onAttention" centered>
        {formatCount(count, 99)}
      </Text>
    </View>
  );
}

const AVATAR_TONES: Tone[] = ['accent', 'success', 'info', 'warning', 'danger'];

/** Initials, in a colour that follows from the name. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const styles = useStyles();
  const sum = Array.from(name).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const tone = AVATAR_TONES[sum % AVATAR_TONES.length] ?? 'accent';
  const initials = name.split(/\s+/, 2).map((word) => Array.from(word)[0]);
  const shape = { width: size, height: size, backgroundColor: usePalette()[`${tone}Fill`] };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      <Text
        variant="strong"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </View>
  );
}
