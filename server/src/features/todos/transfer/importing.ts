import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Day } from '@groupware/core/time';
import type { Repeat } from '@groupware/core/repeats';
import type { NewTodo, TodoStatus } from '@groupware/core/todos';
import type { Acting, Scope } from '../../../platform/work';
import type { Change } from '../editing/change';
import { makeReady } from '../editing/commit';
import { applyEdits, seriesStart, tidyEdits } from '../editing/edits';
import { blankTodo } from '../storage/record';
import type { Occurrence } from '../timing/repeats';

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
 * Gives a function that does, for one to-do, the work of an import that needs no transaction. One
 * that has no day goes without its repeat, if that has none from today on.
 */
export function todoMaker(scope: Acting<Scope>) {
  const starts = new Map<string, Occurrence | undefined>();

  async function startOf(repeat: Repeat) {
    const key = JSON.stringify(repeat);
    if (!starts.has(key)) {
      starts.set(key, await seriesStart(scope, repeat, scope.actor.timeZone));
      // The search is slow enough that other people's requests need a turn.
      await nextTurn();
    }
    return starts.get(key);
  }

  return async ({ status = 'open', doneAt, comments = [], anchor, ...details }: ImportedTodo) => {
    const { due, ...edits } = tidyEdits(details, []);
    const start = edits.repeat && !due ? await startOf(edits.repeat) : null;
    const repeatHasEnded = start === undefined;
    const dating = repeatHasEnded ? { repeat: null, dueTime: null } : due && { due };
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
    return { ready: makeReady(scope, change, scope.actor.timeZone), repeatHasEnded };
  };
}
