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
export { defineNotifications, notified } from './notify';
export { onRecord } from './onRecord';
export type { OnRecord } from './onRecord';
export { markSubjectRead, presentAgain } from './reading';
export { byId, gone, isMailed, refIdsOf } from './subjects';
export type { Told } from './subjects';
export type { NotificationRow } from './tables';
export { isResting, readingAs, toNotification } from './wording';
