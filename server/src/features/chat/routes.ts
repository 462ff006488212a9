import { route, writeRoute } from '../../platform/http/route';
import { chooseAlerts } from './alerts';
import { addMembers, leaveRoom, removeMember } from './membership';
import { deleteMessage, editMessage, react } from './messageChanges';
import { listMessages, listShared } from './messageViews';
import { listNotices, setNotice } from './notices';
import { closePoll } from './polls';
import { listRings } from './ringing';
import { changeRoom, createRoom } from './rooms';
import { countUnread, listRooms, showRoom, summarizeRoom } from './roomViews';

export const routes = [
  route('GET /rooms', (scope, { query }) => listRooms(scope, query)),

  writeRoute('POST /rooms', async (work, { body }) => showRoom(work, await createRoom(work, body))),

  route('GET /rooms/unread', (scope) => countUnread(scope)),

  route('GET /rooms/rings', (scope, { query }) => listRings(scope, query.since)),

  route('GET /rooms/:id', (scope, { params }) => showRoom(scope, params.id)),

  writeRoute('PATCH /rooms/:id', async (work, { params, body }) => {
    await changeRoom(work, params.id, body);
    return showRoom(work, params.id);
  }),

  writeRoute('POST /rooms/:id/members', async (work, { params, body }) => {
    await addMembers(work, params.id, body.memberIds);
    return showRoom(work, params.id);
  }),

  writeRoute('DELETE /rooms/:id/members/:userId', async (work, { params }) => {
    await removeMember(work, params.id, params.userId);
    return showRoom(work, params.id);
  }),

  writeRoute('PATCH /rooms/:id/me', async (work, { params, body }) => {
    await chooseAlerts(work, params.id, body.alerts);
    return showRoom(work, params.id);
  }),

  writeRoute('POST /rooms/:id/leave', (work, { params, body }) =>
    leaveRoom(work, params.id, body.quiet),
  ),

  route('GET /rooms/:id/messages', (scope, { params, query }) =>
    listMessages(scope, params.id, query),
  ),

  route('GET /rooms/:id/shared', (scope, { params, query }) => listShared(scope, params.id, query)),

  route('GET /rooms/:id/notices', (scope, { params }) => listNotices(scope, params.id)),

  writeRoute('PATCH /messages/:id', (work, { params, body }) =>
    editMessage(work, params.id, body.text),
  ),

  writeRoute('DELETE /messages/:id', (work, { params }) => deleteMessage(work, params.id)),

  writeRoute('PATCH /messages/:id/reactions', (work, { params, body }) =>
    react(work, params.id, body),
  ),

  writeRoute('PUT /messages/:id/notice', async (work, { params }) =>
    summarizeRoom(work, await setNotice(work, params.id, true)),
  ),

  writeRoute('DELETE /messages/:id/notice', async (work, { params }) =>
    summarizeRoom(work, await setNotice(work, params.id, false)),
  ),

  writeRoute('POST /polls/:id/close', (work, { params }) => closePoll(work, params.id)),
];
