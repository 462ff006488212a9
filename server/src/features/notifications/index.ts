import type { Feature } from '../../platform/feature';
import { deliverLive } from './live';
import { deleteOld } from './reading';
import { routes } from './routes';
import { migrations } from './tables';

export const notifications: Feature = {
  migrations,
  routes,
  listeners: [deleteOld],
  receivers: [deliverLive],
};

export { rewordNotifications } from './live';
export { defineNotifications } from './notify';
export { onRecord } from './onRecord';
export type { OnRecord } from './onRecord';
export { markSubjectRead } from './reading';
export { byId, gone, refIdsOf } from './subjects';
export type { Told } from './subjects';
