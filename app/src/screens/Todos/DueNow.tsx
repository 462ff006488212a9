import type { Todo } from '@groupware/core/todos';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { itemsOf } from '../../api/paged';
import { useWithPendingChange } from '../../api/todoCache';
import { todosQuery } from '../../api/todoLists';
import { countsQuery } from '../../api/todos';
import { Chip } from '../../components/Chips';
import { ListRow } from '../../components/ListRow';
import { useToday } from '../../hooks/useToday';
import { FinishCircle } from './CheckCircle';
import { useDueState } from './useDueState';

/** How many of my open to-dos are overdue or due today. */
export function useDueNowCount() {
  const { today = 0, overdue = 0 } = useQuery(countsQuery(useToday())).data ?? {};
  return today + overdue;
}

/** The first page of those, the most overdue first. Undefined until it has loaded. */
export function useDueNow() {
  const { data } = useInfiniteQuery(todosQuery({ dueTo: useToday() }));
  return data && itemsOf(data);
}

export function DueNowRow({ todo: listed }: { todo: Todo }) {
  const { navigate } = useNavigation();
  const todo = useWithPendingChange(listed);
  const { text, tone, overdue } = useDueState(todo);
  const saysMoreThanToday = overdue || todo.dueAt !== null;
  return (
    <ListRow
      title={todo.title}
      subtitle={todo.list?.name}
      trailing={text && saysMoreThanToday ? <Chip tone={tone} label={text} /> : null}
      action={<FinishCircle todo={todo} />}
      onPress={() => navigate('Todo', { id: todo.id })}
    />
  );
}
