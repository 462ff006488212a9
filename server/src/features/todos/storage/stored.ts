import { sql } from 'kysely';
import type { Db } from '../../../platform/database';
import { noChangeTo } from '../../../platform/database/updates';
import { notFound } from '../../../platform/errors';
import type { Acting, Scope, Work } from '../../../platform/work';
import { requireAllowed, visibleTo } from '../policy';
import type { Condition, Permission } from '../policy';
import type { ListFacts, StoredTodo } from './record';
import { fromRow, TODO_COLUMNS } from './rows';

const ofList = <Value>(column: keyof ListFacts) =>
  sql<Value | null>`(select ${sql.id(column)} from "todoLists" where id = todos."listId")`;

const SELECTION = [
  ...TODO_COLUMNS,
  ofList<string>('name').as('listName'),
  ofList<string>('ownerId').as('listOwnerId'),
  ofList<number>('archivedAt').as('listArchivedAt'),
] as const;

export const selectTodos = (db: Db) => db.selectFrom('todos').select(SELECTION);

/**
 * Locks the to-dos that meet a condition, so that two writes at once both stand. Their lists are
 * locked first, as by every write, so none waits in a circle and a member's removal is seen.
 */
export async function lockTodos({ db }: Work, condition: Condition) {
  await db
    .updateTable('todoLists')
    .set(noChangeTo('membersVersion'))
    .where('id', 'in', db.selectFrom('todos').select('listId').where(condition))
    .execute();
  const rows = await db
    .updateTable('todos')
    .set(noChangeTo('version'))
    .where(condition)
    .returning(SELECTION)
    .execute();
  return rows.map(fromRow);
}

/** Locks those of these to-dos that the caller can see, the trash included. */
export const visibleTodosForUpdate = (work: Acting<Work>, ids: string[]) =>
  lockTodos(work, (todo) => todo.and([todo('id', 'in', ids), visibleTo(work.actor.id)]));

/** Those of these to-dos that the caller can see, the trash included. */
export async function findTodos({ db, actor }: Acting<Scope>, ids: string[]) {
  if (ids.length === 0) return [];
  const rows = await selectTodos(db).where('id', 'in', ids).where(visibleTo(actor.id)).execute();
  return rows.map(fromRow);
}

function existing([todo]: StoredTodo[]): StoredTodo {
  if (todo?.deletedAt !== null) throw notFound('to-do');
  return todo;
}

export const findTodo = async (scope: Acting<Scope>, id: string) =>
  existing(await findTodos(scope, [id]));

/** Locks a to-do for a write that needs this permission. */
export async function todoForUpdate(work: Acting<Work>, id: string, needs: Permission = 'work') {
  const todo = existing(await visibleTodosForUpdate(work, [id]));
  requireAllowed(work.actor, todo, needs);
  return todo;
}
