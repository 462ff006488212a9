import type { Todo } from '@groupware/core/todos';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import type { Tone } from '../../styles/palettes';
import { usePalette } from '../../styles/theme';
import { toggleStatus } from './actions';
import { useStyles } from './todos.styles';
import { PRIORITY_TONES } from './wording';

interface Props {
  label: string;
  checked: boolean;
  onPress: () => unknown;
  /** Tints it while it is empty. */
  tone?: Tone;
  /** For selecting, which must not look like finishing. */
  square?: boolean;
  disabled?: boolean;
}

export function CheckCircle({ label, checked, onPress, tone, square, disabled }: Props) {
  const styles = useStyles();
  const colors = usePalette();
  const filled = colors[square ? 'accent' : 'success'];
  const look = checked
    ? { borderColor: filled, backgroundColor: filled }
    : { borderColor: colors[tone ?? 'outline'], backgroundColor: tone && colors[`${tone}Fill`] };
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.circleTarget}
    >
      <View style={[styles.circle, square && styles.square, look]}>
        {checked && <Icon name="checkmark" size={16} color="card" />}
      </View>
    </Touchable>
  );
}

export const FinishCircle = ({ todo }: { todo: Todo }) => (
  <CheckCircle
    label={t('todos.card.finish', { title: todo.title })}
    checked={todo.status === 'done'}
    tone={todo.priority ? PRIORITY_TONES[todo.priority] : undefined}
    disabled={!todo.can.work}
    onPress={() => toggleStatus(todo)}
  />
);
