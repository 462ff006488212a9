import type { Day } from '@groupware/core/time';
import type { Todo } from '@groupware/core/todos';
import { inBatches } from '../../../platform/database';
import type { Acting, Scope } from '../../../platform/work';
import { fromRow } from '../storage/rows';
import { selectTodos } from '../storage/stored';
import { presentTodos } from '../views/presenting';

/** Few, since each may hold 20,000 characters of notes. */
const BATCH_SIZE = 50;

export interface ExportedTodo extends Todo {
  /** The day that its repeat counts from. */
  anchor?: Day;
}

/** What an export holds: every to-do that is the caller's to do, open or done. */
const mine = ({ db, actor }: Acting<Scope>) =>
  selectTodos(db).where('assigneeId', '=', actor.id).where('state', 'in', ['open', 'done']);

/** Looks up by id alone: given the assignee too, SQLite would walk through all of their to-dos. */
async function loadMine({ db, actor }: Acting<Scope>, ids: string[]) {
  if (ids.length === 0) return [];
  const rows = await selectTodos(db).where('id', 'in', ids).execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids
    .flatMap((id) => byId.get(id) ?? [])
    .filter(({ assigneeId, deletedAt }) => assigneeId === actor.id && deletedAt === null);
}

export const mineAmong = async (scope: Acting<Scope>, ids: string[]) =>
  new Set((await loadMine(scope, ids)).map(({ id }) => id));

/**
 * The open ones in list order, then the done ones. The order is settled first, so a to-do that is
 * moved or finished meanwhile is neither missed nor given twice.
 */
export async function* inExportOrder(scope: Acting<Scope>): AsyncGenerator<ExportedTodo[]> {
  const listed = await mine(scope)
    .clearSelect()
    .select('id')
    .orderBy('state', 'desc')
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
  const allIds = listed.map(({ id }) => id);
  for (const ids of inBatches(allIds, BATCH_SIZE)) {
    const stored = (await loadMine(scope, ids)).map(fromRow);
    const todos = await presentTodos(scope, stored);
    yield todos.map((todo, index) =>
      Object.assign(todo, { anchor: stored[index]?.series?.anchor }),
    );
  }
}

/** The first and last moment at which an exported to-do is due, for each time zone. */
export const myDueSpans = (scope: Acting<Scope>) =>
  mine(scope)
    .where('dueAt', 'is not', null)
    .clearSelect()
    .select(({ fn }) => [
      'timeZone',
      fn.min<number>('dueAt').as('from'),
      fn.max<number>('dueAt').as('to'),
    ])
    .groupBy('timeZone')
    .orderBy('timeZone')
    .execute();
