import { route, writeRoute } from '../../../platform/http/route';
import { presentTodo } from '../views/presenting';
import { copyList } from './copying';
import { setFollowing } from './following';
import { addMembers } from './joining';
import { removeMember } from './leaving';
import { changeList, createList, deleteList, restoreList } from './lifecycle';
import { sightChangeOf } from './moving';
import { placeTodo } from './placing';
import { listLists, presentList } from './presenting';
import { reviewOf } from './review';
import { postReview } from './reviewMessage';
import { addSection, changeSection, removeSection } from './sections';
import { findList } from './stored';
import { takeTodo } from './taking';

export const listRoutes = [
  route('GET /todo-lists', (scope, { query }) => listLists(scope, query)),

  writeRoute('POST /todo-lists', async (work, { body }) =>
    presentList(work, await createList(work, body)),
  ),

  route('GET /todo-lists/:id', async (scope, { params }) =>
    presentList(scope, await findList(scope, params.id)),
  ),

  writeRoute('PATCH /todo-lists/:id', async (work, { params, body }) =>
    presentList(work, await changeList(work, params.id, body)),
  ),

  writeRoute('DELETE /todo-lists/:id', async (work, { params }) =>
    presentList(work, await deleteList(work, params.id)),
  ),

  writeRoute('POST /todo-lists/:id/restore', async (work, { params }) =>
    presentList(work, await restoreList(work, params.id)),
  ),

  writeRoute('POST /todo-lists/:id/copy', async (work, { params, body }) =>
    presentList(work, await copyList(work, params.id, body)),
  ),

  writeRoute('POST /todo-lists/:id/members', async (work, { params, body }) =>
    presentList(work, await addMembers(work, params.id, body.memberIds)),
  ),

  writeRoute('DELETE /todo-lists/:id/members/:userId', (work, { params }) =>
    removeMember(work, params.id, params.userId),
  ),

  writeRoute('POST /todo-lists/:id/sections', (work, { params, body }) =>
    addSection(work, params.id, body.name),
  ),

  writeRoute('PATCH /todo-lists/:id/sections/:sectionId', (work, { params, body }) =>
    changeSection(work, params.id, params.sectionId, body),
  ),

  writeRoute('DELETE /todo-lists/:id/sections/:sectionId', (work, { params }) =>
    removeSection(work, params.id, params.sectionId),
  ),

  route('GET /todo-lists/:id/review', async (scope, { params }) =>
    reviewOf(scope, await findList(scope, params.id)),
  ),

  writeRoute('POST /todo-lists/:id/review', (work, { params }) => postReview(work, params.id)),

  writeRoute('POST /todos/:id/take', async (work, { params }) =>
    presentTodo(work, await takeTodo(work, params.id)),
  ),

  writeRoute('POST /todos/:id/place', async (work, { params, body }) =>
    presentTodo(work, await placeTodo(work, params.id, body)),
  ),

  writeRoute('POST /todos/:id/follow', async (work, { params }) =>
    presentTodo(work, await setFollowing(work, params.id, true)),
  ),

  writeRoute('DELETE /todos/:id/follow', async (work, { params }) =>
    presentTodo(work, await setFollowing(work, params.id, false)),
  ),

  route('GET /todos/:id/sight', (scope, { params, query }) =>
    sightChangeOf(scope, params.id, query.listId ?? null),
  ),
];
