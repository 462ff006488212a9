import type { Feature } from '../../platform/feature';
import { listeners } from './rerouting';
import { routes } from './routes';
import { migrations } from './tables';

export const leave: Feature = { migrations, routes, listeners };

export { approvedAbsences, unpaidDaysIn } from './absences';
export { changeBalance } from './balances';
export { loadBalances } from './standing';
