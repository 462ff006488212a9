import type { Todo } from '@groupware/core/todos';
import { memo } from 'react';
import { View } from 'react-native';
import { useWithPendingChange } from '../../../api/todoCache';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { showMenu } from '../../../components/overlays/prompts';
import { Bone } from '../../../components/States';
import { SwipeRow } from '../../../components/SwipeRow';
import type { SwipeAction } from '../../../components/SwipeRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { navigationRef } from '../../../routing/links';
import { toggleStatus } from '../actions';
import { CheckCircle, FinishCircle } from '../CheckCircle';
import { menuItemsFor } from '../menuItems';
import { showMoveSheet } from '../MoveSheet';
import { StepProgress } from '../StepProgress';
import { useStyles as useSharedStyles } from '../todos.styles';
import { useStyles } from './list.styles';
import { toggleSelected, useIsSelected, useIsSelecting } from './selection';
import { TodoChips } from './TodoChips';

function showActions(todo: Todo) {
  const { title } = todo;
  const items = [
    {
      label: t('todos.actions.select'),
      icon: 'checkbox-outline',
      run: () => toggleSelected(todo),
    } as const,
    ...menuItemsFor(todo),
  ];
  if (!todo.can.edit || todo.status === 'done') return showMenu(title, items);
  return showMoveSheet({ todos: [todo], items });
}

function swipesFor(todo: Todo): { start: SwipeAction; end: SwipeAction } {
  const isDone = todo.status === 'done';
  const canMove = todo.can.edit && !isDone;
  return {
    start: {
      label: t(isDone ? 'todos.actions.reopen' : 'todos.actions.finish'),
      icon: isDone ? 'arrow-undo' : 'checkmark-circle',
      tone: isDone ? 'info' : 'success',
      run: () => toggleStatus(todo),
    },
    end: {
      label: t(canMove ? 'todos.actions.move' : 'todos.actions.more'),
      icon: canMove ? 'calendar' : 'ellipsis-horizontal',
      tone: 'accent',
      run: () => showActions(todo),
    },
  };
}

/** Its one prop keeps its identity in the cache until that to-do changes. */
export const TodoCard = memo(function TodoCard(props: { todo: Todo }) {
  const styles = useStyles();
  const { struck } = useSharedStyles();
  const todo = useWithPendingChange(props.todo);
  const { id, title } = todo;
  const selecting = useIsSelecting();
  const selected = useIsSelected(id);
  const select = () => toggleSelected(todo);
  const isDone = todo.status === 'done';
  const other = todo.can.edit ? todo.assignee : todo.creator;

  return (
    <SwipeRow key={id} {...(selecting ? undefined : swipesFor(todo))}>
      <View
        style={[
          styles.card,
          selected && styles.selected,
          todo.deletedAt !== null && styles.leaving,
        ]}
      >
        {selecting ? (
          <CheckCircle
            square
            label={t('todos.card.select', { title })}
            checked={selected}
            onPress={select}
          />
        ) : (
          <FinishCircle todo={todo} />
        )}
        <Touchable
          onPress={selecting ? select : () => navigationRef.navigate('Todo', { id })}
          onLongPress={select}
          repeatable={selecting}
          style={styles.body}
        >
          <Row align="flex-start" style={styles.titleRow}>
            <Text color={isDone ? 'muted' : 'text'} grow numberOfLines={3} style={isDone && struck}>
              {title}
            </Text>
            {other && todo.assigneeId !== todo.creatorId && <Avatar name={other.name} size={24} />}
          </Row>
          <TodoChips todo={todo} />
          <StepProgress steps={todo.steps} />
        </Touchable>
        {!selecting && (
          <View style={styles.actions}>
            <IconButton
              icon="ellipsis-horizontal"
              color="outline"
              label={t('todos.card.actions', { title })}
              onPress={() => showActions(todo)}
            />
          </View>
        )}
      </View>
    </SwipeRow>
  );
});

export const TodoCardSkeleton = () => (
  <View style={useStyles().card}>
    <Row grow gap="md" align="flex-start" padding="md">
      <Bone width={24} height={24} />
      <Column grow gap="md">
        <Bone width="75%" height={18} />
        <Bone width="40%" height={18} />
      </Column>
    </Row>
  </View>
);
