import { MAX_PAGE_SIZE } from '@groupware/core/api';
import type { Day } from '@groupware/core/time';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { itemsOf } from '../../api/paged';
import { todosQuery } from '../../api/todoLists';

/** All of the user's open to-dos that fall due in these days, kept live like any list. */
export function useDueTodos(dueFrom: Day, dueTo: Day) {
  const query = useInfiniteQuery(todosQuery({ dueFrom, dueTo, limit: String(MAX_PAGE_SIZE) }));
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
  return { todos: itemsOf(data), query };
}
