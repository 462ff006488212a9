import type { Feature } from '../../platform/feature';
import { reminder } from './notices';
import { routes } from './routes';
import { migrations } from './tables';
import { releaseLeaver } from './writing';

export const calendar: Feature = {
  migrations,
  routes,
  jobs: [reminder],
  listeners: [releaseLeaver],
};
