import { DAY, toInstant } from '@groupware/core/time';
import type { ListCounts } from '@groupware/core/todos';
import { LIST_LIMITS } from '@groupware/core/todos';
import { inBatches } from '../../../platform/database';
import { updateEach } from '../../../platform/database/updates';
import { refused } from '../../../platform/errors';
import type { Scope, Work } from '../../../platform/work';
import type { Condition } from '../policy';
import type { StoredTodo } from '../storage/record';
import type { KeptCounts, StoredList } from './tables';

const COUNTED: Record<keyof KeptCounts, (todo: StoredTodo) => boolean> = {
  open: ({ status }) => status === 'open',
  done: ({ status }) => status === 'done',
  blocked: ({ status, blockedBy }) => status === 'open' && blockedBy !== null,
  unassigned: ({ status, assigneeId }) => status === 'open' && assigneeId === null,
};
const NAMES = Object.keys(COUNTED) as (keyof KeptCounts)[];

const keptCountsOf = ({ open, done, blocked, unassigned }: KeptCounts): KeptCounts => ({
  open,
  done,
  blocked,
  unassigned,
});

export const listIsFull = () =>
  refused(
    'list_full',
    `A list holds at most ${LIST_LIMITS.openTodos.toLocaleString('en')} open to-dos.`,
  );

/** Keeps the counts of locked lists, and refuses whatever would overfill one. */
export async function recountLists(
  work: Work,
  lists: StoredList[],
  were: StoredTodo[],
  are: StoredTodo[],
) {
  const counts = new Map(lists.map((list) => [list.id, keptCountsOf(list)]));
  function count(todo: StoredTodo, step: number) {
    const ofList = todo.listId && todo.deletedAt === null && counts.get(todo.listId);
    if (ofList) for (const name of NAMES) if (COUNTED[name](todo)) ofList[name] += step;
  }
  for (const todo of were) count(todo, -1);
  for (const todo of are) count(todo, 1);

  const rows = lists.flatMap((list) => {
    const now = counts.get(list.id);
    return now && NAMES.some((name) => now[name] !== list[name]) ? [{ id: list.id, ...now }] : [];
  });
  if (rows.some(({ open }) => open > LIST_LIMITS.openTodos)) throw listIsFull();
  await updateEach(work.db, 'todoLists', rows);
}

/** Gives a look-up of these lists' counts. It reads only the overdue to-dos, from an index. */
export async function loadCounts({ db, now }: Scope, lists: StoredList[]) {
  const overdue = new Map<string | null, number>();
  for (const batch of inBatches(lists.map(({ id }) => id))) {
    const rows = await db
      .selectFrom('todos')
      .select(({ fn }) => ['listId', fn.countAll<number>().as('count')])
      .where('listId', 'in', batch)
      .where(isOverdue(now))
      .groupBy('listId')
      .execute();
    for (const { listId, count } of rows) overdue.set(listId, count);
  }
  return (list: StoredList): ListCounts => ({
    ...keptCountsOf(list),
    overdue: overdue.get(list.id) ?? 0,
  });
}

/** No zone is two days ahead of UTC, so the bound on the sort key only narrows the index. */
export const isOverdue =
  (now: number): Condition =>
  (todo) =>
    todo('state', '=', 'open')
      .and('sortKey', '<', toInstant(now + 2 * DAY))
      .and('overdueAt', '<=', now);
