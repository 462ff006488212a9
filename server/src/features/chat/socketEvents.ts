import { socketEvent } from '../../platform/sockets/socketEvent';
import { findRoom } from './access';
import { publishTyping } from './live';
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
    publishTyping(work, await findRoom(work, roomId), { roomId, userId: work.actor.id });
  }),
];
