import { t } from '../../i18n';
import { Icon } from '../Icon';
import type { IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './form.styles';
import { InputFrame } from './InputFrame';

interface Props {
  label: string;
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => unknown;
}

/** Looks like an input, and opens something to choose from. */
export function PickerBox({
  label,
  value,
  placeholder = t('common.choose'),
  icon = 'chevron-down',
  onPress,
}: Props) {
  const styles = useStyles();
  const shown = value || placeholder;
  return (
    <InputFrame>
      <Touchable aria-label={`${label}: ${shown}`} onPress={() => onPress()} style={styles.picker}>
        <Text color={value ? 'text' : 'muted'} grow numberOfLines={2}>
          {shown}
        </Text>
        <Icon name={icon} size={18} />
      </Touchable>
    </InputFrame>
  );
}
