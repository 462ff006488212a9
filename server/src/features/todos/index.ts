import type { Feature } from '../../platform/feature';
import { followAssigneeZone, passOnAtExit } from './teamwork/colleagues';
import { deliverChanges } from './views/live';
import { reminder } from './timing/reminders';
import { routes } from './routes';
import { discardStaged } from './transfer/staging';
import { migrations } from './storage/migrations';
import { teamworkRoutes } from './teamworkRoutes';
import { purgeExpired } from './editing/trash';

export const todos: Feature = {
  migrations,
  routes: [...routes, ...teamworkRoutes],
  listeners: [followAssigneeZone, passOnAtExit, purgeExpired],
  receivers: [deliverChanges],
  jobs: [reminder, discardStaged],
};

export type { ReadyChange } from './editing/change';
export { heldAmong, TodoExport } from './transfer/exporting';
export type { ExportedTodo } from './transfer/exporting';
export { personalTodoMaker } from './transfer/importing';
export type { ImportedTodo } from './transfer/importing';
export { Staging } from './transfer/staging';
export type { StoredTodo } from './storage/record';
