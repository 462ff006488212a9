import type { Feature } from '../../platform/feature';
import { followAssigneeZone, passOnAtExit } from './colleagues';
import { deliverChanges } from './live';
import { reminder } from './reminders';
import { routes } from './routes';
import { migrations } from './tables';
import { teamworkRoutes } from './teamworkRoutes';
import { purgeExpired } from './trash';

export const todos: Feature = {
  migrations,
  routes: [...routes, ...teamworkRoutes],
  listeners: [followAssigneeZone, passOnAtExit, purgeExpired],
  receivers: [deliverChanges],
  jobs: [reminder],
};

export { store as addPersonalTodos } from './commit';
export { preparePersonalTodos } from './importing';
export type { ImportedTodo } from './importing';
export { allMyTodos } from './reading';
export type { ExportedTodo } from './reading';
export { ruleDays, withShortMonths } from './ruleDays';
