import type { Platform } from '../work';
import type { JobHandler } from './define';
import { Lane } from './lane';

/**
 * Runs timed work. Transactions are quick and share one lane. Each kind of slow job has its own,
 * so that a hanging mail holds up neither a reminder nor another kind of mail.
 */
export class JobRunner {
  private readonly lanes: Lane[];

  constructor(platform: Platform, handlers: JobHandler[]) {
    const quick = handlers.filter((job) => job.inTransaction);
    const slow = handlers.filter((job) => !job.inTransaction);
    this.lanes = [
      new Lane(platform, quick, 1),
      ...slow.map((job) => new Lane(platform, [job], job.atOnce)),
    ];
  }

  start() {
    for (const lane of this.lanes) void lane.poll();
  }

  /** Resolves once everything that is due now has run. */
  async runDue() {
    for (const lane of this.lanes) await lane.runDue();
  }

  async stop() {
    await Promise.all(this.lanes.map((lane) => lane.stop()));
  }
}
