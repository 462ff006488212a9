import type { Todo, TodoChanges } from '@groupware/core/todos';
import { newTodoSchema, todoChangesSchema } from '@groupware/core/todos';
import type { InferType } from 'yup';
import { deviceTimeZone } from '../../../helpers/region';

export const formSchema = newTodoSchema.concat(todoChangesSchema.pick(['expected']));
export type TodoFormValues = InferType<typeof formSchema>;

const FORM_FIELDS = [
  'title',
  'notes',
  'assigneeId',
  'due',
  'dueTime',
  'priority',
  'labels',
  'repeat',
] as const;
export type FormField = (typeof FORM_FIELDS)[number];

const pick = (values: TodoChanges, fields: readonly FormField[]): TodoChanges =>
  Object.fromEntries(fields.map((field) => [field, values[field]]));

export const formValuesOf = (todo: Todo) => pick(todo, FORM_FIELDS);

export const differs = (a: unknown, b: unknown) => JSON.stringify(a) !== JSON.stringify(b);

/** Only what was edited, each with the value that it was edited from. */
export function changesIn({ expected = {}, ...values }: TodoFormValues): TodoChanges {
  const edited = FORM_FIELDS.filter((field) => differs(values[field], expected[field]));
  const gainsTime = values.dueTime && !expected.dueTime;
  return {
    ...pick(values, edited),
    ...(gainsTime && { timeZone: deviceTimeZone() }),
    expected: pick(expected, edited),
  };
}
