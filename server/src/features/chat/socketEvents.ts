import { inRoomSchema, newMessageSchema, readSchema, voteSchema } from '@groupware/core/chat';
import { socketEvent } from '../../platform/sockets/socketEvent';
import { findRoom } from './access';
import { tell } from './live';
import { vote } from './polls';
import { sendMessage } from './posting';
import { markRead } from './readPositions';

export const socketEvents = [
  socketEvent('message.send', newMessageSchema, sendMessage),
  socketEvent('poll.vote', voteSchema, vote),
  socketEvent('read', readSchema, markRead),
  socketEvent('typing', inRoomSchema, async (work, { roomId }) => {
    const userId = work.actor.id;
    const others = (await findRoom(work, roomId)).memberIds.filter((id) => id !== userId);
    tell(work, others, 'typing', { roomId, userId });
  }),
];
