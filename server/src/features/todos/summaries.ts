import { addDays } from '@groupware/core/time';
import type { TodoCounts, Workload } from '@groupware/core/todos';
import { tidyLabels } from '@groupware/core/todos';
import { wallClock } from '../../platform/clock';
import type { Acting, Scope } from '../../platform/work';
import { loadNames } from '../people';
import { PERSONAL } from './schedule';

export const todayOf = ({ now, actor }: Acting<Scope>) => wallClock(now, actor.timeZone).day;

/** Counted from the index alone: an open to-do's sort key starts with its day. */
export function countDue(scope: Acting<Scope>): Promise<TodoCounts> {
  const today = todayOf(scope);
  return scope.db
    .selectFrom('todos')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('sortKey', '>=', today).as('today'),
      fn.countAll<number>().filterWhere('sortKey', '<', today).as('overdue'),
    ])
    .where((todo) => todo.and({ assigneeId: scope.actor.id, shelf: 'open' }))
    .where('sortKey', '<', addDays(today, 1))
    .executeTakeFirstOrThrow();
}

export async function listWorkloads(scope: Acting<Scope>): Promise<Workload[]> {
  const counts = await scope.db
    .selectFrom('todos')
    .select(({ fn }) => [
      'groupKey as id',
      fn.countAll<number>().as('open'),
      fn.countAll<number>().filterWhere('overdueAt', '<=', scope.now).as('overdue'),
      fn.count<number>('blockedBy').as('blocked'),
    ])
    .where((todo) => todo.and({ creatorId: scope.actor.id, shelf: 'open' }))
    .where('groupKey', '>', PERSONAL)
    .groupBy('groupKey')
    .orderBy('groupKey')
    .execute();
  const nameOf = await loadNames(
    scope,
    counts.map(({ id }) => id),
  );
  return counts.map((count) => ({ ...nameOf(count.id), ...count }));
}

/** The labels on the to-dos that the caller can see outside the trash. */
export async function listLabels({ db, actor }: Acting<Scope>) {
  const labelled = db
    .selectFrom('todos')
    .select('labels')
    .where('shelf', 'in', ['open', 'done'])
    .where('labelKeys', '!=', '');
  const sets = await labelled
    .where('assigneeId', '=', actor.id)
    .union(labelled.where('creatorId', '=', actor.id).where('groupKey', '>', PERSONAL))
    .execute();
  const labels = sets.flatMap((set) => JSON.parse(set.labels) as string[]);
  return tidyLabels(labels.sort((a, b) => a.localeCompare(b, 'en')));
}
