import type { Feature } from '../../platform/feature';
import { releaseLeaver } from './leavers';
import { reminder } from './reminders';
import { routes } from './routes';
import { migrations } from './tables';

export const calendar: Feature = {
  migrations,
  routes,
  jobs: [reminder],
  listeners: [releaseLeaver],
};

export { listEvents } from './listing';
export { searchableEvents } from './search';
