import type { InferType } from 'yup';
import type { PersonRef } from '../people';
import { SECOND } from '../time';
import { choice, flag, id, shape, text, wholeNumber } from '../validation';

/** Everyone sends video to everyone, so a phone's uplink sets this limit. */
export const MAX_PARTICIPANTS = 6;

/** A client repeats `meeting.update` this often, and loses its seat after missing three. */
export const SEAT_RENEWAL_MS = 30 * SECOND;

export interface Devices {
  camera: boolean;
  mic: boolean;
}

/** One person's place in a meeting. Joining again gives a new id, and a later id sorts higher. */
export interface Seat extends Devices {
  id: string;
  userId: string;
  name: string;
}

export interface RoomMeeting {
  participants: PersonRef[];
  /** A meeting whose line has this `seq`, or an earlier one, is over. */
  endedUpToSeq: number;
}

export interface IceServer {
  urls: string | string[];
  username?: string;
  credential?: string;
}

const deviceFields = { camera: flag().required(), mic: flag().required() };

/** `resume` marks a return after a lost connection, which announces no new meeting. */
export const joinMeetingSchema = shape({
  ...deviceFields,
  clientId: id().required(),
  roomId: id().required(),
  resume: flag(),
});
export type JoinMeeting = InferType<typeof joinMeetingSchema>;

export const seatUpdateSchema = shape(deviceFields);

/** A step of WebRTC's handshake, for the seat `to`. The server passes it on unread. */
export const peerSignalSchema = shape({
  to: id().required(),
  description: shape({
    type: choice(['offer', 'answer']).required(),
    sdp: text(50_000).required(),
  })
    .optional()
    .default(undefined),
  candidate: shape({
    candidate: text(1000).defined(),
    sdpMid: text(100).nullable(),
    sdpMLineIndex: wholeNumber(0, 100).nullable(),
  })
    .optional()
    .default(undefined),
});
export type PeerSignal = InferType<typeof peerSignalSchema>;

declare module '../api' {
  interface ServerEvents {
    /** The answer to the `meeting.join` with this `clientId`. */
    'meeting.joined': { clientId: string; seatId: string; iceServers: IceServer[] };
    /** Goes to those who have a seat, and to anyone who has just lost theirs. */
    'meeting.seats': { roomId: string; seats: Seat[] };
    'meeting.signal': PeerSignal & { from: string };
  }
}
