import type { Feature } from '../../platform/feature';
import { followAssigneeZone, passOnAtExit } from './colleagues';
import { deliverChanges } from './live';
import { reminder } from './reminders';
import { routes } from './routes';
import { discardStaged } from './staging';
import { migrations } from './tables';
import { teamworkRoutes } from './teamworkRoutes';
import { purgeExpired } from './trash';

export const todos: Feature = {
  migrations,
  routes: [...routes, ...teamworkRoutes],
  listeners: [followAssigneeZone, passOnAtExit, purgeExpired],
  receivers: [deliverChanges],
  jobs: [reminder, discardStaged],
};

export type { ReadyChange } from './commit';
export { inExportOrder, mineAmong, myDueSpans } from './exporting';
export type { ExportedTodo } from './exporting';
export { personalTodoMaker } from './importing';
export type { ImportedTodo } from './importing';
export { Staging } from './staging';
export type { StoredTodo } from './stored';
