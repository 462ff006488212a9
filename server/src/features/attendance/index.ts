import type { Feature } from '../../platform/feature';
import { routes } from './routes';
import { migrations } from './tables';

export const attendance: Feature = { migrations, routes };

export { attendanceTotals } from './totals';
