import type { Devices } from '@groupware/core/meetings';
import { create } from 'zustand';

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

export interface Call {
  roomId: string;
  me: Participant;
  others: Participant[];
}

/** The one call that this device is in. It goes on whichever screen shows. */
export const useCall = create<{ call: Call | null }>(() => ({ call: null }));
