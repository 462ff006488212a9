import type { TodoStatus } from '@groupware/core/todos';
import { newId } from '../../../platform/ids';
import type { Acting, Work } from '../../../platform/work';
import { getUsers } from '../../people';
import type { StoredTodo } from '../storage/record';
import { lockTodos } from '../storage/stored';
import { nextOccurrence, workingDaysOf } from '../timing/repeats';
import type { Occurrence } from '../timing/repeats';
import { todoFiles } from './attachments';
import type { Change } from './change';
import { erase } from './commit';

/**
 * Adds finishing or reopening to each change whose to-do is not in that state yet. Gives the
 * changes in their order, followed by the next to-dos of the repeats among them.
 */
export async function withStatus(work: Acting<Work>, changes: Change[], status: TodoStatus) {
  const turning = changes.map(({ after }) => after).filter((todo) => todo.status !== status);
  const opened = status === 'done' ? await openNext(work, turning) : new Map<string, Change>();
  const removedIds = status === 'open' ? await removeUntouchedNext(work, turning) : [];

  const turned = changes.map((change): Change => {
    const { after, entries } = change;
    if (after.status === status) return change;
    const keptNextId = after.nextId && !removedIds.includes(after.nextId) ? after.nextId : null;
    const nextId = opened.get(after.id)?.after.id ?? keptNextId;
    return {
      ...change,
      after: { ...after, status, doneAt: status === 'done' ? work.now : null, nextId },
      entries: [...entries, { kind: status === 'done' ? 'finished' : 'reopened' }],
    };
  });
  return [...turned, ...opened.values()];
}

/** The next to-do of each repeat that has none yet, by the id of the one that it follows. */
async function openNext(work: Acting<Work>, todos: StoredTodo[]) {
  const repeating = todos.filter(({ series, nextId }) => series && !nextId);
  const assignees = await getUsers(
    work,
    repeating.flatMap(({ assigneeId }) => assigneeId ?? []),
  );
  const isWorkingDay = workingDaysOf(work);
  const opened = new Map<string, Change>();
  for (const todo of repeating) {
    const { due, dueTime, series } = todo;
    if (!due || !series) continue;
    // A timed to-do's day is in its own zone; an untimed one's is wherever the assignee is.
    const assignee = assignees.find(({ id }) => id === todo.assigneeId);
    const timeZone = dueTime || !assignee ? todo.timeZone : assignee.timeZone;
    const next = await nextOccurrence(
      { due, series },
      { now: work.now, timeZone, dueTime, isWorkingDay },
    );
    if (!next) continue;
    const after = copyFor(next, todo, work.now);
    opened.set(todo.id, { after, entries: [{ kind: 'repeated' }] });
  }
  const withFiles = [...opened].filter(([, { after }]) => after.attachmentIds.length > 0);
  await todoFiles.copy(
    work,
    withFiles.map(([fromId, { after }]) => ({ fromId, toId: after.id })),
  );
  return opened;
}

const copyFor = (occurrence: Occurrence, todo: StoredTodo, now: number): StoredTodo => ({
  ...todo,
  ...occurrence,
  id: newId(),
  steps: todo.steps.map(({ title }) => ({ id: newId(), title, done: false })),
  originalDue: null,
  extension: null,
  blockedBy: null,
  commentCount: 0,
  createdAt: now,
});

/** Every edit, tick and comment raises a to-do's version, so one at 0 holds nobody's work. */
async function removeUntouchedNext(work: Work, todos: StoredTodo[]) {
  const nextIds = todos.flatMap(({ nextId }) => nextId ?? []);
  if (nextIds.length === 0) return [];
  const untouched = await lockTodos(work, (todo) =>
    todo('id', 'in', nextIds).and('version', '=', 0),
  );
  await erase(work, untouched);
  return untouched.map(({ id }) => id);
}
