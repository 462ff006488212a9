import type { Todo } from '@groupware/core/todos';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { showMenu } from '../../../components/overlays/prompts';
import type { MenuItem } from '../../../components/overlays/prompts';
import { SwipeRow } from '../../../components/SwipeRow';
import type { SwipeAction } from '../../../components/SwipeRow';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { navigationRef } from '../../../routing/links';
import { toggleStatus } from '../actions';
import { CheckCircle, FinishCircle } from '../CheckCircle';
import { menuItemsFor } from '../menuItems';
import { showMoveSheet } from '../MoveSheet';
import { useStyles } from './list.styles';
import { toggleSelected, useIsSelected, useIsSelecting } from './selection';

const isMovable = ({ can, status }: Todo) => can.edit && status === 'open';

/** A card's menu, which starts with `first`. */
export function showActions(todo: Todo, first: MenuItem[] = []) {
  const select: MenuItem = {
    label: t('todos.actions.select'),
    icon: 'checkbox-outline',
    run: () => toggleSelected(todo),
  };
  const items = [...first, select, ...menuItemsFor(todo)];
  return isMovable(todo) ? showMoveSheet({ todos: [todo], items }) : showMenu(todo.title, items);
}

function swipesFor(todo: Todo): { start: SwipeAction; end: SwipeAction } {
  const isDone = todo.status === 'done';
  return {
    start: {
      label: t(isDone ? 'todos.actions.reopen' : 'todos.actions.finish'),
      icon: isDone ? 'arrow-undo' : 'checkmark-circle',
      tone: isDone ? 'info' : 'success',
      run: () => toggleStatus(todo),
    },
    end: {
      label: t(isMovable(todo) ? 'todos.actions.move' : 'todos.actions.more'),
      icon: isMovable(todo) ? 'calendar' : 'ellipsis-horizontal',
      tone: 'accent',
      run: () => showActions(todo),
    },
  };
}

interface Props extends PropsWithChildren {
  todo: Todo;
  /** Controls at the card's end, which leave while the user is selecting. */
  controls: ReactNode;
  style?: StyleProp<ViewStyle>;
  bodyStyle: StyleProp<ViewStyle>;
}

/** What every card of a to-do does: it is ticked, swiped, opened and selected. */
export function CardFrame({ todo, controls, style, bodyStyle, children }: Props) {
  const styles = useStyles();
  const { id, title } = todo;
  const selecting = useIsSelecting();
  const selected = useIsSelected(id);
  const select = () => toggleSelected(todo);
  return (
    <SwipeRow {...(todo.can.work && !selecting && swipesFor(todo))}>
      <View
        style={[
          styles.card,
          style,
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
          onLongPress={todo.can.work ? select : undefined}
          repeatable={selecting}
          style={bodyStyle}
        >
          {children}
        </Touchable>
        {!selecting && controls}
      </View>
    </SwipeRow>
  );
}
