import type { Skipped } from '@groupware/core/imports';
import { toInstantOrNull } from '@groupware/core/time';
import type { PreviewTodo } from '@groupware/core/todos/transfer';
import { wallClock } from '../../platform/clock';
import type { Acting, Scope, Work } from '../../platform/work';
import { personalTodoMaker } from '../todos';
import type { ReadyChange, StoredTodo } from '../todos';
import { claimRows, findNew } from './ledger';
import type { ReadRow, ValidRow } from './readFile';
import type { ImportedRow } from './tables';

const SAMPLE_SIZE = 30;
const ALREADY_HERE = {
  reason: 'It is already in your to-dos or your trash.',
  alreadyHere: true,
} as const;
const REPEAT_ENDED = {
  field: 'Repeat',
  reason: 'Its repeat has ended, so it is added without one.',
};

interface Addition extends ImportedRow {
  row: number;
  leftOut: Skipped[];
  preview?: PreviewTodo;
}

/** What becomes of each row of a file. It keeps no to-do, so it stays small. */
export class ImportPlan {
  private additions: Addition[] = [];
  private readonly notAdded: Skipped[] = [];
  private readonly makeTodo: ReturnType<typeof personalTodoMaker>;

  constructor(private readonly scope: Acting<Scope>) {
    this.makeTodo = personalTodoMaker(scope);
  }

  /** Takes the file's next rows, and gives what is to be stored for them. */
  async take(rows: ReadRow[]): Promise<ReadyChange[]> {
    const valid = rows.filter((row) => 'todo' in row);
    const fresh = new Set(await findNew(this.scope, valid));
    const toStore: ReadyChange[] = [];
    for (const read of rows) {
      if (!('todo' in read)) this.notAdded.push(read);
      else if (fresh.has(read)) toStore.push(await this.plan(read));
      else this.notAdded.push({ row: read.row, ...ALREADY_HERE });
    }
    return toStore;
  }

  /** Claims the rows, and gives the ids of those that another import has added meanwhile. */
  async claim(work: Work) {
    const claimed = await claimRows(work, this.additions);
    const lost = this.additions.filter(({ todoId }) => !claimed.has(todoId));
    for (const { row } of lost) this.notAdded.push({ row, ...ALREADY_HERE });
    this.additions = this.additions.filter(({ todoId }) => claimed.has(todoId));
    return lost.map(({ todoId }) => todoId);
  }

  outcome() {
    const skipped = [...this.notAdded, ...this.additions.flatMap(({ leftOut }) => leftOut)];
    return {
      added: this.additions.length,
      skipped: skipped.sort((a, b) => a.row - b.row),
      sample: this.additions.flatMap(({ preview }) => preview ?? []),
    };
  }

  private async plan({ row, fingerprint, leftOut, todo: details }: ValidRow) {
    const { ready, repeatHasEnded } = await this.makeTodo(details);
    const todo = ready.after;
    if (repeatHasEnded) leftOut.push({ row, ...REPEAT_ENDED });
    const preview =
      this.additions.length < SAMPLE_SIZE
        ? toPreview(row, todo, this.scope.actor.timeZone)
        : undefined;
    this.additions.push({ row, fingerprint, todoId: todo.id, leftOut, preview });
    return ready;
  }
}

function toPreview(row: number, todo: StoredTodo, timeZone: string): PreviewTodo {
  const { title, status, dueAt, priority, labels, steps, series } = todo;
  const counts = { stepCount: steps.length, repeats: series !== null };
  const { day, time } = dueAt === null ? { day: todo.due, time: null } : wallClock(dueAt, timeZone);
  const when = { due: day, dueTime: time, dueAt: toInstantOrNull(dueAt) };
  return { row, title, status, ...when, priority, labels, ...counts };
}
