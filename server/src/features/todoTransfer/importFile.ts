import type {
  ImportQuery,
  ImportResult,
  PreviewTodo,
  Skipped,
} from '@groupware/core/todos/transfer';
import { wallClock } from '../../platform/clock';
import { transact } from '../../platform/work';
import type { Acting, Scope } from '../../platform/work';
import { addPersonalTodos, preparePersonalTodos } from '../todos';
import type { Draft } from './draft';
import { claimRows, findNew } from './ledger';
import { readFile } from './readFile';

const SAMPLE_SIZE = 30;

type Ready = Awaited<ReturnType<typeof preparePersonalTodos>>['todos'][number];

interface Addition {
  draft: Draft;
  fingerprint: string;
  ready: Ready;
}

/** A preview does all that an import does, except for the one transaction that adds the rows. */
export async function importFile(
  scope: Acting<Scope>,
  bytes: Buffer,
  { preview, encoding, dateOrder }: ImportQuery,
): Promise<ImportResult> {
  const { timeZone } = scope.actor;
  const context = { today: wallClock(scope.now, timeZone).day, timeZone, dateOrder };
  const { drafts, ...file } = await readFile(bytes, encoding, context);
  const valid = drafts.filter(({ refusal }) => !refusal);
  const prepared = await prepare(scope, valid);
  const additions = preview === 'true' ? prepared : await add(scope, prepared);

  const added = new Set(additions.map(({ draft }) => draft));
  return {
    added: added.size,
    skipped: drafts
      .flatMap((draft) => (added.has(draft) ? draft.leftOut : whyNotAdded(draft)))
      .sort((a, b) => a.row - b.row),
    sample: additions.slice(0, SAMPLE_SIZE).map(toPreview),
    ...file,
  };
}

const whyNotAdded = ({ row, refusal }: Draft): Skipped =>
  refusal
    ? { row, reason: refusal }
    : { row, reason: 'It is already in your to-dos or your trash.', alreadyHere: true };

async function prepare(scope: Acting<Scope>, drafts: Draft[]): Promise<Addition[]> {
  const fresh = await findNew(scope, drafts);
  const { todos, endedRepeats } = await preparePersonalTodos(
    scope,
    fresh.map(({ draft }) => draft.todo),
  );
  for (const index of endedRepeats) {
    fresh[index]?.draft.leaveOut('Repeat', 'Its repeat has ended, so it is added without one.');
  }
  return fresh.flatMap((row, index) => (todos[index] ? { ...row, ready: todos[index] } : []));
}

const add = ({ platform, actor }: Acting<Scope>, additions: Addition[]) =>
  transact(platform, async (work) => {
    const rows = additions.map(({ fingerprint, ready }) => ({
      fingerprint,
      todoId: ready.after.id,
    }));
    const claimed = await claimRows(work, rows);
    const ours = additions.filter(({ ready }) => claimed.has(ready.after.id));
    await addPersonalTodos(
      { ...work, actor },
      ours.map(({ ready }) => ready),
    );
    return ours;
  });

function toPreview({ draft: { row }, ready }: Addition): PreviewTodo {
  const { title, status, due, dueTime, priority, labels, steps, series } = ready.after;
  const counts = { stepCount: steps.length, repeats: series !== null };
  return { row, title, status, due, dueTime, priority, labels, ...counts };
}
