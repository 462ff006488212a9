import { setImmediate as nextTurn } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND } from '@groupware/core/time';
import type { Db } from '../database';
import type { Platform } from '../work';
import type { JobRow } from '../tables';
import { scopeOf, transact } from '../work';
import type { JobHandler } from './define';

const POLL_MS = 2 * SECOND;
const BATCH_SIZE = 100;

const retryDelay = (attempts: number) => Math.min(HOUR, MINUTE * 2 ** attempts);

/**
 * Finds due jobs and runs them. A process owns a job once its write, conditional on the `runAt`
 * that it read, has changed the row; so any number of processes can look at once.
 */
export class JobRunner {
  private readonly lanes = { transactional: Promise.resolve(), slow: Promise.resolve() };
  private readonly timers = new Map<string, NodeJS.Timeout>();
  private stopped = false;

  constructor(
    private readonly platform: Platform,
    private readonly handlers: JobHandler[],
  ) {}

  start() {
    void this.poll('transactional');
    void this.poll('slow');
  }

  /** Resolves once everything that is due now has run. */
  async runDue() {
    await this.enqueue('transactional');
    await this.enqueue('slow');
  }

  async stop() {
    this.stopped = true;
    for (const timer of this.timers.values()) clearTimeout(timer);
    await Promise.all(Object.values(this.lanes));
  }

  // Two lanes, so that a hanging mail server never holds up a reminder.
  private async poll(lane: keyof typeof this.lanes) {
    await this.enqueue(lane);
    if (this.stopped) return;
    this.timers.set(
      lane,
      setTimeout(() => void this.poll(lane), POLL_MS),
    );
  }

  private enqueue(lane: keyof typeof this.lanes) {
    const handlers = this.handlers.filter((job) => job.inTransaction === (lane !== 'slow'));
    return (this.lanes[lane] = this.lanes[lane]
      .then(() => this.drain(handlers))
      .catch((err: unknown) => this.platform.log.error({ err }, 'Could not look for jobs')));
  }

  private async drain(handlers: JobHandler[]) {
    const byKind = new Map(handlers.map((handler) => [handler.kind, handler]));
    while (!this.stopped && byKind.size > 0) {
      const due = await this.platform.db
        .selectFrom('jobs')
        .selectAll()
        .where('runAt', '<=', this.platform.clock.now())
        .where('kind', 'in', [...byKind.keys()])
        .orderBy('runAt')
        .limit(BATCH_SIZE)
        .execute();
      if (due.length === 0) return;
      for (const job of due) {
        const handler = byKind.get(job.kind);
        if (handler && !this.stopped) await this.run(handler, job);
        await nextTurn();
      }
    }
  }

  private async run(handler: JobHandler, job: JobRow) {
    const { platform } = this;
    const payload: unknown = JSON.parse(job.payload);
    try {
      if (handler.inTransaction) {
        await transact(platform, async (work) => {
          if (await remove(work.db, job)) await handler.run(work, payload);
        });
        return;
      }
      const leased = await this.postpone(job);
      if (!leased) return;
      await handler.run(scopeOf(platform), payload, leased.attempts);
      await remove(platform.db, leased);
    } catch (err) {
      platform.log.error({ err, kind: job.kind }, 'A job failed and will be tried again');
      await this.postpone(job);
    }
  }

  private postpone({ key, runAt, attempts }: JobRow) {
    return this.platform.db
      .updateTable('jobs')
      .set({ runAt: this.platform.clock.now() + retryDelay(attempts), attempts: attempts + 1 })
      .where((job) => job.and({ key, runAt }))
      .returningAll()
      .executeTakeFirst();
  }
}

const remove = (db: Db, { key, runAt }: JobRow) =>
  db
    .deleteFrom('jobs')
    .where((job) => job.and({ key, runAt }))
    .returning('key')
    .executeTakeFirst();
