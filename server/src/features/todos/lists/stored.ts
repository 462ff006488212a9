import type { Updateable } from 'kysely';
import { inBatches } from '../../../platform/database';
import { noChangeTo } from '../../../platform/database/updates';
import { notFound } from '../../../platform/errors';
import type { Acting, Scope, Work } from '../../../platform/work';
import { everyUser } from '../../people';
import { listVisibleTo, requireListAllowed } from '../policy';
import type { ListPermission } from '../policy';
import { parseList } from './tables';
import type { ListRow } from './tables';

/** Every write to a list, its members or its to-dos starts here, so they happen one after another. */
export async function lockLists({ db }: Work, ids: Iterable<string | null>) {
  const listIds = [...new Set(ids)].filter((id) => id !== null);
  if (listIds.length === 0) return [];
  const rows = await db
    .updateTable('todoLists')
    .set(noChangeTo('membersVersion'))
    .where('id', 'in', listIds)
    .returningAll()
    .execute();
  return rows.map(parseList);
}

/** The caller's lists, with those that they could restore. */
export const selectMyLists = ({ db, actor }: Acting<Scope>) =>
  db.selectFrom('todoLists').selectAll().where(listVisibleTo(actor.id));

export async function findListEvenDeleted(scope: Acting<Scope>, id: string) {
  const row = await scope.db
    .selectFrom('todoLists')
    .selectAll()
    .where('id', '=', id)
    .where(listVisibleTo(scope.actor.id, id))
    .executeTakeFirstOrThrow(() => notFound('list'));
  return parseList(row);
}

export async function findList(scope: Acting<Scope>, id: string) {
  const list = await findListEvenDeleted(scope, id);
  if (list.deletedAt !== null) throw notFound('list');
  return list;
}

/** Locks a list for a write that needs this permission. */
export async function listForUpdate(
  work: Acting<Work>,
  id: string,
  needs: ListPermission = 'work',
) {
  await lockLists(work, [id]);
  // Only now, so that a removal which held the lock first is seen.
  const list = await findList(work, id);
  requireListAllowed(work.actor, list, needs);
  return list;
}

export const updateList = ({ db }: Work, id: string, values: Updateable<ListRow>) =>
  db.updateTable('todoLists').set(values).where('id', '=', id).execute();

/** The ids and names of the caller's lists that are not deleted, by name. */
export const myLists = (scope: Acting<Scope>) =>
  selectMyLists(scope)
    .clearSelect()
    .select(['id', 'name', 'archivedAt'])
    .where('deletedAt', 'is', null)
    .orderBy('nameKey')
    .execute();

/** Longest-standing first. */
export async function memberIdsOf({ db }: Scope, listId: string) {
  const members = db.selectFrom('todoListMembers').select('userId').where('listId', '=', listId);
  return (await members.orderBy('standing').execute()).map(({ userId }) => userId);
}

/** Longest-standing first. */
export const membersOf = ({ db }: Scope, listId: string) =>
  everyUser(db)
    .innerJoin('todoListMembers', 'userId', 'users.id')
    .where('listId', '=', listId)
    .orderBy('standing')
    .execute();

/** Gives a look-up of those among these lists that each of these people is a member of. */
export async function loadMemberships(
  { db }: Scope,
  lists: Iterable<string | null>,
  people: Iterable<string | null>,
) {
  const listIds = [...new Set(lists)].filter((id) => id !== null);
  const userIds = listIds.length > 0 ? [...new Set(people)].filter((id) => id !== null) : [];
  const byUser = new Map<string, string[]>();
  for (const batch of inBatches(userIds)) {
    const rows = await db
      .selectFrom('todoListMembers')
      .select(['listId', 'userId'])
      .where('listId', 'in', listIds)
      .where('userId', 'in', batch)
      .execute();
    for (const { listId, userId } of rows)
      byUser.set(userId, [...(byUser.get(userId) ?? []), listId]);
  }
  return (userId: string) => byUser.get(userId) ?? [];
}
