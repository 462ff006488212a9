import { inBatches } from '../database';
import { asInserted } from '../database/updates';
import type { Scope, Work } from '../work';

/** Timed work, kept as database rows so that it outlives the process. */
export type Job<Payload> = JobHandler & {
  /** One row per `id`: scheduling it again moves it. */
  schedule(work: Work, ...runs: { id: string; runAt: number; payload: Payload }[]): Promise<void>;
  cancel(work: Work, ...ids: string[]): Promise<void>;
};

export type JobHandler = { kind: string } & (
  | { inTransaction: true; run(work: Work, payload: unknown): Promise<unknown> }
  | {
      inTransaction: false;
      atOnce: number;
      run(scope: Scope, payload: unknown, attempt: number): Promise<unknown>;
    }
);

/** Runs exactly once, in the transaction that removes its row. */
export const defineJob = <Payload>(
  kind: string,
  run: (work: Work, payload: Payload) => Promise<unknown>,
) => schedulable<Payload>({ kind, inTransaction: true, run });

/**
 * Runs outside any transaction, at least once: for sending. A throw means "try again later". It
 * waits for no other kind of job, and a process runs up to `atOnce` of it side by side.
 */
export const defineSlowJob = <Payload>(
  kind: string,
  run: (scope: Scope, payload: Payload, attempt: number) => Promise<unknown>,
  { atOnce = 1 } = {},
) => schedulable<Payload>({ kind, inTransaction: false, atOnce, run });

function schedulable<Payload>(handler: JobHandler): Job<Payload> {
  const { kind } = handler;
  const keyOf = (id: string) => `${kind}:${id}`;
  return {
    ...handler,
    async schedule({ db }, ...runs) {
      const rows = runs.map(({ id, runAt, payload }) => {
        return { key: keyOf(id), kind, runAt, payload: JSON.stringify(payload), attempts: 0 };
      });
      for (const batch of inBatches(rows)) {
        await db
          .insertInto('jobs')
          .values(batch)
          .onConflict((existing) =>
            existing.column('key').doUpdateSet(asInserted(['runAt', 'payload', 'attempts'])),
          )
          .execute();
      }
    },
    async cancel({ db }, ...ids) {
      for (const keys of inBatches(ids.map(keyOf))) {
        await db.deleteFrom('jobs').where('key', 'in', keys).execute();
      }
    },
  };
}
