import type { ImportQuery, ImportResult } from '@groupware/core/todos/transfer';
import { wallClock } from '../../platform/clock';
import { transact } from '../../platform/work';
import type { Acting, Scope } from '../../platform/work';
import { Staging } from '../todos';
import { ImportPlan } from './importPlan';
import { Reader } from './reader';
import { spooled } from './spool';

const reader = new Reader();

/** A preview does all that an import does, except write. */
export async function importFile(
  scope: Acting<Scope>,
  upload: AsyncIterable<Buffer>,
  { preview, encoding, dateOrder }: ImportQuery,
): Promise<ImportResult> {
  const { platform, actor, now } = scope;
  const { id: userId, timeZone } = actor;
  const job = { encoding, userId, today: wallClock(now, timeZone).day, timeZone, dateOrder };
  const plan = new ImportPlan(scope);
  const staging = preview === 'true' ? undefined : new Staging(scope);

  // All of the file first, so that a slow upload does not hold the reader.
  const summary = await spooled(upload, platform.settings.dataDir, (file) =>
    reader.read(job, file, async (rows) => {
      const todos = await plan.take(rows);
      await staging?.add(todos);
    }),
  );
  if (staging)
    await transact(platform, async (work) => staging.reveal(work, await plan.claim(work)));
  return { ...plan.outcome(), ...summary };
}
