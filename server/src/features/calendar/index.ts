import type { Feature } from '../../platform/feature';
import { reminder } from './reminders';
import { routes } from './routes';
import { migrations } from './tables';
import { releaseLeaver } from './writing';

export const calendar: Feature = {
  migrations,
  routes,
  jobs: [reminder],
  listeners: [releaseLeaver],
};

export { listEvents } from './reading';
export { searchableEvents } from './search';
