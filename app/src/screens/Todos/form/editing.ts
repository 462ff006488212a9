import type { FormField, Todo, TodoChanges } from '@groupware/core/todos';
import { FORM_FIELDS, newTodoSchema, todoChangesSchema } from '@groupware/core/todos';
import type { InferType } from 'yup';
import { deviceTimeZone } from '../../../helpers/region';

export const formSchema = newTodoSchema.concat(todoChangesSchema.pick(['expected']));
export type TodoFormValues = InferType<typeof formSchema>;

const pick = (values: TodoChanges, fields: readonly FormField[]): TodoChanges =>
  Object.fromEntries(fields.map((field) => [field, values[field]]));

export const formValuesOf = (todo: Todo) => pick(todo, FORM_FIELDS);

export const differs = (a: unknown, b: unknown) => JSON.stringify(a) !== JSON.stringify(b);

export const editedFields = (values: TodoFormValues) =>
  FORM_FIELDS.filter((field) => differs(values[field], values.expected?.[field]));

/** Only what was edited, each with the value that it was edited from. */
export function changesIn(values: TodoFormValues): TodoChanges {
  const { expected = {} } = values;
  const edited = editedFields(values);
  const gainsTime = values.dueTime && !expected.dueTime;
  return {
    // The server drops a repeat with its day; sent along, it is kept or the save is refused.
    ...(values.repeat && !values.due && pick(values, ['repeat', 'dueTime'])),
    ...pick(values, edited),
    ...(gainsTime && { timeZone: deviceTimeZone() }),
    expected: pick(expected, edited),
  };
}
