import type { Day } from '@groupware/core/time';
import { addDays, daysBetween } from '@groupware/core/time';
import type { BulkChange, BulkResult } from '@groupware/core/todos';
import { BULK_NEEDS } from '@groupware/core/todos';
import { wallClock } from '../../../platform/clock';
import type { Acting, Work } from '../../../platform/work';
import { requireColleague } from '../../people';
import { loadAssignable } from '../lists/moving';
import { inView, isSeenByMember, permissionsOf } from '../policy';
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
import { undoTokenFor } from './undo';

/** Changes those that the caller may change. */
export async function changeMany(work: Acting<Work>, { ids, ...request }: BulkChange) {
  // The person before the to-dos, which is the order in which an exit locks them.
  if (request.assigneeId) await requireColleague(work, request.assigneeId, 'assigneeId');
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

const moveOf = (todo: StoredTodo, { moves }: Request) => moves?.find(({ id }) => id === todo.id);

async function applyToMany(work: Acting<Work>, todos: StoredTodo[], request: Request) {
  const fits =
    request.action === 'assign'
      ? await loadAssignable(work, todos, request.assigneeId)
      : () => true;
  function isAllowed(todo: StoredTodo) {
    const can = permissionsOf(todo, work.actor.id);
    return (
      can[BULK_NEEDS[request.action]] &&
      fits(todo) &&
      (!moveOf(todo, request) || can[BULK_NEEDS.move])
    );
  }
  const changes = await plan(work, todos.filter(isAllowed), request);
  const saved = await commit(
    work,
    changes.filter(({ entries }) => entries.length > 0),
  );
  // A repeat's next one, back from the trash, may have been given to someone else.
  const seen = saved
    .map(({ after }) => after)
    .filter((todo) => isSeenByMember(todo, work.actor.id));
  const isUndoable = request.action === 'move' || request.action === 'assign';
  const refused = todos.filter((todo) => !isAllowed(todo));
  return {
    items: await presentTodos(work, seen),
    refused: await presentTodos(work, refused),
    missingIds: [],
    undo: isUndoable ? undoTokenFor(work, saved) : null,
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
      return Promise.all(
        todos.map((todo) => editingOne(work, todo, { due: dueOn(due, todo, work) })),
      );
    case 'assign': {
      const assignee = assigneeId
        ? await requireColleague(work, assigneeId, 'assigneeId')
        : undefined;
      return Promise.all(
        todos.map((todo) => {
          const move = moveOf(todo, request);
          const edits = { assigneeId, due: move ? dueOn(move.due, todo, work) : todo.due };
          return editingOne(work, todo, edits, assignee);
        }),
      );
    }
  }
}

/** The `due` that puts a to-do, at its time, on a day of the caller's calendar. */
function dueOn(day: Day | null, { due, dueAt }: StoredTodo, { actor }: Acting<Work>) {
  const seen = dueAt === null ? due : wallClock(dueAt, actor.timeZone).day;
  return day && seen && due ? addDays(due, daysBetween(seen, day)) : day;
}

/** Edits this turn of a repeat, and leaves its series as it is. */
const editingOne: typeof editing = async (scope, todo, edits, assignee) => {
  const change = await editing(scope, todo, edits, assignee);
  return { ...change, after: { ...change.after, series: change.after.due ? todo.series : null } };
};
