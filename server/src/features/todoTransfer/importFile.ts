import type { ImportQuery, ImportResult } from '@groupware/core/todos/transfer';
import { wallClock } from '../../platform/clock';
import { Reader } from '../../platform/imports/reader';
import { spooled } from '../../platform/imports/spool';
import { transactAs } from '../../platform/work';
import type { Acting, Scope } from '../../platform/work';
import { lockLists, Staging } from '../todos';
import { ImportPlan } from './importPlan';
import { ListTarget } from './listTarget';
import type { ReadJob, ReadRow } from './readFile';

const reader = new Reader<ReadJob, ReadRow>({ beside: import.meta.url, name: 'todoReader' });

/** A preview does all that an import does, except write. */
export async function importFile(
  scope: Acting<Scope>,
  request: { body?: unknown },
  { preview, listId, ...choices }: ImportQuery,
): Promise<ImportResult> {
  const { platform, actor, now } = scope;
  const { timeZone } = actor;
  const target = listId ? await ListTarget.open(scope, listId) : undefined;
  const owner = { ownerId: listId ?? actor.id, intoList: target !== undefined };
  const job = { ...choices, ...owner, today: wallClock(now, timeZone).day, timeZone };
  const plan = new ImportPlan(scope, target);
  const staging = preview === 'true' || target ? undefined : new Staging(scope);

  const summary = await spooled(request, platform.settings.dataDir, (file) =>
    reader.read(job, file, async (rows) => {
      const todos = await plan.take(rows);
      await staging?.add(todos);
    }),
  );
  if (staging) {
    await transactAs(scope, async (work) => staging.reveal(work, await plan.claim(work)));
  } else if (target && preview !== 'true') {
    await transactAs(scope, async (work) => {
      await lockLists(work, [target.list.id]);
      await target.add(work, await plan.dropImported(work));
      await plan.claim(work);
    });
  }
  return { ...plan.outcome(), ...summary };
}
