import type {
  Department,
  DepartmentChanges,
  DepartmentListing,
  NewDepartment,
  OwnProfileChanges,
  PeopleQuery,
  PersonChanges,
  Profile,
  User,
} from '@groupware/core/people';
import { queryOptions } from '@tanstack/react-query';
import { http } from './client';
import { fetchAll, findListed, pagedQuery } from './paged';
import { queryClient, refresh } from './queryClient';

const LISTS = ['people', 'list'];

export const meQuery = queryOptions({ queryKey: ['me'], queryFn: () => http.get<User>('/me') });

export async function changeOwnProfile(changes: OwnProfileChanges) {
  queryClient.setQueryData(meQuery.queryKey, await http.patch<User>('/me', changes));
}

export const peopleQuery = (filter: PeopleQuery) => pagedQuery<Profile>(LISTS, '/people', filter);

/** Starts from whichever list has already shown this person. */
export const personQuery = (id: string) =>
  queryOptions({
    queryKey: ['people', 'one', id],
    queryFn: () => http.get<Profile>(`/people/${id}`),
    initialData: () => findListed<Profile>(LISTS, id),
  });

export const changePerson = (id: string, changes: PersonChanges) =>
  http.patch<Profile>(`/people/${id}`, changes);

export const departmentsQuery = queryOptions({
  queryKey: ['departments'],
  queryFn: () => fetchAll<DepartmentListing>('/departments'),
});

export async function createDepartment(details: NewDepartment, key: string) {
  const department = await http.post<Department>('/departments', details, key);
  await refresh('departments');
  return department;
}

export const changeDepartment = (id: string, changes: DepartmentChanges) =>
  http.patch<Department>(`/departments/${id}`, changes);

export const deleteDepartment = (id: string) => http.delete(`/departments/${id}`);
