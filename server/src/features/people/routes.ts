import { pageQuerySchema } from '@groupware/core/api';
import type { User } from '@groupware/core/people';
import {
  departmentChangesSchema,
  newDepartmentSchema,
  ownProfileSchema,
  peopleQuerySchema,
  personChangesSchema,
  STAFF_ROLES,
} from '@groupware/core/people';
import { route, writeRoute } from '../../platform/http/route';
import {
  changeDepartment,
  createDepartment,
  deleteDepartment,
  listDepartments,
} from './departments';
import { changeOwnProfile, changePerson, findProfile } from './profiles';
import { listPeople } from './search';

export const routes = [
  route('GET /me', { summary: 'The signed-in user' }, ({ actor }): User => {
    const { sessionId: _, authenticatedAt: __, ...user } = actor;
    return user;
  }),

  writeRoute(
    'PATCH /me',
    { summary: 'Change my profile', body: ownProfileSchema },
    (work, { body }) => changeOwnProfile(work, body),
  ),

  route(
    'GET /people',
    { summary: 'Search colleagues', query: peopleQuerySchema },
    (scope, { query }) => listPeople(scope, query),
  ),

  route('GET /people/:id', { summary: 'A colleague’s profile' }, (scope, { params }) =>
    findProfile(scope, params.id),
  ),

  writeRoute(
    'PATCH /people/:id',
    {
      summary: 'Change a colleague’s profile, manager or role',
      roles: STAFF_ROLES,
      body: personChangesSchema,
    },
    (work, { params, body }) => changePerson(work, params.id, body),
  ),

  route(
    'GET /departments',
    { summary: 'List departments', query: pageQuerySchema },
    (scope, { query }) => listDepartments(scope, query),
  ),

  writeRoute(
    'POST /departments',
    { summary: 'Add a department', roles: STAFF_ROLES, body: newDepartmentSchema, creates: true },
    (work, { body }) => createDepartment(work, body),
  ),

  writeRoute(
    'PATCH /departments/:id',
    { summary: 'Rename or move a department', roles: STAFF_ROLES, body: departmentChangesSchema },
    (work, { params, body }) => changeDepartment(work, params.id, body),
  ),

  writeRoute(
    'DELETE /departments/:id',
    { summary: 'Delete an empty department', roles: STAFF_ROLES },
    (work, { params }) => deleteDepartment(work, params.id),
  ),
];
