import type { ListSummary, TodoQuery } from '@groupware/core/todos';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { itemsOf } from '../../../api/paged';
import { usePendingPlaces } from '../../../api/todoCache';
import { todosQuery } from '../../../api/todoLists';
import { useToday } from '../../../hooks/useToday';
import { isNarrowed } from '../list/FilterBar';
import type { Filter } from '../list/FilterBar';
import { byPosition, rowsByDay, rowsByPerson, rowsBySection, todoRow } from './rows';
import type { ListRow } from './rows';

export const LIST_VIEWS = ['hand', 'person', 'day', 'done'] as const;
export type ListView = (typeof LIST_VIEWS)[number];

/** The device keeps a list's first page, and most lists should be readable offline to their end. */
const PAGE_SIZE = '100';

export function listTodosQuery(listId: string, view: ListView = 'hand', filter: Filter = {}) {
  const shown: TodoQuery = view === 'done' ? { status: 'done' } : { order: view };
  return todosQuery({
    listId,
    limit: PAGE_SIZE,
    ...filter,
    ...(filter.q ? { view: 'all' } : shown),
  });
}

/** A list's rows in one of its views. A search finds open and done alike, in whichever view. */
export function useListRows({ id, sections, can }: ListSummary, view: ListView, filter: Filter) {
  const query = useInfiniteQuery({
    ...listTodosQuery(id, view, filter),
    placeholderData: filter.q ? keepPreviousData : undefined,
  });
  const { data, hasNextPage } = query;
  const pending = usePendingPlaces();
  const today = useToday();
  const layout = filter.q || view === 'done' ? 'plain' : view;
  const isWhole = !isNarrowed(filter);
  const isOrderable = layout === 'hand' && isWhole && can.work;

  const rows = useMemo((): ListRow[] => {
    const todos = itemsOf(data);
    if (!data || layout === 'plain') return todos.map(todoRow);
    if (layout === 'person') return rowsByPerson(todos);
    if (layout === 'day') return rowsByDay(todos, today);

    const placed = todos
      .map((todo) => {
        const { position, sectionId = null } = pending[todo.id] ?? {};
        return position ? { ...todo, position, sectionId } : todo;
      })
      .sort(byPosition);
    const shown = isWhole
      ? sections
      : sections.filter((section) => placed.some(({ sectionId }) => sectionId === section.id));
    const inOrder = rowsBySection(placed, shown, hasNextPage);
    const endsOpen = isOrderable && !hasNextPage && inOrder.length > 0;
    return endsOpen ? [...inOrder, { id: 'newSection', kind: 'newSection' }] : inOrder;
  }, [data, hasNextPage, layout, isWhole, isOrderable, pending, sections, today]);

  return { query, rows, isOrderable };
}
