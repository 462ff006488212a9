import {
  joinMeetingSchema,
  leaveMeetingSchema,
  peerSignalSchema,
  seatUpdateSchema,
} from '@groupware/core/meetings';
import type { Feature } from '../../platform/feature';
import { socketClosed, socketEvent } from '../../platform/sockets/socketEvent';
import { roomLeft } from '../chat';
import { join, relay, updateSeat, vacate } from './seats';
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
    roomLeft.on(vacate),
  ],
};
