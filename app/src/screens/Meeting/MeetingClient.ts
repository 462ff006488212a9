import type { Devices } from '@groupware/core/meetings';

export type LinkState = 'connecting' | 'connected' | 'failed';

export interface Participant extends Devices {
  id: string;
  name: string;
  isMe: boolean;
  state: LinkState;
  stream?: MediaStream;
  /** My own devices that were refused or are not there. */
  lacks?: (keyof Devices)[];
}

/** One visit to a meeting. All that the screen knows of how a call is carried. */
export interface MeetingClient {
  join(roomId: string): Promise<void>;
  leave(): void;
  setCamera(on: boolean): void;
  setMic(on: boolean): void;
  onParticipants(listener: (participants: Participant[]) => void): void;
  /** The visit was refused or is over, for a reason that can be shown. */
  onEnded(listener: (reason: string) => void): void;
}
