import { ValidationError } from 'yup';
import type { Schema } from 'yup';
import { refused } from './errors';

const MAX_LIST_LENGTH = 1000;
const MAX_VALUES = 10_000;
const MAX_DEPTH = 10;

/** Checks input against its schema, or refuses it with a message for each field at fault. */
export function validate<Value>(schema: Schema<Value>, input: unknown): Value {
  refuseUnstorable(input);
  try {
    return schema.validateSync(input, { strict: true, abortEarly: false, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const faults = error.inner.length > 0 ? error.inner : [error];
    const fields: Record<string, string> = {};
    for (const { path, message } of faults) if (path) fields[path] ??= message;
    const { path, message } = faults[0] ?? error;
    throw refused('invalid', path ? `${path}: ${message}` : message, { fields });
  }
}

/** Refuses what PostgreSQL cannot store, and what would keep the validator busy for long. */
export function refuseUnstorable(input: unknown) {
  let seen = 0;
  const visit = (value: unknown, depth: number) => {
    if (++seen > MAX_VALUES || depth > MAX_DEPTH)
      throw refused('invalid', 'This is too much data.');
    if (typeof value === 'string' && value.includes('\0')) {
      throw refused('invalid', 'Text cannot hold the NUL character.');
    }
    if (Array.isArray(value) && value.length > MAX_LIST_LENGTH) {
      throw refused('invalid', `A list can hold at most ${MAX_LIST_LENGTH} items.`);
    }
    if (typeof value !== 'object' || value === null) return;
    for (const inner of Object.values(value)) visit(inner, depth + 1);
  };
  visit(input, 0);
}
