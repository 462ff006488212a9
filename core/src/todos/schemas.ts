import type { InferType } from 'yup';
import { pageFields } from '../api';
import { attachmentIds } from '../files';
import {
  choice,
  day,
  filledText,
  flag,
  id,
  listOf,
  shape,
  text,
  textThat,
  timeOfDay,
  timeZone,
  wholeNumber,
} from '../validation';
import { SOURCE_KINDS } from './links';
import {
  NON_WORKING_DAY_CHOICES,
  PRIORITIES,
  REPEAT_BASES,
  TODO_LIMITS as LIMITS,
  TODO_STATUSES,
} from './records';
import { parseRule } from './repeatRule';

export const repeatSchema = shape({
  rule: textThat(
    (rule) => parseRule(rule) !== null,
    'Use a daily, weekly, monthly or yearly rule, such as FREQ=WEEKLY;BYDAY=MO.',
  ).required(),
  from: choice(REPEAT_BASES),
  nonWorkingDay: choice(NON_WORKING_DAY_CHOICES),
});
export type RepeatInput = InferType<typeof repeatSchema>;

export const stepTitle = () => filledText(LIMITS.title);

/** With the `id` of a step that is there, it keeps that step's tick unless `done` says otherwise. */
const stepSchema = shape({ id: id(), title: stepTitle().required(), done: flag() });
export type StepInput = InferType<typeof stepSchema>;

const editableFields = {
  title: filledText(LIMITS.title),
  notes: text(LIMITS.notes).nullable(),
  assigneeId: id(),
  due: day().nullable(),
  dueTime: timeOfDay().nullable(),
  timeZone: timeZone(),
  priority: choice(PRIORITIES).nullable(),
  labels: listOf(filledText(LIMITS.label).required(), LIMITS.labels).nullable(),
  steps: listOf(stepSchema, LIMITS.steps).nullable(),
  attachmentIds: attachmentIds().nullable(),
  repeat: repeatSchema.optional().nullable().default(undefined),
  remindBeforeMin: wholeNumber(0, LIMITS.remindBeforeMin).nullable(),
};

const sourceSchema = shape({ kind: choice(SOURCE_KINDS).required(), id: id().required() });

export const newTodoSchema = shape({
  ...editableFields,
  title: editableFields.title.required(),
  source: sourceSchema.optional().default(undefined),
});
export type NewTodo = InferType<typeof newTodoSchema>;

const changeableFields = { ...editableFields, status: choice(TODO_STATUSES) };

export const todoChangesSchema = shape({
  ...changeableFields,
  /** Fields as the caller last saw them. */
  expected: shape(changeableFields).optional().default(undefined),
});
export type TodoChanges = InferType<typeof todoChangesSchema>;
export type TodoEdits = Partial<Omit<NewTodo, 'source'>>;

export const todoQuerySchema = shape({
  ...pageFields,
  view: choice(['mine', 'assigned', 'requests', 'trash']),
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

export const bulkChangeSchema = shape({
  ids: listOf(id().required(), LIMITS.bulk).min(1).required(),
  action: choice(['finish', 'reopen', 'move', 'assign', 'delete', 'restore']).required(),
  due: day()
    .nullable()
    .when('action', { is: 'move', then: (due) => due.defined() }),
  assigneeId: id().when('action', { is: 'assign', then: (assignee) => assignee.required() }),
});
export type BulkChange = InferType<typeof bulkChangeSchema>;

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
