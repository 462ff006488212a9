import type { Feature } from '../../platform/feature';
import { sweepDue } from '../../platform/jobs/sweep';
import { keepLooking, letters, lookForMissed } from './mailing';
import { migrations } from './tables';
import { startWaiting } from './waiting';

export const missedMail: Feature = {
  migrations,
  // Every start of the server sweeps, which sets the job going.
  listeners: [startWaiting, sweepDue.on((work) => keepLooking(work, work.now))],
  jobs: [lookForMissed, letters.job],
};
