import type { InferType } from 'yup';
import { pageFields } from '../api';
import { choice, day, filledText, id, shape, timeOfDay, timeZone } from '../validation';
import { PRIORITIES, TODO_STATUSES } from './records';

const editableFields = {
  title: filledText(500),
  assigneeId: id(),
  due: day().nullable(),
  dueTime: timeOfDay().nullable(),
  timeZone: timeZone(),
  priority: choice(PRIORITIES).nullable(),
};

export const newTodoSchema = shape({ ...editableFields, title: editableFields.title.required() });
export type NewTodo = InferType<typeof newTodoSchema>;

export const todoChangesSchema = shape({ ...editableFields, status: choice(TODO_STATUSES) });
export type TodoChanges = InferType<typeof todoChangesSchema>;

export const todoQuerySchema = shape({
  ...pageFields,
  view: choice(['mine', 'assigned']),
  status: choice(TODO_STATUSES),
});
export type TodoQuery = InferType<typeof todoQuerySchema>;
