import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { socketClosed, socketEvent } from '../../platform/sockets/socketEvent';
import { roomsLeft } from '../chat';
import { deliverLive } from './live';
import { readMeeting } from './presence';
import { join, relay, updateSeat, vacate, vacateRooms } from './seats';
import { migrations } from './tables';

export const meetings: Feature = {
  migrations,
  routes: [route('GET /rooms/:id/meeting', (scope, { params }) => readMeeting(scope, params.id))],
  socketEvents: [
    socketEvent('meeting.join', join),
    socketEvent('meeting.update', updateSeat),
    socketEvent('meeting.signal', relay),
    socketEvent('meeting.leave', (work, _, { id }) => vacate(work, { connectionId: id })),
  ],
  listeners: [
    socketClosed.on((work, { connectionId }) => vacate(work, { connectionId })),
    roomsLeft.on(vacateRooms),
  ],
  receivers: [deliverLive],
};
