import type { Todo, TodoQuery } from '@groupware/core/todos';
import { dueDayHere, dueSection } from '@groupware/core/todos';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { todosQuery } from '../../../api/todoLists';
import { ChoiceChip } from '../../../components/Chips';
import { Column, Row } from '../../../components/Layout';
import { PagedList } from '../../../components/PagedList';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { ListsNamed } from '../sharedLists/ListsTab';
import { isNarrowed } from './FilterBar';
import type { Filter } from './FilterBar';
import { DueHeading, PersonHeading } from './Headings';
import { TodoCard, TodoCardSkeleton } from './TodoCard';

interface TabProps {
  filter: Filter;
  onAdd: () => void;
}

interface Loaded {
  todos: Todo[];
  hasMore: boolean;
}

export function MyList(props: TabProps) {
  const today = useToday();
  const sectionOf = (todo: Todo) => dueSection(dueDayHere(todo), today);
  function mayMoveOverdue({ todos, hasMore }: Loaded) {
    const overdue = todos.filter((todo) => sectionOf(todo) === 'overdue');
    return overdue.some(({ can }) => can.edit) || (hasMore && overdue.length === todos.length);
  }
  return (
    <TodoList
      {...props}
      query={{ view: 'mine' }}
      hint={t('todos.emptyHints.mine')}
      groupOf={sectionOf}
      // "Move all" would also move those that a filter hides.
      heading={(todo, loaded) => (
        <DueHeading
          section={sectionOf(todo)}
          plain={isNarrowed(props.filter) || !mayMoveOverdue(loaded)}
        />
      )}
    />
  );
}

export const AssignedList = (props: TabProps) => (
  <TodoList
    {...props}
    query={{ view: 'assigned' }}
    hint={t('todos.emptyHints.assigned')}
    groupOf={(todo) => todo.assigneeId ?? ''}
    heading={(todo) => <PersonHeading person={todo.assignee ?? todo.creator} />}
  />
);

export function DoneList(props: TabProps) {
  const [view, setView] = useState<'mine' | 'assigned'>('mine');
  const views = (['mine', 'assigned'] as const).map((name) => (
    <ChoiceChip
      key={name}
      label={t(`todos.doneBy.${name}`)}
      chosen={view === name}
      onPress={() => setView(name)}
    />
  ));
  return (
    <TodoList
      {...props}
      query={{ view, status: 'done' }}
      hint={t('todos.emptyHints.done')}
      header={<Row>{views}</Row>}
    />
  );
}

/** Open and done, from every tab and list, under the shared lists whose names fit. */
export const SearchResults = (props: TabProps) => (
  <TodoList
    {...props}
    query={{ view: 'all' }}
    header={<ListsNamed words={props.filter.q ?? ''} />}
  />
);

interface ListProps extends TabProps {
  query: TodoQuery;
  hint?: string;
  header?: ReactNode;
  groupOf?: (todo: Todo) => string;
  /** Drawn above the first to-do of each group. */
  heading?: (todo: Todo, loaded: Loaded) => ReactNode;
}

function TodoList({ filter, onAdd, query, hint, header, groupOf, heading }: ListProps) {
  const list = useInfiniteQuery({
    ...todosQuery({ ...query, ...filter }),
    placeholderData: keepPreviousData,
  });
  const loaded = {
    todos: list.data?.pages.flatMap(({ items }) => items) ?? [],
    hasMore: list.hasNextPage,
  };
  const action = { label: t('todos.quickAdd.first'), onPress: onAdd };
  return (
    <PagedList
      query={list}
      header={header}
      skeleton={<TodoCardSkeleton />}
      empty={
        isNarrowed(filter)
          ? { icon: 'search', title: t('common.noMatch') }
          : { icon: 'checkmark-done-outline', hint, action }
      }
      renderItem={(todo, previous) => (
        <Column gap="xs">
          {(!previous || groupOf?.(previous) !== groupOf?.(todo)) && heading?.(todo, loaded)}
          <TodoCard todo={todo} />
        </Column>
      )}
    />
  );
}
