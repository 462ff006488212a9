import type { Todo, TodoQuery } from '@groupware/core/todos';
import { dueDayHere, dueSection } from '@groupware/core/todos';
import { useInfiniteQuery } from '@tanstack/react-query';
import { todosQuery } from '../../api/todos';
import { CreateButton } from '../../components/Button';
import { SectionTitle } from '../../components/Card';
import { Column } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { TopTabs } from '../../components/TopTabs';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { TodoCard } from './TodoCard';
import { openTodoForm } from './TodoFormSheet';

export function TodosScreen() {
  const today = useToday();
  const byDue = (todo: Todo) => t(`todos.sections.${dueSection(dueDayHere(todo), today)}`);
  const lists = {
    mine: <TodoList filter={{ view: 'mine' }} groupOf={byDue} />,
    assigned: <TodoList filter={{ view: 'assigned' }} groupOf={(todo) => todo.assignee.name} />,
    done: <TodoList filter={{ status: 'done' }} />,
  };
  const tabs = (['mine', 'assigned', 'done'] as const).map((name) => {
    return { name, title: t(`todos.tabs.${name}`), content: lists[name] };
  });
  return (
    <>
      <TopTabs tabs={tabs} />
      <CreateButton label={t('todos.new')} onPress={openTodoForm} />
    </>
  );
}

function TodoList({ filter, groupOf }: { filter: TodoQuery; groupOf?: (todo: Todo) => string }) {
  return (
    <PagedList
      query={useInfiniteQuery(todosQuery(filter))}
      empty={{
        icon: 'checkmark-done-outline',
        action: { label: t('todos.add'), onPress: openTodoForm },
      }}
      renderItem={(todo, previous) => (
        <Column gap="sm">
          {groupOf && (!previous || groupOf(previous) !== groupOf(todo)) && (
            <SectionTitle>{groupOf(todo)}</SectionTitle>
          )}
          <TodoCard todo={todo} />
        </Column>
      )}
    />
  );
}
