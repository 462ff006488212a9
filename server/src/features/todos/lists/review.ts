import { addDays, DAY, toInstant } from '@groupware/core/time';
import type { DueWhileAway, ListReview, ReviewPart, Workload } from '@groupware/core/todos';
import { REVIEW } from '@groupware/core/todos';
import type { Acting, Scope } from '../../../platform/work';
import { approvedAbsences } from '../../leave';
import type { Condition } from '../policy';
import { fromRow } from '../storage/rows';
import { findTodos, selectTodos } from '../storage/stored';
import { todayOf } from '../timing/moments';
import { presentTodos } from '../views/presenting';
import { selectLoads } from '../views/summaries';
import { isOverdue, loadCounts } from './counts';
import { membersOf } from './stored';
import type { StoredList } from './tables';

/** What a team looks at together once a week. */
export async function reviewOf(scope: Acting<Scope>, list: StoredList): Promise<ListReview> {
  const since = toInstant(scope.now - REVIEW.daysBack * DAY);
  const part = (condition: Condition, direction?: 'desc') =>
    partOf(scope, list, condition, direction);
  return {
    counts: (await loadCounts(scope, [list]))(list),
    done: await part((todo) => todo('state', '=', 'done').and('sortKey', '>=', since), 'desc'),
    late: await part(isOverdue(scope.now)),
    blocked: await part((todo) => todo('state', '=', 'open').and('blockedBy', 'is not', null)),
    away: await dueWhileAway(scope, list),
    loads: await loadsOf(scope, list),
  };
}

async function partOf(
  scope: Acting<Scope>,
  list: StoredList,
  condition: Condition,
  direction: 'asc' | 'desc' = 'asc',
): Promise<ReviewPart> {
  const todos = selectTodos(scope.db).where('listId', '=', list.id).where(condition);
  const { count } = await todos
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  const rows = await todos
    .orderBy('sortKey', direction)
    .orderBy('id', direction)
    .limit(REVIEW.shown)
    .execute();
  return { count, items: await presentTodos(scope, rows.map(fromRow)) };
}

/** An open to-do's sort key starts with its day where the assignee is, which is how leave counts. */
async function dueWhileAway(
  scope: Acting<Scope>,
  list: StoredList,
): Promise<ReviewPart<DueWhileAway>> {
  const today = todayOf(scope);
  const lastDay = addDays(today, REVIEW.daysAhead);
  const soon = await scope.db
    .selectFrom('todos')
    .select(['id', 'assigneeId', 'sortKey'])
    .where((todo) => todo.and({ listId: list.id, state: 'open' }))
    .where('sortKey', '>=', today)
    .where('sortKey', '<', addDays(lastDay, 1))
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
  const assigneeIds = [...new Set(soon.flatMap(({ assigneeId }) => assigneeId ?? []))];
  const leave =
    assigneeIds.length > 0 ? await approvedAbsences(scope, assigneeIds, today, lastDay) : [];
  const clashes = soon.flatMap(({ id, assigneeId, sortKey }) => {
    const day = sortKey.slice(0, today.length);
    const absence = leave.find(
      ({ userId, start, end }) => userId === assigneeId && start <= day && day <= end,
    );
    return absence ? [{ id, start: absence.start, end: absence.end }] : [];
  });

  const shown = clashes.slice(0, REVIEW.shown);
  const todos = await presentTodos(
    scope,
    await findTodos(
      scope,
      shown.map(({ id }) => id),
    ),
  );
  const items = shown.flatMap(({ id, ...days }) =>
    todos.filter((todo) => todo.id === id).map((todo) => ({ todo, ...days })),
  );
  return { count: clashes.length, items };
}

async function loadsOf(scope: Scope, list: StoredList): Promise<Workload[]> {
  const rows = await selectLoads(scope)
    .select('personKey')
    .where((todo) => todo.and({ listId: list.id, state: 'open' }))
    .groupBy('personKey')
    .execute();
  const loads = new Map(rows.map(({ personKey, ...load }) => [personKey, load]));
  return (await membersOf(scope, list.id))
    .map(({ id, name }) => ({ id, name, open: 0, overdue: 0, blocked: 0, ...loads.get(id) }))
    .sort((a, b) => b.open - a.open);
}
