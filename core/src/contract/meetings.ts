import type { RoomMeeting } from '../meetings';
import { replyOf } from './route';
import type { RouteSpecs } from './route';

export const meetingRoutes = {
  'GET /rooms/:id/meeting': {
    summary: 'Who is in a room’s meeting, and which of its meetings have ended',
    reply: replyOf<RoomMeeting>(),
  },
} satisfies RouteSpecs;
