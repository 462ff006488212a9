import { ActivityIndicator, View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useToastsAbove } from '../hooks/useToastsAbove';
import type { Color } from '../styles/palettes';
import { usePalette } from '../styles/theme';
import { foot, space } from '../styles/tokens';
import { CountBadge } from './CountBadge';
import { useStyles } from './Button.styles';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'accent',
  plain: 'accent',
  danger: 'danger',
} as const;

export interface Pressed {
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

export interface ButtonProps extends Pressed {
  kind?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  busy?: boolean;
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  grow,
}: ButtonProps) {
  const styles = useStyles();
  const colors = usePalette();
  const color = LABEL_COLORS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="strong" color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pressed {
  icon: IconName;
  color?: Color;
  count?: number;
  /** Every one of a run of quick taps counts, as on a stepper. */
  repeatable?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { label, onPress, disabled, repeatable, icon, color, count = 0 } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeatable={repeatable}
      onPress={() => onPress()}
      style={styles.iconOnly}
    >
      <Icon name={icon} size={24} color={color} />
      <View style={styles.corner}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

export const HeaderButton = (props: IconButtonProps) => <IconButton color="onHeader" {...props} />;

/**
 * The pink button that creates whatever its screen lists. Rows have their controls at the sides.
 * Place it before the list, so that a keyboard or a screen reader reaches it first.
 */
export function CreateButton({ label, onPress, icon = 'add' }: Pressed & { icon?: IconName }) {
  const styles = useStyles();
  const bottom = useBottomInset() + space.xl;
  useToastsAbove(foot.createButton);
  return (
    <Touchable
      testID="create"
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.floating, { bottom }]}
    >
      <Icon name={icon} size={28} color="onAttention" />
    </Touchable>
  );
}
