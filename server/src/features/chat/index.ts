import type { Feature } from '../../platform/feature';
import { receivers } from './live';
import { followStaffChanges } from './membership';
import { routes } from './routes';
import { socketEvents } from './socketEvents';
import { migrations } from './tables';

export const chat: Feature = {
  migrations,
  routes,
  socketEvents,
  listeners: followStaffChanges,
  receivers,
};

export { findRoom, roomForUpdate, roomIdOfMessage } from './access';
export { roomJoined, roomsLeft } from './membership';
export { lastLineSeq, postLine, postText } from './posting';
export { searchableMessages } from './search';
