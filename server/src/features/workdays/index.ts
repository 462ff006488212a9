import type { Feature } from '../../platform/feature';
import { followPlace } from './changes';
import { routes } from './routes';
import { migrations } from './tables';

export const workdays: Feature = { migrations, routes, listeners: [followPlace] };

export { workingCalendar } from './calendar';
export type { WorkingCalendar } from './calendar';
export { holidaysChanged, workTimeChanged } from './changes';
export type { HolidayMoves } from './changes';
