import type { Feature } from '../../platform/feature';
import { deliverLive } from './live';
import { leaveRoomsOnExit } from './membership';
import { routes } from './routes';
import { socketEvents } from './socketEvents';
import { migrations } from './tables';

export const chat: Feature = {
  migrations,
  routes,
  socketEvents,
  listeners: [leaveRoomsOnExit],
  receivers: [deliverLive],
};

export { holdRoom, roomIdOfMessage } from './access';
export { tell } from './live';
export { roomLeft } from './membership';
export { postLine } from './posting';
