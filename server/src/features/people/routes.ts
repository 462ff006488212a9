import { route, writeRoute } from '../../platform/http/route';
import {
  changeDepartment,
  createDepartment,
  deleteDepartment,
  listDepartments,
} from './departments';
import { changeOwnProfile, changePerson, findOwnProfile, findProfile } from './profiles';
import { listPeople } from './search';

export const routes = [
  route('GET /me', (scope) => findOwnProfile(scope)),

  writeRoute('PATCH /me', (work, { body }) => changeOwnProfile(work, body)),

  route('GET /people', (scope, { query }) => listPeople(scope, query)),

  route('GET /people/:id', (scope, { params }) => findProfile(scope, params.id)),

  writeRoute('PATCH /people/:id', (work, { params, body }) => changePerson(work, params.id, body)),

  route('GET /departments', (scope, { query }) => listDepartments(scope, query)),

  writeRoute('POST /departments', (work, { body }) => createDepartment(work, body)),

  writeRoute('PATCH /departments/:id', (work, { params, body }) =>
    changeDepartment(work, params.id, body),
  ),

  writeRoute('DELETE /departments/:id', (work, { params }) => deleteDepartment(work, params.id)),
];
