import { pageQuerySchema } from '../api';
import type { Page } from '../api';
import {
  leaveRoomSchema,
  messageEditSchema,
  messageQuerySchema,
  newMembersSchema,
  newRoomSchema,
  ownMembershipSchema,
  reactionSchema,
  ringsQuerySchema,
  roomQuerySchema,
  roomChangesSchema,
} from '../chat';
import type { Message, Poll, Room, RoomDetail, UnreadRooms } from '../chat';
import type { Notification } from '../notifications';
import { DONE, replyOf } from './route';
import type { RouteSpecs } from './route';

export const chatRoutes = {
  'GET /rooms': {
    summary: 'My rooms, the most recently active first',
    query: roomQuerySchema,
    reply: replyOf<Page<Room>>(),
  },
  'POST /rooms': {
    summary: 'Start a group, or open a direct room',
    body: newRoomSchema,
    creates: true,
    reply: replyOf<RoomDetail>(),
  },
  'GET /rooms/unread': {
    summary: 'How much is unread in each of my rooms',
    reply: replyOf<UnreadRooms>(),
  },
  'GET /rooms/rings': {
    summary: 'What would have rung since a moment: each room’s latest unread message',
    query: ringsQuerySchema,
    reply: replyOf<Page<Notification>>(),
  },
  'GET /rooms/:id': { summary: 'One room, with its members', reply: replyOf<RoomDetail>() },
  'PATCH /rooms/:id': {
    summary: 'Rename a room that I own, or hand it over',
    body: roomChangesSchema,
    reply: replyOf<RoomDetail>(),
  },
  'POST /rooms/:id/members': {
    summary: 'Add members to a group',
    body: newMembersSchema,
    reply: replyOf<RoomDetail>(),
  },
  'DELETE /rooms/:id/members/:userId': {
    summary: 'Remove a member from a group that I own',
    reply: replyOf<RoomDetail>(),
  },
  'PATCH /rooms/:id/me': {
    summary: 'Choose which of a room’s messages ring for me',
    body: ownMembershipSchema,
    reply: replyOf<RoomDetail>(),
  },
  'POST /rooms/:id/leave': {
    summary: 'Leave a group, or hide a direct room',
    body: leaveRoomSchema,
    reply: DONE,
  },
  'GET /rooms/:id/messages': {
    summary: 'A room’s messages, newest first',
    query: messageQuerySchema,
    reply: replyOf<Page<Message>>(),
  },
  'GET /rooms/:id/shared': {
    summary: 'The messages that hold links or files, newest first',
    query: pageQuerySchema,
    reply: replyOf<Page<Message>>(),
  },
  'GET /rooms/:id/notices': { summary: 'A room’s notice list', reply: replyOf<Page<Message>>() },
  'PATCH /messages/:id': {
    summary: 'Edit my message',
    body: messageEditSchema,
    reply: replyOf<Message>(),
  },
  'DELETE /messages/:id': { summary: 'Delete my message', reply: replyOf<Message>() },
  'PATCH /messages/:id/reactions': {
    summary: 'Add or take back a reaction',
    body: reactionSchema,
    reply: replyOf<Message>(),
  },
  'PUT /messages/:id/notice': {
    summary: 'Put a message on the notice list',
    reply: replyOf<Room>(),
  },
  'DELETE /messages/:id/notice': {
    summary: 'Take a message off the notice list',
    reply: replyOf<Room>(),
  },
  'POST /polls/:id/close': { summary: 'Close my poll', reply: replyOf<Poll>() },
} satisfies RouteSpecs;
