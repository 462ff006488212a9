import type { Todo } from '@groupware/core/todos';
import { memo } from 'react';
import { View } from 'react-native';
import { useWithPendingChange } from '../../../api/todoCache';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/Button';
import { Chip } from '../../../components/Chips';
import { Column, Row } from '../../../components/Layout';
import { Bone } from '../../../components/States';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { StepProgress } from '../StepProgress';
import { useStyles as useSharedStyles } from '../todos.styles';
import { isGivenToMe, isMine } from '../wording';
import { CardFrame, showActions } from './CardFrame';
import { useStyles } from './list.styles';
import { originMarks, useMarks } from './marks';

/** Its one prop keeps its identity in the cache until that to-do changes. */
export const TodoCard = memo(function TodoCard(props: { todo: Todo }) {
  const styles = useStyles();
  const todo = useWithPendingChange(props.todo);
  const marks = useMarks(todo, originMarks(todo));
  const other = isGivenToMe(todo) ? todo.creator : todo.assignee;
  const controls = todo.can.work && (
    <View style={styles.actions}>
      <ActionsButton todo={todo} />
    </View>
  );
  return (
    <CardFrame key={todo.id} todo={todo} controls={controls} bodyStyle={styles.body}>
      <Row align="flex-start" style={styles.titleRow}>
        <CardTitle todo={todo} lines={3} />
        {other && !isPersonal(todo) && <Avatar name={other.name} size={24} />}
      </Row>
      {marks.length > 0 && (
        <Row wrap gap="xs">
          {marks.map((mark, index) => (
            <Chip key={index} {...mark} />
          ))}
        </Row>
      )}
      <StepProgress steps={todo.steps} />
    </CardFrame>
  );
});

const isPersonal = (todo: Todo) => isMine(todo) && todo.assigneeId === todo.creatorId;

export const ActionsButton = ({ todo }: { todo: Todo }) => (
  <IconButton
    icon="ellipsis-horizontal"
    color="outline"
    label={t('todos.card.actions', { title: todo.title })}
    onPress={() => showActions(todo)}
  />
);

export function CardTitle({ todo, lines }: { todo: Todo; lines: number }) {
  const { struck } = useSharedStyles();
  const isDone = todo.status === 'done';
  return (
    <Text color={isDone ? 'muted' : 'text'} grow numberOfLines={lines} style={isDone && struck}>
      {todo.title}
    </Text>
  );
}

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
