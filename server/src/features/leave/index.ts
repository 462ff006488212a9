import type { Feature } from '../../platform/feature';
import { recountListeners } from './recounting';
import { rerouteListeners } from './rerouting';
import { routes } from './routes';
import { migrations } from './tables';

export const leave: Feature = {
  migrations,
  routes,
  listeners: [...rerouteListeners, ...recountListeners],
};

export { approvedAbsences, unpaidDaysIn } from './absences';
export { changeBalance } from './balances';
export { countLeaveToDecide } from './rerouting';
export { loadBalances } from './standing';
