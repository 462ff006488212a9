import { pageQuerySchema } from '@groupware/core/api';
import type { User } from '@groupware/core/people';
import {
  newDepartmentSchema,
  ownProfileSchema,
  peopleQuerySchema,
  STAFF_ROLES,
} from '@groupware/core/people';
import { route, writeRoute } from '../../platform/http/route';
import { createDepartment, listDepartments } from './departments';
import { findPerson, listPeople } from './directory';
import { changeUser } from './users';

export const routes = [
  route('GET /me', { summary: 'The signed-in user' }, ({ actor }): User => {
    const { sessionId: _, authenticatedAt: __, ...user } = actor;
    return user;
  }),

  writeRoute(
    'PATCH /me',
    { summary: 'Change my profile', body: ownProfileSchema },
    (work, { body }) => changeUser(work, work.actor.id, body),
  ),

  route(
    'GET /people',
    { summary: 'Search colleagues', query: peopleQuerySchema },
    (scope, { query }) => listPeople(scope, query),
  ),

  route('GET /people/:id', { summary: 'A colleague’s profile' }, (scope, { params }) =>
    findPerson(scope, params.id),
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
];
