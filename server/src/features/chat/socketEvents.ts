import { socketEvent } from '../../platform/sockets/socketEvent';
import { findRoom } from './access';
import { publishActivity } from './live';
import { vote } from './polls';
import { sendMessage } from './posting';
import { markRead } from './reading';
import { withdrawMessage } from './withdrawing';

export const socketEvents = [
  socketEvent('message.send', sendMessage),
  socketEvent('message.withdraw', withdrawMessage),
  socketEvent('poll.vote', vote),
  socketEvent('read', markRead),
  socketEvent('typing', async (work, { roomId }) => {
    const userId = work.actor.id;
    await findRoom(work, roomId);
    publishActivity(work, 'typing', { roomId, userId }, userId);
  }),
];
