import type { CacheKey } from '@groupware/core/api';
import type {
  DepartmentChanges,
  NewDepartment,
  OwnProfileChanges,
  PeopleQuery,
  PersonChanges,
  Profile,
} from '@groupware/core/people';
import { queryOptions } from '@tanstack/react-query';
import type { DataTag } from '@tanstack/react-query';
import { call } from './client';
import { fetchAll, findListed, itemsOf, pagedQuery, withItems } from './paged';
import type { Paged } from './paged';
import { patchCached, queryClient, refresh, SAVED_OFFLINE } from './queryClient';

const LISTS = ['people', 'list'] as const;

export const meQuery = queryOptions({
  ...SAVED_OFFLINE,
  queryKey: ['me'],
  queryFn: () => call('GET /me'),
});

export async function changeOwnProfile(changes: OwnProfileChanges) {
  queryClient.setQueryData(meQuery.queryKey, await call('PATCH /me', { body: changes }));
}

export const peopleQuery = (filter: PeopleQuery) => ({
  ...pagedQuery(LISTS, 'GET /people', { query: filter }),
  ...(!filter.q && SAVED_OFFLINE),
});

export function applyStatus({ id, status }: Pick<Profile, 'id' | 'status'>) {
  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: LISTS })) {
    patchCached(queryKey as DataTag<CacheKey, Paged<Profile>, Error>, (list) =>
      itemsOf(list).some((one) => one.id === id)
        ? withItems(list, (people) =>
            people.map((one) => (one.id === id ? { ...one, status } : one)),
          )
        : undefined,
    );
  }
}

/** Starts from whichever list has already shown this person. */
export const personQuery = (id: string) =>
  queryOptions({
    ...SAVED_OFFLINE,
    queryKey: ['people', 'one', id],
    queryFn: () => call('GET /people/:id', { params: { id } }),
    initialData: () => findListed<Profile>(LISTS, id),
  });

export const changePerson = (id: string, changes: PersonChanges) =>
  call('PATCH /people/:id', { params: { id }, body: changes });

export const departmentsQuery = queryOptions({
  ...SAVED_OFFLINE,
  queryKey: ['departments'],
  queryFn: () => fetchAll('GET /departments'),
});

export async function createDepartment(details: NewDepartment, idempotencyKey: string) {
  const department = await call('POST /departments', { body: details, idempotencyKey });
  await refresh('departments');
  return department;
}

export const changeDepartment = (id: string, changes: DepartmentChanges) =>
  call('PATCH /departments/:id', { params: { id }, body: changes });

export const deleteDepartment = (id: string) => call('DELETE /departments/:id', { params: { id } });
