import type { Day } from '@groupware/core/time';
import { addDays, daysBetween } from '@groupware/core/time';
import type { BulkChange, BulkResult } from '@groupware/core/todos';
import { TODO_FIELDS } from '@groupware/core/todos';
import { wallClock } from '../../../platform/clock';
import type { Acting, Work } from '../../../platform/work';
import { requireColleague } from '../../people';
import { loadAssignable } from '../lists/moving';
import { inView, permissionsOf } from '../policy';
import type { Permission } from '../policy';
import type { StoredTodo } from '../storage/record';
import { lockTodos, visibleTodosForUpdate } from '../storage/stored';
import { todayOf } from '../timing/moments';
import { presentTodos } from '../views/presenting';
import { unchanged } from './change';
import type { Change } from './change';
import { commit } from './commit';
import { editing } from './edits';
import { withStatus } from './finishing';
import { deleting, isRestorable, restoring } from './trash';

/** Changes those that the caller may change. */
export async function changeMany(work: Acting<Work>, { ids, ...request }: BulkChange) {
  const visible = await visibleTodosForUpdate(work, ids);
  const todos = visible.filter((todo) =>
    request.action === 'restore' ? isRestorable(todo, work.now) : todo.deletedAt === null,
  );
  const foundIds = new Set(visible.map(({ id }) => id));
  const missingIds = ids.filter((id) => !foundIds.has(id));
  return { ...(await applyToMany(work, todos, request)), missingIds };
}

export async function moveOverdueToToday(work: Acting<Work>) {
  const today = todayOf(work);
  const overdue = await lockTodos(work, (todo) =>
    todo.and([inView(work.actor.id, 'mine')(todo), todo('sortKey', '<', today)]),
  );
  return applyToMany(work, overdue, { action: 'move', due: today });
}

type Request = Omit<BulkChange, 'ids'>;

const NEEDS: Record<Request['action'], Permission> = {
  finish: 'work',
  reopen: 'work',
  move: TODO_FIELDS.due.needs,
  assign: TODO_FIELDS.assigneeId.needs,
  delete: 'edit',
  restore: 'restore',
};

async function applyToMany(work: Acting<Work>, todos: StoredTodo[], request: Request) {
  const fits =
    request.action === 'assign'
      ? await loadAssignable(work, todos, request.assigneeId)
      : () => true;
  const isAllowed = (todo: StoredTodo) =>
    permissionsOf(todo, work.actor.id)[NEEDS[request.action]] && fits(todo);
  const changes = await plan(work, todos.filter(isAllowed), request);
  const saved = await commit(
    work,
    changes.filter(({ entries }) => entries.length > 0),
  );
  const refused = todos.filter((todo) => !isAllowed(todo));
  return {
    items: await presentTodos(
      work,
      saved.map(({ after }) => after),
    ),
    refused: await presentTodos(work, refused),
    missingIds: [],
  } satisfies BulkResult;
}

async function plan(work: Acting<Work>, todos: StoredTodo[], request: Request): Promise<Change[]> {
  const { action, due = null, assigneeId = null } = request;
  switch (action) {
    case 'finish':
      return withStatus(work, todos.map(unchanged), 'done');
    case 'reopen':
      return withStatus(work, todos.map(unchanged), 'open');
    case 'delete':
      return todos.map((todo) => deleting(todo, work.now));
    case 'restore':
      return todos.map(restoring);
    case 'move':
      return Promise.all(todos.map((todo) => moving(work, todo, due)));
    case 'assign': {
      const assignee = assigneeId
        ? await requireColleague(work, assigneeId, 'assigneeId')
        : undefined;
      return Promise.all(todos.map((todo) => editing(work, todo, { assigneeId }, assignee)));
    }
  }
}

/** Moves this one to a day as the caller sees it, keeping its time and the series that it is in. */
async function moving(work: Acting<Work>, todo: StoredTodo, day: Day | null): Promise<Change> {
  const seen = todo.dueAt === null ? todo.due : wallClock(todo.dueAt, work.actor.timeZone).day;
  const due = day && seen && todo.due ? addDays(todo.due, daysBetween(seen, day)) : day;
  const change = await editing(work, todo, { due });
  return { ...change, after: { ...change.after, series: due ? todo.series : null } };
}
