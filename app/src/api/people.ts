import type {
  Department,
  NewDepartment,
  OwnProfileChanges,
  PeopleQuery,
  Person,
  User,
} from '@groupware/core/people';
import { queryOptions } from '@tanstack/react-query';
import { http } from './client';
import { fetchAll, itemsOf, pagedQuery } from './paged';
import type { Paged } from './paged';
import { queryClient, refresh } from './queryClient';

export const meQuery = queryOptions({ queryKey: ['me'], queryFn: () => http.get<User>('/me') });

export async function changeOwnProfile(changes: OwnProfileChanges) {
  queryClient.setQueryData(meQuery.queryKey, await http.patch<User>('/me', changes));
}

export const peopleQuery = (filter: PeopleQuery) =>
  pagedQuery<Person>(['people', 'list'], '/people', filter);

/** Starts from whichever list has already shown this person. */
export const personQuery = (id: string) =>
  queryOptions({
    queryKey: ['people', 'one', id],
    queryFn: () => http.get<Person>(`/people/${id}`),
    initialData: () =>
      queryClient
        .getQueriesData<Paged<Person>>({ queryKey: ['people', 'list'] })
        .flatMap(([, list]) => itemsOf(list))
        .find((person) => person.id === id),
  });

export const departmentsQuery = queryOptions({
  queryKey: ['departments'],
  queryFn: () => fetchAll<Department>('/departments'),
});

export async function createDepartment(details: NewDepartment, key: string) {
  const department = await http.post<Department>('/departments', details, key);
  await refresh('departments');
  return department;
}
