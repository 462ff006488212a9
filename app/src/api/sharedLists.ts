import { queryOptions } from '@tanstack/react-query';
import { fetchAll } from './paged';
import { SAVED_OFFLINE } from './queryClient';

/** The active lists that the user is a member of, by name. */
export const sharedListsQuery = queryOptions({
  ...SAVED_OFFLINE,
  queryKey: ['todos', 'shared', 'active'],
  queryFn: () => fetchAll('GET /todo-lists'),
});
