import { pageQuerySchema } from '../api';
import type { Page } from '../api';
import {
  departmentChangesSchema,
  newDepartmentSchema,
  ownProfileSchema,
  peopleQuerySchema,
  personChangesSchema,
  STAFF_ROLES,
} from '../people';
import type { Department, DepartmentListing, OwnProfile, Profile } from '../people';
import { replyOf } from './route';
import type { RouteSpecs } from './route';

export const peopleRoutes = {
  'GET /me': { summary: 'The signed-in user', reply: replyOf<OwnProfile>() },
  'PATCH /me': {
    summary: 'Change my profile',
    body: ownProfileSchema,
    reply: replyOf<OwnProfile>(),
  },
  'GET /people': {
    summary: 'Search colleagues',
    query: peopleQuerySchema,
    reply: replyOf<Page<Profile>>(),
  },
  'GET /people/:id': { summary: 'A colleague’s profile', reply: replyOf<Profile>() },
  'PATCH /people/:id': {
    summary: 'Change a colleague’s profile, manager or role',
    roles: STAFF_ROLES,
    body: personChangesSchema,
    reply: replyOf<Profile>(),
  },
  'GET /departments': {
    summary: 'List departments',
    query: pageQuerySchema,
    reply: replyOf<Page<DepartmentListing>>(),
  },
  'POST /departments': {
    summary: 'Add a department',
    roles: STAFF_ROLES,
    body: newDepartmentSchema,
    creates: true,
    reply: replyOf<Department>(),
  },
  'PATCH /departments/:id': {
    summary: 'Rename or move a department',
    roles: STAFF_ROLES,
    body: departmentChangesSchema,
    reply: replyOf<Department>(),
  },
  'DELETE /departments/:id': {
    summary: 'Delete an empty department',
    roles: STAFF_ROLES,
    reply: replyOf<Department>(),
  },
} satisfies RouteSpecs;
