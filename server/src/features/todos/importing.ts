import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Day } from '@groupware/core/time';
import type { NewTodo, Repeat, TodoStatus } from '@groupware/core/todos';
import { inBatches } from '../../platform/database';
import type { Acting, Scope } from '../../platform/work';
import { makeReady } from './commit';
import type { Change, ReadyChange } from './commit';
import { applyEdits, blankTodo, seriesStart, tidyEdits } from './edits';
import type { Occurrence } from './repeats';

/** Its fields must already pass `newTodoSchema`. */
export interface ImportedTodo extends Omit<NewTodo, 'assigneeId' | 'attachmentIds' | 'source'> {
  status?: TodoStatus;
  /** Epoch milliseconds; now, if a done one does not say. */
  doneAt?: number | null;
  comments?: string[];
  /** The day that its repeat counts from, if that is not its due day. */
  anchor?: Day;
}

/**
 * Does the work of an import that needs no transaction. `todos`, in the order given, is for
 * `addPersonalTodos`. `endedRepeats` indexes those that go without their repeat, since they have no
 * day and it has none from today on.
 */
export async function preparePersonalTodos(scope: Acting<Scope>, imported: ImportedTodo[]) {
  const todos: ReadyChange[] = [];
  const endedRepeats: number[] = [];
  const starts = new Map<string, Occurrence | undefined>();

  async function startOf(repeat: Repeat) {
    const key = JSON.stringify(repeat);
    if (!starts.has(key)) {
      starts.set(key, await seriesStart(scope, repeat, scope.actor.timeZone));
      await nextTurn();
    }
    return starts.get(key);
  }

  for (const batch of inBatches(imported)) {
    for (const { status = 'open', doneAt, comments = [], anchor, ...details } of batch) {
      const { due, ...edits } = tidyEdits(details, []);
      const start = edits.repeat && !due ? await startOf(edits.repeat) : null;
      if (start === undefined) endedRepeats.push(todos.length);
      const dating = start === undefined ? { repeat: null, dueTime: null } : due && { due };
      const todo = await applyEdits(
        scope,
        { ...blankTodo(scope), ...start },
        { ...edits, ...dating },
      );
      if (todo.series && anchor) todo.series = { ...todo.series, anchor };
      const closed = { status, doneAt: status === 'done' ? (doneAt ?? scope.now) : null };
      const change: Change = {
        after: { ...todo, ...closed, commentCount: comments.length },
        entries: comments.map((text) => ({ kind: 'comment', text, mentions: [] })),
      };
      todos.push(makeReady(scope, change, scope.actor.timeZone));
    }
    // Other people's requests get their turns during a long import.
    await nextTurn();
  }
  return { todos, endedRepeats };
}
