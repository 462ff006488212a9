import type { PersonRef } from '@groupware/core/people';
import type { Todo } from '@groupware/core/todos';
import { dueDayHere } from '@groupware/core/todos';
import { View } from 'react-native';
import { queryClient } from '../../../api/queryClient';
import { optimistically } from '../../../api/todoCache';
import { takeTodo } from '../../../api/todos';
import { warningsQuery } from '../../../api/todoWarnings';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIdentity } from '../../../context/session';
import { t } from '../../../i18n';
import { showError, showToast } from '../../../stores/toast';
import { planOn } from '../warnings/plans';
import { describeWarnings } from '../warnings/wording';
import { useStyles } from './sharedLists.styles';

/** `can` does not follow a pending change. */
export const isUpForTaking = ({ can, assigneeId, status }: Todo) =>
  can.take && assigneeId === null && status === 'open';

/** It is theirs at once. If it falls due while they are away, they hear so afterwards. */
async function take(todo: Todo, me: PersonRef) {
  const pending = { assigneeId: me.id, assignee: me };
  const taken = await optimistically({ [todo.id]: pending }, () => takeTodo(todo.id));
  if (!taken.due) return;
  const query = warningsQuery([planOn(dueDayHere(taken), taken)]);
  const warnings = await queryClient.fetchQuery(query).catch(() => []);
  const daysOff = warnings.filter(({ past }) => !past);
  if (daysOff.length > 0) showToast(describeWarnings(daysOff, me.id), { isError: true });
}

function useTake(todo: Todo) {
  const { id, name } = useIdentity().user;
  return () => void take(todo, { id, name }).catch(showError);
}

export const TakeButton = ({ todo }: { todo: Todo }) => (
  <Button icon="hand-left-outline" label={t('todoLists.take.long')} onPress={useTake(todo)} />
);

/** Stands on a card where the assignee would. */
export function TakePill({ todo }: { todo: Todo }) {
  const styles = useStyles();
  const onPress = useTake(todo);
  return (
    <Touchable aria-label={t('todoLists.take.named', { title: todo.title })} onPress={onPress}>
      <View style={styles.pill}>
        <Text variant="caption" color="accent">
          {t('todoLists.take.short')}
        </Text>
      </View>
    </Touchable>
  );
}
