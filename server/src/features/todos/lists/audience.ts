import { LRUCache } from 'lru-cache';
import { inBatches } from '../../../platform/database';
import { defineSignal } from '../../../platform/events';
import type { Scope, Work } from '../../../platform/work';
import { memberIdsOf } from './stored';
import { parseList } from './tables';
import type { StoredList } from './tables';

/** By list and `membersVersion`, so that a change reads as little for 1,000 members as for 5. */
const knownMembers = new LRUCache<string, string[]>({
  maxSize: 100_000,
  sizeCalculation: (memberIds) => memberIds.length + 1,
});

/** These lists, each with those of its members whose devices are connected to this process. */
export async function connectedMembers(scope: Scope, listIds: string[]) {
  const found: { list: StoredList; userIds: string[] }[] = [];
  for (const ids of inBatches(listIds)) {
    const rows = await scope.db
      .selectFrom('todoLists')
      .selectAll()
      .where('id', 'in', ids)
      .execute();
    for (const list of rows.map(parseList)) {
      const key = `${list.id} ${list.membersVersion}`;
      const memberIds = knownMembers.get(key) ?? (await memberIdsOf(scope, list.id));
      knownMembers.set(key, memberIds);
      found.push({
        list,
        userIds: memberIds.filter((id) => scope.platform.sockets.isConnected(id)),
      });
    }
  }
  return found;
}

const listChanged = defineSignal<{ listId: string; withTodos: boolean }>('todos.listChanged');

/** Tells a list's members that the list itself has changed, after the commit. */
export const publishList = (work: Work, listId: string) =>
  work.broadcast(listChanged, { listId, withTodos: false });

/** The same for a change that shows on its to-dos too, such as its name or its owner. */
export const publishListReload = (work: Work, listId: string) =>
  work.broadcast(listChanged, { listId, withTodos: true });

export const deliverListChange = listChanged.on(async (scope, { listId, withTodos }) => {
  const { sockets } = scope.platform;
  for (const { userIds } of await connectedMembers(scope, [listId])) {
    if (withTodos) sockets.send(userIds, 'todos.reload', {});
    else sockets.sendStale(userIds, ['todos', 'shared'], scope.author?.id);
  }
});
