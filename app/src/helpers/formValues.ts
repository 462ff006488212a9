import { dequal } from 'dequal/lite';

export type FormValues = Record<string, unknown>;

/** A copy that reads back from the device exactly as it is. */
export const asSaved = <Values>(values: Values) => JSON.parse(JSON.stringify(values)) as Values;

/** A field that was emptied is like one that was never filled. */
const comparable = (value: unknown) =>
  value == null || value === '' || dequal(value, []) ? null : asSaved(value);

const changedFields = (before: FormValues, after: FormValues) =>
  Object.keys({ ...before, ...after }).filter(
    (field) => !dequal(comparable(before[field]), comparable(after[field])),
  );

/** What a form has changed. To send the rest would undo what others have changed meanwhile. */
export const changesFrom = <Values extends FormValues>(before: object, after: Values) =>
  Object.fromEntries(
    changedFields({ ...before }, after)
      .filter((field) => field in after)
      .map((field) => [field, after[field]]),
  ) as Partial<Values>;

export const areAlike = (one: FormValues, other: FormValues) =>
  changedFields(one, other).length === 0;

/** Makes the changes from `base` to `mine` on `theirs`. A list keeps what either side added. */
export function rebased<Values extends FormValues>(mine: Values, base: FormValues, theirs: Values) {
  const changes = changedFields(base, mine).map((field) => {
    const [own, other] = [mine[field], theirs[field]];
    if (!Array.isArray(own) || !Array.isArray(other)) return [field, own];
    const known: unknown[] = [base[field], own].flat();
    const added = other.filter((item) => !known.some((seen) => dequal(seen, item)));
    return [field, [own, added].flat()];
  });
  return { ...theirs, ...Object.fromEntries(changes) } as Values;
}
