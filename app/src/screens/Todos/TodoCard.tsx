import { daysBetween } from '@groupware/core/time';
import type { Todo } from '@groupware/core/todos';
import { dueDayHere } from '@groupware/core/todos';
import { changeTodo } from '../../api/todos';
import { Avatar, Chip } from '../../components/Badges';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { currentDay, formatRelativeDay } from '../../i18n/format';
import { styles } from './TodoCard.styles';
import { openTodoForm } from './TodoFormSheet';

const PRIORITY_TONES = { urgent: 'danger', high: 'warning', medium: 'info', low: 'muted' } as const;
const SOON_DAYS = 3;

export function TodoCard({ todo }: { todo: Todo }) {
  const done = todo.status === 'done';
  const toggle = useAction(() => changeTodo(todo.id, { status: done ? 'open' : 'done' }), {
    refreshes: ['todos'],
  });
  const due = dueDayHere(todo);
  const soon = !done && due !== null && daysBetween(currentDay(), due) <= SOON_DAYS;
  return (
    <Card flush>
      <Row gap="xxs" align="flex-start">
        <Touchable
          role="checkbox"
          aria-checked={done}
          aria-label={t('todos.finish', { title: todo.title })}
          onPress={() => toggle.run()}
          style={styles.circle}
        >
          <Icon
            name={done ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={done ? 'success' : 'outline'}
          />
        </Touchable>
        <Touchable onPress={() => todo.can.edit && void openTodoForm(todo)} style={styles.body}>
          <Row align="flex-start">
            <Text variant="strong" color={done ? 'muted' : 'text'} grow numberOfLines={3}>
              {todo.title}
            </Text>
            {todo.assigneeId !== todo.creatorId && <Avatar name={todo.assignee.name} size={24} />}
          </Row>
          <Row wrap gap="xs">
            {todo.priority && (
              <Chip
                tone={PRIORITY_TONES[todo.priority]}
                label={t(`todos.priorities.${todo.priority}`)}
              />
            )}
            {due && (
              <Chip
                icon="calendar-outline"
                tone={todo.overdue ? 'danger' : soon ? 'warning' : 'muted'}
                label={formatRelativeDay(due)}
              />
            )}
            {!todo.can.edit && <Chip label={t('todos.from', { name: todo.creator.name })} />}
          </Row>
        </Touchable>
      </Row>
    </Card>
  );
}
