import {
  joinMeetingSchema,
  leaveMeetingSchema,
  peerSignalSchema,
  seatUpdateSchema,
} from '@groupware/core/meetings';
import type { Feature } from '../../platform/feature';
import { socketClosed, socketEvent } from '../../platform/sockets/socketEvent';
import { roomsLeft } from '../chat';
import { deliverLive } from './live';
import { join, relay, updateSeat, vacate, vacateRooms } from './seats';
import { migrations } from './tables';

export const meetings: Feature = {
  migrations,
  socketEvents: [
    socketEvent('meeting.join', joinMeetingSchema, join),
    socketEvent('meeting.update', seatUpdateSchema, updateSeat),
    socketEvent('meeting.signal', peerSignalSchema, relay),
    socketEvent('meeting.leave', leaveMeetingSchema, (work, _, { id }) =>
      vacate(work, { connectionId: id }),
    ),
  ],
  listeners: [
    socketClosed.on((work, { connectionId }) => vacate(work, { connectionId })),
    roomsLeft.on(vacateRooms),
  ],
  receivers: [deliverLive],
};
