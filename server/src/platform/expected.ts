import { isDeepStrictEqual } from 'node:util';
import { conflict } from './errors';

type Values = Record<string, unknown>;

/**
 * Refuses a write that would replace what its sender has not seen, and gives back the record as it
 * is. A field that already holds what is wanted is no conflict, so a repeat of a write succeeds.
 */
export function requireAsExpected(
  current: object,
  { expected = {}, ...wanted }: { expected?: Values },
  message: string,
) {
  const holds = (values: Values, field: string) =>
    isDeepStrictEqual((current as Values)[field], values[field]);
  const changed = Object.keys(expected).filter(
    (field) => !holds(expected, field) && !holds(wanted, field),
  );
  if (changed.length > 0) throw conflict(message, { changed, current });
}
