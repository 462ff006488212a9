import { expect, test } from 'vitest';
import { defineJob, defineSlowJob } from '../../src/platform/jobs/define';
import { JobRunner } from '../../src/platform/jobs/runner';
import { transact } from '../../src/platform/work';
import { atOnce, sharedServer } from '../support';

const server = await sharedServer();

const schedule = (job, delay) =>
  transact(server.platform, (work) =>
    job.schedule(work, { id: '1', runAt: work.now + delay, payload: delay }),
  );
const lookAtOnce = (job) => atOnce(4, () => new JobRunner(server.platform, [job]).runDue());

test.each([defineJob, defineSlowJob])(
  '%o runs once, at its latest time, among many runners',
  async (define) => {
    const runs = [];
    const job = define(define.name, async (_, payload) => runs.push(payload));
    await schedule(job, 1000);
    await schedule(job, 5000);
    server.clock.advance(4999);
    await lookAtOnce(job);
    expect(runs).toEqual([]);
    server.clock.advance(1);
    await lookAtOnce(job);
    expect(runs).toEqual([5000]);
  },
);

test.each([defineJob, defineSlowJob])(
  '%o is tried again a minute after it fails',
  async (define) => {
    let tries = 0;
    const job = define(`failing ${define.name}`, async () => {
      if (++tries === 1) throw new Error('Not now');
    });
    const runner = new JobRunner(server.platform, [job]);
    await schedule(job, 0);
    for (const [wait, expected] of [
      [0, 1],
      [60_000, 2],
      [3_600_000, 2],
    ]) {
      server.clock.advance(wait);
      await runner.runDue();
      expect(tries).toBe(expected);
    }
  },
);
