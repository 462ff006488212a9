import type { Feature } from '../../platform/feature';
import { deliverLive } from './notify';
import { routes } from './routes';
import { migrations } from './tables';

export const notifications: Feature = { migrations, routes, receivers: [deliverLive] };

export { notify, notifyEach } from './notify';
export type { Notice } from './notify';
