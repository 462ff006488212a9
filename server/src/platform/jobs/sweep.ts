import { HOUR } from '@groupware/core/time';
import { defineEvent } from '../events';
import type { Work } from '../work';
import { defineJob } from './define';
import type { Job } from './define';

/** Emitted every hour, for features to delete what has expired. */
export const sweepDue = defineEvent<null>('sweep.due');

export const sweep: Job<null> = defineJob('sweep', async (work) => {
  for (const table of ['counters', 'idempotencyKeys'] as const) {
    await work.db.deleteFrom(table).where('expiresAt', '<=', work.now).execute();
  }
  await work.emit(sweepDue, null);
  await scheduleSweep(work, work.now + HOUR);
});

export const scheduleSweep = (work: Work, runAt: number) =>
  sweep.schedule(work, { id: 'all', runAt, payload: null });
