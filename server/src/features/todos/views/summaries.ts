import type { Page, PageQuery } from '@groupware/core/api';
import { addDays } from '@groupware/core/time';
import type { TodoCounts, Workload } from '@groupware/core/todos';
import { mapPage, paginate } from '../../../platform/database/paging';
import type { Acting, Scope } from '../../../platform/work';
import { loadNames } from '../../people';
import { inView } from '../policy';
import { PERSONAL } from '../storage/rows';
import { todayOf } from '../timing/moments';

/** Counted from the index alone: an open to-do's sort key starts with its day. */
export function countDue(scope: Acting<Scope>): Promise<TodoCounts> {
  const today = todayOf(scope);
  return scope.db
    .selectFrom('todos')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('sortKey', '>=', today).as('today'),
      fn.countAll<number>().filterWhere('sortKey', '<', today).as('overdue'),
    ])
    .where(inView(scope.actor.id, 'mine'))
    .where('sortKey', '<', addDays(today, 1))
    .executeTakeFirstOrThrow();
}

/** For open to-dos, to be grouped by person. */
export const selectLoads = ({ db, now }: Scope) =>
  db
    .selectFrom('todos')
    .select(({ fn }) => [
      fn.countAll<number>().as('open'),
      fn.countAll<number>().filterWhere('overdueAt', '<=', now).as('overdue'),
      fn.count<number>('blockedBy').as('blocked'),
    ]);

export async function listWorkloads(
  scope: Acting<Scope>,
  query: PageQuery,
): Promise<Page<Workload>> {
  const counts = selectLoads(scope)
    .select('groupKey')
    .where(inView(scope.actor.id, 'assigned'))
    .$if(!query.cursor, (given) => given.where('groupKey', '>', PERSONAL))
    .groupBy('groupKey');
  const page = await paginate(scope, counts, { by: ['groupKey'] }, query);
  const nameOf = await loadNames(
    scope,
    page.items.map(({ groupKey }) => groupKey),
  );
  return mapPage(page, ({ groupKey, ...count }) => ({ ...nameOf(groupKey), ...count }));
}
