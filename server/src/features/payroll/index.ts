import type { Feature } from '../../platform/feature';
import { hoursRoutes } from './hoursRoutes';
import { followWorkTime } from './months';
import { keepCurrencyDecimals } from './profiles';
import { routes } from './routes';
import { migrations } from './tables';

export const payroll: Feature = {
  migrations,
  routes: [...routes, ...hoursRoutes],
  listeners: [keepCurrencyDecimals, followWorkTime],
};

export { changePayProfile, loadPayItems } from './profiles';
