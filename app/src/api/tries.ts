import { MAX_UPLOAD_FAILURES } from '@groupware/core/files';
import { SECOND } from '@groupware/core/time';
import { call } from './client';
import { failedWith, isFinal } from './errors';

const OFFLINE_PAUSE_MS = SECOND;

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

const isReachable = () =>
  call('GET /health').then(
    () => true,
    (error) => !failedWith(error, 'offline'),
  );

/**
 * Repeats `attempt` until it has failed three times in a row; calling its argument reports headway,
 * which starts the count anew. A failure while the server is out of reach is not counted: it waits.
 */
export async function withTries<Result>(
  attempt: (madeHeadway: () => void) => Promise<Result>,
  signal: AbortSignal,
) {
  let failures = 0;
  const madeHeadway = () => void (failures = 0);
  while (!signal.aborted) {
    try {
      return await attempt(madeHeadway);
    } catch (error) {
      if (signal.aborted || isFinal(error)) throw error;
      if (failedWith(error, 'offline') && !(await isReachable())) {
        do await pause(OFFLINE_PAUSE_MS);
        while (!signal.aborted && !(await isReachable()));
      } else if (++failures < MAX_UPLOAD_FAILURES) await pause(SECOND * 4 ** (failures - 1));
      else throw error;
    }
  }
  throw new Error('The work was cancelled');
}
