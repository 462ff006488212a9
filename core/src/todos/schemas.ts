import type { InferType } from 'yup';
import { pageFields } from '../api';
import {
  asLastSeen,
  choice,
  day,
  filledText,
  flag,
  id,
  listOf,
  shape,
  text,
  wholeNumber,
} from '../validation';
import { fieldTraits, stepTitle, TODO_FIELDS } from './fields';
import { SOURCE_KINDS } from './links';
import { PRIORITIES, TODO_LIMITS as LIMITS, TODO_STATUSES, TODO_VIEWS } from './records';
import type { TodoPermissions } from './records';

const editableFields = fieldTraits('schema');

const sourceSchema = shape({ kind: choice(SOURCE_KINDS).required(), id: id().required() });

export const newTodoSchema = shape({
  ...editableFields,
  title: editableFields.title.required(),
  source: sourceSchema.optional().default(undefined),
});
export type NewTodo = InferType<typeof newTodoSchema>;

export const newTodosSchema = shape({
  todos: listOf(newTodoSchema, LIMITS.bulk).min(1).required(),
});

export const quickAddSchema = shape({
  text: filledText(LIMITS.title + LIMITS.notes).required(),
  /** The list to add it to, unless the line names another. */
  listId: id().nullable(),
});
export type QuickAddInput = InferType<typeof quickAddSchema>;

const changeableFields = { ...editableFields, status: choice(TODO_STATUSES) };

export const todoChangesSchema = shape({
  ...changeableFields,
  expected: asLastSeen(changeableFields),
});
export type TodoChanges = InferType<typeof todoChangesSchema>;
export type TodoEdits = Partial<Omit<NewTodo, 'source'>>;

export const todoQuerySchema = shape({
  ...pageFields,
  view: choice(TODO_VIEWS),
  /** Alone, it gives that list's to-dos; with a `view`, those of the view that are in the list. */
  listId: id(),
  /** How a list's open to-dos are ordered. */
  order: choice(['hand', 'person', 'day']),
  status: choice(TODO_STATUSES),
  q: text(LIMITS.title),
  label: text(LIMITS.label),
  priority: choice(PRIORITIES),
  assigneeId: id(),
  /** Its creator or its assignee. */
  personId: id(),
  /** The first and the last due day. */
  dueFrom: day(),
  dueTo: day(),
});
export type TodoQuery = InferType<typeof todoQuerySchema>;

export const dayCheckSchema = shape({
  days: listOf(day().required(), LIMITS.bulk).required(),
  assigneeIds: listOf(id().required(), LIMITS.bulk).min(1).required(),
});
export type DayCheck = InferType<typeof dayCheckSchema>;

/** When a to-do would fall due, and for whom. */
const planSchema = newTodoSchema.pick([
  'listId',
  'assigneeId',
  'due',
  'dueTime',
  'timeZone',
  'repeat',
  'remindBeforeMin',
]);
export type Plan = InferType<typeof planSchema>;

export const planCheckSchema = shape({ plans: listOf(planSchema, LIMITS.bulk).required() });

export const bulkChangeSchema = shape({
  ids: listOf(id().required(), LIMITS.bulk).min(1).required(),
  action: choice(['finish', 'reopen', 'move', 'assign', 'delete', 'restore']).required(),
  due: day()
    .nullable()
    .when('action', { is: 'move', then: (due) => due.defined() }),
  assigneeId: id()
    .nullable()
    .when('action', { is: 'assign', then: (assignee) => assignee.defined() }),
  /** With `assign`: those among them that move to another day in the same step. */
  moves: listOf(shape({ id: id().required(), due: day().required() }), LIMITS.bulk),
});
export type BulkChange = InferType<typeof bulkChangeSchema>;

/** What someone must be allowed, for each kind of change to many. */
export const BULK_NEEDS: Record<BulkChange['action'], keyof TodoPermissions> = {
  finish: 'work',
  reopen: 'work',
  move: TODO_FIELDS.due.needs,
  assign: TODO_FIELDS.assigneeId.needs,
  delete: 'edit',
  restore: 'restore',
};

export const undoSchema = shape({ token: filledText(1_000_000).required() });

export const newStepSchema = shape({ title: stepTitle().required() });

export const stepChangesSchema = shape({
  title: stepTitle(),
  done: flag(),
  /** Its new place, from 0. */
  position: wholeNumber(0, LIMITS.steps),
});
export type StepChanges = InferType<typeof stepChangesSchema>;

export const todoCommentText = () => filledText(LIMITS.comment).required();

export const todoCommentSchema = shape({
  text: todoCommentText(),
  mentions: listOf(id().required(), 100),
});
export type TodoComment = InferType<typeof todoCommentSchema>;

const progressPart = () => text(LIMITS.reason).nullable();

export const progressSchema = shape({
  done: progressPart(),
  next: progressPart(),
  blockedBy: progressPart(),
}).test((update, { createError }) => {
  const isFilled = Object.values(update).some((part) => typeof part === 'string' && part.trim());
  return isFilled || createError({ path: 'done', message: 'Fill in at least one of the three.' });
});
export type ProgressInput = InferType<typeof progressSchema>;

const reason = () => filledText(LIMITS.reason).required();

export const handBackSchema = shape({ reason: reason() });

export const newExtensionSchema = shape({ due: day().required(), reason: reason() });
export type NewExtension = InferType<typeof newExtensionSchema>;

export const extensionDecisionSchema = shape({
  decision: choice(['approved', 'rejected']).required(),
});
export type ExtensionDecision = InferType<typeof extensionDecisionSchema>['decision'];
