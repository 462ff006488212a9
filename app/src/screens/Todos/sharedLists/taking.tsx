import type { Todo } from '@groupware/core/todos';
import { View } from 'react-native';
import { optimistically } from '../../../api/todoCache';
import { takeTodo } from '../../../api/todos';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIdentity } from '../../../context/session';
import { t } from '../../../i18n';
import { showError } from '../../../stores/toast';
import { useStyles } from './sharedLists.styles';

/** `can` does not follow a pending change. */
export const isUpForTaking = ({ can, assigneeId, status }: Todo) =>
  can.take && assigneeId === null && status === 'open';

function useTake({ id }: Todo) {
  const { user } = useIdentity();
  const pending = { assigneeId: user.id, assignee: { id: user.id, name: user.name } };
  return () => optimistically({ [id]: pending }, () => takeTodo(id)).catch(showError);
}

export const TakeButton = ({ todo }: { todo: Todo }) => (
  <Button icon="hand-left-outline" label={t('todoLists.take.long')} onPress={useTake(todo)} />
);

/** Stands on a card where the assignee would. */
export function TakePill({ todo }: { todo: Todo }) {
  const styles = useStyles();
  const take = useTake(todo);
  return (
    <Touchable
      aria-label={t('todoLists.take.named', { title: todo.title })}
      onPress={() => void take()}
    >
      <View style={styles.pill}>
        <Text variant="caption" color="accent">
          {t('todoLists.take.short')}
        </Text>
      </View>
    </Touchable>
  );
}
