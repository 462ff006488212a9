import type { Skipped } from '@groupware/core/imports';
import { toInstantOrNull } from '@groupware/core/time';
import type { PreviewTodo } from '@groupware/core/todos/transfer';
import { wallClock } from '../../platform/clock';
import type { Acting, Scope, Work } from '../../platform/work';
import { todoMaker } from '../todos';
import type { ReadyChange, StoredTodo } from '../todos';
import { claimRows, findNew, importedAmong } from './ledger';
import type { ListTarget } from './listTarget';
import type { ReadRow, ValidRow } from './readFile';
import type { ImportedRow } from './tables';

const SAMPLE_SIZE = 30;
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
  private readonly makeTodo: ReturnType<typeof todoMaker>;

  constructor(
    private readonly scope: Acting<Scope>,
    private readonly target?: ListTarget,
  ) {
    this.makeTodo = todoMaker(scope);
  }

  /** Takes the file's next rows, and gives what is to be stored for them. */
  async take(rows: ReadRow[]): Promise<ReadyChange[]> {
    const valid = rows.filter((row) => 'todo' in row);
    const fresh = new Set(await findNew(this.scope, valid, this.target?.list.id));
    const toStore: ReadyChange[] = [];
    for (const read of rows) {
      if (!('todo' in read)) this.notAdded.push(read);
      else if (fresh.has(read)) toStore.push(await this.plan(read));
      else this.passOver(read.row);
    }
    return toStore;
  }

  /** Claims the rows, and gives the ids of those that another import has added meanwhile. */
  async claim(work: Work) {
    const claimed = await claimRows(work, this.additions);
    return this.drop(({ todoId }) => !claimed.has(todoId));
  }

  /** The same before its to-dos are stored, under a lock that other imports wait for. */
  async dropImported(work: Work) {
    const imported = await importedAmong(
      work,
      this.additions.map(({ fingerprint }) => fingerprint),
    );
    return this.drop(({ fingerprint }) => imported.has(fingerprint));
  }

  outcome() {
    const skipped = [...this.notAdded, ...this.additions.flatMap(({ leftOut }) => leftOut)];
    return {
      added: this.additions.length,
      skipped: skipped.sort((a, b) => a.row - b.row),
      sample: this.additions.flatMap(({ preview }) => preview ?? []),
    };
  }

  private drop(isLost: (addition: Addition) => boolean) {
    const lost = this.additions.filter(isLost);
    for (const { row } of lost) this.passOver(row);
    this.additions = this.additions.filter((addition) => !isLost(addition));
    return lost.map(({ todoId }) => todoId);
  }

  private passOver(row: number) {
    const place = this.target ? 'this list or its trash' : 'your to-dos or your trash';
    this.notAdded.push({ row, reason: `It is already in ${place}.`, alreadyHere: true });
  }

  private async plan(read: ValidRow) {
    const { row, fingerprint, leftOut } = read;
    const { ready, repeatHasEnded } = await this.makeTodo(read.todo);
    const todo = ready.after;
    if (repeatHasEnded) leftOut.push({ row, ...REPEAT_ENDED });
    const placing = this.target?.place(read, ready);
    const preview =
      this.additions.length < SAMPLE_SIZE
        ? { ...toPreview(row, todo, this.scope.actor.timeZone), ...placing }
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
