import type { Devices } from '@groupware/core/meetings';
import type { Participant } from '../../stores/call';

/** One visit to a meeting. All that the app knows of how a call is carried. */
export interface MeetingClient {
  join(roomId: string): Promise<void>;
  leave(): void;
  setCamera(on: boolean): void;
  setMic(on: boolean): void;
  /** Hears of every change, from the moment that `join` is called. */
  onParticipants(listener: ParticipantsListener): void;
  /** The visit was refused or is over, for a reason that can be shown. */
  onEnded(listener: (reason: string) => void): void;
}

export type ParticipantsListener = (me: Participant, others: Participant[]) => void;

export const DEVICES = ['camera', 'mic'] as const satisfies (keyof Devices)[];
