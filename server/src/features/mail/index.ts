import type { Feature } from '../../platform/feature';
import { deliverOutside } from './outside';
import { rememberAddress } from './recipients';
import { routes } from './routes';
import { migrations } from './tables';

export const mail: Feature = {
  migrations,
  routes,
  jobs: [deliverOutside],
  listeners: [rememberAddress],
};

export { canSeeMail } from './reading';
export { searchableMail } from './search';
