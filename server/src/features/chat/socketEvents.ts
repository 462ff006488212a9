import { inRoomSchema, newMessageSchema, readSchema, voteSchema } from '@groupware/core/chat';
import { socketEvent } from '../../platform/sockets/socketEvent';
import { findRoom } from './access';
import { publishActivity } from './live';
import { vote } from './polls';
import { sendMessage } from './posting';
import { markRead } from './reading';

export const socketEvents = [
  socketEvent('message.send', newMessageSchema, sendMessage),
  socketEvent('poll.vote', voteSchema, vote),
  socketEvent('read', readSchema, markRead),
  socketEvent('typing', inRoomSchema, async (work, { roomId }) => {
    const userId = work.actor.id;
    await findRoom(work, roomId);
    publishActivity(work, 'typing', { roomId, userId }, userId);
  }),
];
