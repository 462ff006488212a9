import { SECOND } from '@groupware/core/time';

/** Doubles from half a second up to 30, with jitter so that a restart is not met by a stampede. */
export const backoffMs = (failures: number) =>
  Math.min(30 * SECOND, 500 * 2 ** failures) * (0.75 + Math.random() / 2);
