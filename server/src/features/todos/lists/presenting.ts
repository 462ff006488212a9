import { toInstant, toInstantOrNull } from '@groupware/core/time';
import type { ListCounts, ListQuery, ListSummary, TodoList } from '@groupware/core/todos';
import { mapPage, paginate } from '../../../platform/database/paging';
import type { Acting, Scope } from '../../../platform/work';
import { trashCutoff } from '../editing/trash';
import { listPermissionsOf } from '../policy';
import { loadCounts } from './counts';
import { membersOf, selectMyLists } from './stored';
import { parseList } from './tables';
import type { StoredList } from './tables';

function toSummary(list: StoredList, counts: ListCounts, viewerId: string): ListSummary {
  const { id, name, ownerId, roomId, sections } = list;
  return {
    ...{ id, name, ownerId, roomId, sections, counts },
    archived: list.archivedAt !== null,
    createdAt: toInstant(list.createdAt),
    deletedAt: toInstantOrNull(list.deletedAt),
    can: listPermissionsOf(list, viewerId),
  };
}

/** One list as it now is, with its members. */
export async function presentList(scope: Acting<Scope>, list: StoredList): Promise<TodoList> {
  const countsOf = await loadCounts(scope, [list]);
  const members = (await membersOf(scope, list.id)).map(({ id, name }) => ({ id, name }));
  const summary = toSummary(list, countsOf(list), scope.actor.id);
  return { ...summary, memberIds: members.map(({ id }) => id), members };
}

export async function listLists(scope: Acting<Scope>, query: ListQuery) {
  const { view = 'active', roomId } = query;
  let lists = selectMyLists(scope);
  lists =
    view === 'trash'
      ? lists.where('deletedAt', '>', trashCutoff(scope.now))
      : lists
          .where('deletedAt', 'is', null)
          .where('archivedAt', view === 'archived' ? 'is not' : 'is', null);
  if (roomId) lists = lists.where('roomId', '=', roomId);
  const page = mapPage(await paginate(scope, lists, { by: ['nameKey', 'id'] }, query), parseList);
  const countsOf = await loadCounts(scope, page.items);
  return mapPage(page, (list) => toSummary(list, countsOf(list), scope.actor.id));
}
