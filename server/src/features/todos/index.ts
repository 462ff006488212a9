import type { Feature } from '../../platform/feature';
import { deliverListChange } from './lists/audience';
import { joinWithRoom } from './lists/joining';
import { leaveListsAtExit, leaveWithRoom } from './lists/leaving';
import { purgeExpiredLists } from './lists/lifecycle';
import { listRoutes } from './lists/routes';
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
  routes: [...routes, ...teamworkRoutes, ...listRoutes],
  listeners: [
    followAssigneeZone,
    leaveListsAtExit,
    passOnAtExit,
    joinWithRoom,
    leaveWithRoom,
    purgeExpired,
    purgeExpiredLists,
  ],
  receivers: [deliverChanges, deliverListChange],
  jobs: [reminder, discardStaged],
};

export type { ReadyChange } from './editing/change';
export { addToList, findListToAddTo, sectionKey } from './lists/adding';
export type { ListAddition } from './lists/adding';
export { listIsFull } from './lists/counts';
export { lockLists, membersOf } from './lists/stored';
export type { StoredList } from './lists/tables';
export { countGivenTodos } from './teamwork/colleagues';
export { heldAmong, TodoExport } from './transfer/exporting';
export type { ExportedTodo } from './transfer/exporting';
export { todoMaker } from './transfer/importing';
export type { ImportedTodo } from './transfer/importing';
export { Staging } from './transfer/staging';
export type { StoredTodo } from './storage/record';
export { listTodos } from './views/reading';
export { searchableTodos } from './views/search';
