import type { Feature } from '../../platform/feature';
import { deliverOutside } from './outside';
import { routes } from './routes';
import { migrations } from './tables';

export const mail: Feature = { migrations, routes, jobs: [deliverOutside] };

export { canSeeMail } from './reading';
