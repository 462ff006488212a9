import { pageQuerySchema } from '@groupware/core/api';
import {
  leaveRoomSchema,
  messageEditSchema,
  messageQuerySchema,
  newMembersSchema,
  newRoomSchema,
  reactionSchema,
  roomChangesSchema,
} from '@groupware/core/chat';
import { route, writeRoute } from '../../platform/http/route';
import { addMembers, leaveRoom } from './membership';
import { deleteMessage, editMessage, react } from './messageChanges';
import { listMessages, listShared } from './messageViews';
import { listNotices, setNotice } from './notices';
import { closePoll } from './polls';
import { changeRoom, createRoom } from './rooms';
import { listRooms, showRoom, summarizeRoom } from './roomViews';

export const routes = [
  route(
    'GET /rooms',
    { summary: 'My rooms, the most recently active first', query: pageQuerySchema },
    (scope, { query }) => listRooms(scope, query),
  ),

  writeRoute(
    'POST /rooms',
    { summary: 'Start a group, or open a direct room', body: newRoomSchema, creates: true },
    async (work, { body }) => showRoom(work, await createRoom(work, body)),
  ),

  route('GET /rooms/:id', { summary: 'One room, with its members' }, (scope, { params }) =>
    showRoom(scope, params.id),
  ),

  writeRoute(
    'PATCH /rooms/:id',
    { summary: 'Rename a room that I own, or hand it over', body: roomChangesSchema },
    async (work, { params, body }) => {
      await changeRoom(work, params.id, body);
      return showRoom(work, params.id);
    },
  ),

  writeRoute(
    'POST /rooms/:id/members',
    { summary: 'Add members to a group', body: newMembersSchema },
    async (work, { params, body }) => {
      await addMembers(work, params.id, body.memberIds);
      return showRoom(work, params.id);
    },
  ),

  writeRoute(
    'POST /rooms/:id/leave',
    { summary: 'Leave a group, or hide a direct room', body: leaveRoomSchema },
    (work, { params, body }) => leaveRoom(work, params.id, body.quiet),
  ),

  route(
    'GET /rooms/:id/messages',
    { summary: 'A room’s messages, newest first', query: messageQuerySchema },
    (scope, { params, query }) => listMessages(scope, params.id, query),
  ),

  route(
    'GET /rooms/:id/shared',
    { summary: 'The messages that hold links or files, newest first', query: pageQuerySchema },
    (scope, { params, query }) => listShared(scope, params.id, query),
  ),

  route('GET /rooms/:id/notices', { summary: 'A room’s notice list' }, (scope, { params }) =>
    listNotices(scope, params.id),
  ),

  writeRoute(
    'PATCH /messages/:id',
    { summary: 'Edit my message', body: messageEditSchema },
    (work, { params, body }) => editMessage(work, params.id, body.text),
  ),

  writeRoute('DELETE /messages/:id', { summary: 'Delete my message' }, (work, { params }) =>
    deleteMessage(work, params.id),
  ),

  writeRoute(
    'PATCH /messages/:id/reactions',
    { summary: 'Add or take back a reaction', body: reactionSchema },
    (work, { params, body }) => react(work, params.id, body),
  ),

  writeRoute(
    'PUT /messages/:id/notice',
    { summary: 'Put a message on the notice list' },
    async (work, { params }) => summarizeRoom(work, await setNotice(work, params.id, true)),
  ),

  writeRoute(
    'DELETE /messages/:id/notice',
    { summary: 'Take a message off the notice list' },
    async (work, { params }) => summarizeRoom(work, await setNotice(work, params.id, false)),
  ),

  writeRoute('POST /polls/:id/close', { summary: 'Close my poll' }, (work, { params }) =>
    closePoll(work, params.id),
  ),
];
