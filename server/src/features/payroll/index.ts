import type { Feature } from '../../platform/feature';
import { keepCurrencyDecimals } from './profiles';
import { routes } from './routes';
import { migrations } from './tables';

export const payroll: Feature = { migrations, routes, listeners: [keepCurrencyDecimals] };

export { changePayProfile, profilesOf } from './profiles';
