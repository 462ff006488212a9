import type { InferType } from 'yup';
import { inRoomSchema, newMessageSchema, readSchema, voteSchema, withdrawalSchema } from '../chat';
import { joinMeetingSchema, peerSignalSchema, seatUpdateSchema } from '../meetings';
import { listOf, shape, text } from '../validation';

const nothing = shape({});
const subjects = listOf(text(100).required(), 200).required();

/** What clients send over the socket. `ServerEvents` has the other direction. */
export const CLIENT_EVENTS = {
  /** Answered with `pong`. A browser cannot see the protocol's own pings. */
  ping: nothing,
  /** What its open screens are about. From then on it gets a crowd's activity only for `shown`. */
  looking: shape({ shown: subjects, hidden: subjects }),
  'message.send': newMessageSchema,
  /** Takes back a `message.send`, whether or not it arrived. Answered with `message.withdrawn`. */
  'message.withdraw': withdrawalSchema,
  'poll.vote': voteSchema,
  read: readSchema,
  typing: inRoomSchema,
  'meeting.join': joinMeetingSchema,
  'meeting.update': seatUpdateSchema,
  'meeting.signal': peerSignalSchema,
  'meeting.leave': nothing,
};

export type ClientEvents = {
  [Name in keyof typeof CLIENT_EVENTS]: InferType<(typeof CLIENT_EVENTS)[Name]>;
};
