// A move or an assignment takes more than it names: a request for more time, a blocker, the first
// day. Its answer carries all of that in a sealed token, so Undo needs nothing stored.
import { isDeepStrictEqual } from 'node:util';
import { MINUTE } from '@groupware/core/time';
import { TODO_FIELDS, TODO_LIMITS } from '@groupware/core/todos';
import { conflict } from '../../../platform/errors';
import type { Acting, Work } from '../../../platform/work';
import { withPlacement } from '../lists/moving';
import { requireAllowed } from '../policy';
import { fieldsOf } from '../storage/record';
import type { StoredTodo } from '../storage/record';
import { visibleTodosForUpdate } from '../storage/stored';
import type { Change } from './change';
import { commit } from './commit';
import { differingFields, editing } from './edits';

const LIFETIME = 10 * MINUTE;

const TAKEN = [
  'assigneeId',
  'due',
  'dueTime',
  'series',
  'remindBeforeMin',
  'originalDue',
  'extension',
  'blockedBy',
] as const;
type Values = Partial<Pick<StoredTodo, (typeof TAKEN)[number]>>;

interface Step {
  id: string;
  was: Values;
  became: Values;
}

interface Undo {
  undoBy: string;
  expiresAt: number;
  steps: Step[];
}

function stepOf({ after, before = after }: Change): Step {
  const changed = TAKEN.filter((name) => !isDeepStrictEqual(before[name], after[name]));
  const valuesOf = (todo: StoredTodo) =>
    Object.fromEntries(changed.map((name) => [name, todo[name]]));
  return { id: after.id, was: valuesOf(before), became: valuesOf(after) };
}

export function undoTokenFor({ actor, now, platform }: Acting<Work>, changes: Change[]) {
  if (changes.length === 0 || changes.length > TODO_LIMITS.bulk) return null;
  const undo: Undo = { undoBy: actor.id, expiresAt: now + LIFETIME, steps: changes.map(stepOf) };
  return platform.secrets.seal(JSON.stringify(undo));
}

function stepsIn({ actor, now, platform }: Acting<Work>, token: string) {
  try {
    const { undoBy, expiresAt, steps } = JSON.parse(platform.secrets.open(token)) as Undo;
    if (undoBy === actor.id && expiresAt > now) return steps;
  } catch {
    // Refused below, like one that is too old.
  }
  throw conflict('This can no longer be undone.');
}

const holds = (todo: StoredTodo, values: Values) => isDeepStrictEqual({ ...todo, ...values }, todo);

async function undoing(work: Acting<Work>, todo: StoredTodo, was: Values): Promise<Change> {
  const restored = { ...todo, ...was };
  const fields = fieldsOf(restored);
  const edited = differingFields(todo, fields);
  requireAllowed(work.actor, todo, ...edited.map((field) => TODO_FIELDS[field].needs));
  const { assignee } = await withPlacement(work, todo, { assigneeId: fields.assigneeId });
  const { assigneeId, due, dueTime, repeat } = fields;
  const change = await editing(work, todo, { assigneeId, due, dueTime, repeat }, assignee);
  return { ...change, after: { ...change.after, series: todo.series, ...was } };
}

/** Takes back all of a move or an assignment, or none of it if someone has changed it since. */
export async function undo(work: Acting<Work>, token: string) {
  const steps = stepsIn(work, token);
  const todos = await visibleTodosForUpdate(
    work,
    steps.map(({ id }) => id),
  );
  const changes: Change[] = [];
  for (const { id, was, became } of steps) {
    const todo = todos.find((each) => each.id === id && each.deletedAt === null);
    if (todo && holds(todo, was)) continue;
    if (!todo || !holds(todo, became))
      throw conflict('It has changed since, so it stays as it is.');
    changes.push(await undoing(work, todo, was));
  }
  return (await commit(work, changes)).map(({ after }) => after);
}
