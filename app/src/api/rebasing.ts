import { failedWith } from './errors';

const MAX_REBASES = 5;

/**
 * Changes a value that others change too. `write` sends its change of `seen`, with `seen` as what it
 * expects; if someone else got there first, it is called again with their version.
 */
export async function rebasing<Shared, Result>(
  seen: Shared,
  write: (seen: Shared) => Promise<Result>,
  rebasesLeft = MAX_REBASES,
): Promise<Result> {
  try {
    return await write(seen);
  } catch (error) {
    if (!failedWith(error, 'conflict') || !error.body.current || rebasesLeft === 0) throw error;
    return rebasing(error.body.current as Shared, write, rebasesLeft - 1);
  }
}
