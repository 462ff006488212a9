import { SECOND } from '@groupware/core/time';

/** Short enough that someone who waits for a code hears of a failure within ten seconds. */
export const SEND_TIMEOUT_MS = 8 * SECOND;

/** Fails once the time is up, and signals the task to let go of its connection. */
export async function withDeadline<Result>(
  timeoutMs: number,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  const timeUp = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`No answer within ${timeoutMs / SECOND} s`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([task(controller.signal), timeUp]);
  } finally {
    clearTimeout(timer);
  }
}
