import type { Todo } from '@groupware/core/todos';
import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useWithPendingChange } from '../../../api/todoCache';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { CardFrame } from '../list/CardFrame';
import { useMarks } from '../list/marks';
import type { Mark } from '../list/marks';
import { useIsSelecting } from '../list/selection';
import { ActionsButton, CardTitle } from '../list/TodoCard';
import { DragHandle } from './dragging';
import type { RowDrag } from './RowDrag';
import { useStyles } from './sharedLists.styles';
import { isUpForTaking, TakePill } from './taking';

const MOST_MARKS = 3;

interface Props {
  todo: Todo;
  drag: RowDrag;
  /** Whether the list is shown in its order by hand. */
  isOrderable: boolean;
}

const stepsMark = ({ steps }: Todo): Mark | false =>
  steps.length > 0 && {
    icon: 'checkbox-outline',
    label: `${steps.filter(({ done }) => done).length}/${steps.length}`,
  };

/**
 * A to-do on its list's screen. Its frame has no key, so that a handle under the finger outlives
 * the recycling of its row.
 */
export const DenseCard = memo(function DenseCard({ drag, isOrderable, ...props }: Props) {
  const styles = useStyles();
  const todo = useWithPendingChange(props.todo);
  const { assignee, can } = todo;
  const marks = useMarks(todo, [stepsMark(todo)]).slice(0, MOST_MARKS);
  const isLifted = useStore(drag.store, ({ lifted }) => lifted?.todo.id === todo.id);
  const hasControls = !useIsSelecting() && can.work;
  const controls = hasControls && (
    <>
      {isUpForTaking(todo) && <TakePill todo={todo} />}
      {isOrderable ? <DragHandle drag={drag} todo={todo} /> : <ActionsButton todo={todo} />}
    </>
  );
  return (
    <CardFrame
      todo={todo}
      controls={controls}
      style={[styles.card, !hasControls && styles.cardWithoutControls, isLifted && styles.lifted]}
      bodyStyle={styles.cardBody}
    >
      <Column grow>
        <Row>
          <CardTitle todo={todo} lines={2} />
        </Row>
        <Row wrap style={styles.tightRows}>
          {marks.map((mark, index) => (
            <PlainMark key={index} {...mark} />
          ))}
        </Row>
      </Column>
      {assignee && (
        <View role="img" aria-label={assignee.name}>
          <Avatar name={assignee.name} size={28} />
        </View>
      )}
    </CardFrame>
  );
});

const PlainMark = ({ label, icon, tone = 'muted' }: Mark) => (
  <Row gap="xxs" style={useStyles().mark}>
    {icon && <Icon name={icon} size={13} color={tone} />}
    <Text variant="caption" color={tone} numberOfLines={1}>
      {label}
    </Text>
  </Row>
);
