import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND } from '@groupware/core/time';
import type { Db } from '../database';
import type { JobRow } from '../tables';
import { scopeOf, transact } from '../work';
import type { Platform } from '../work';
import type { JobHandler } from './define';

const POLL_MS = 2 * SECOND;
const BATCH_SIZE = 100;

const retryDelay = (attempts: number) => Math.min(HOUR, MINUTE * 2 ** attempts);

/**
 * Finds the due jobs of some kinds, and runs up to `width` at once. A process owns a job once its
 * write, conditional on the `runAt` that it read, has changed the row; so any number of processes
 * can look at once.
 */
export class Lane {
  private readonly byKind: Map<string, JobHandler>;
  private readonly running = new Map<string, Promise<void>>();
  private looking = Promise.resolve();
  private timer?: NodeJS.Timeout;
  private stopped = false;

  constructor(
    private readonly platform: Platform,
    handlers: JobHandler[],
    private readonly width: number,
  ) {
    this.byKind = new Map(handlers.map((handler) => [handler.kind, handler]));
  }

  async poll() {
    await this.look();
    if (!this.stopped) this.timer = setTimeout(() => void this.poll(), POLL_MS);
  }

  async runDue() {
    await this.look();
    await Promise.all(this.running.values());
  }

  async stop() {
    this.stopped = true;
    clearTimeout(this.timer);
    await this.runDue();
  }

  private look() {
    return (this.looking = this.looking
      .then(() => this.startDue())
      .catch((err: unknown) => this.platform.log.error({ err }, 'Could not look for jobs')));
  }

  private async startDue() {
    while (!this.stopped && this.byKind.size > 0) {
      const due = (await this.findDue()).filter(({ key }) => !this.running.has(key));
      if (due.length === 0) return;
      for (const job of due) {
        const handler = this.byKind.get(job.kind);
        if (!handler || this.stopped) return;
        const run = this.run(handler, job).finally(() => this.running.delete(job.key));
        this.running.set(job.key, run);
        if (this.running.size >= this.width) await Promise.race(this.running.values());
        await nextTurn();
      }
    }
  }

  private findDue() {
    return this.platform.db
      .selectFrom('jobs')
      .selectAll()
      .where('runAt', '<=', this.platform.clock.now())
      .where('kind', 'in', [...this.byKind.keys()])
      .orderBy('runAt')
      .limit(BATCH_SIZE)
      .execute();
  }

  private async run(handler: JobHandler, job: JobRow) {
    const { platform } = this;
    try {
      const payload: unknown = JSON.parse(job.payload);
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
      // While the database takes no writes, the job stays due. The pause keeps that from spinning.
      await this.postpone(job).catch(() => pause(POLL_MS));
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
