import type { Feature } from '../../platform/feature';
import { announceNewCountry } from './holidays';
import { routes } from './routes';
import { migrations } from './tables';

export const workdays: Feature = { migrations, routes, listeners: [announceNewCountry] };

export { workingCalendar } from './calendar';
export type { WorkingCalendar } from './calendar';
