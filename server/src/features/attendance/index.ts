import type { Feature } from '../../platform/feature';
import { forgetJob } from './forgetting';
import { routes } from './routes';
import { migrations } from './tables';

export const attendance: Feature = { migrations, routes, jobs: [forgetJob] };

export { whoseRecords } from './reading';
export { writeTimesheet } from './timesheet';
export { attendanceTotals } from './totals';
