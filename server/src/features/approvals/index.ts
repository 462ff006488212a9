import type { Feature } from '../../platform/feature';
import { passOnSteps } from './leavers';
import { routes } from './routes';
import { migrations } from './tables';

export const approvals: Feature = { migrations, routes, listeners: [passOnSteps] };

export { countOpenApprovals } from './leavers';
