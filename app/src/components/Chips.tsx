import { View } from 'react-native';
import type { Tone } from '../styles/palettes';
import { usePalette } from '../styles/theme';
import { useStyles } from './Chips.styles';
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
