import type { AnySchema, InferType } from 'yup';
import { attachmentIds } from '../files';
import { repeatSchema } from '../repeats';
import {
  choice,
  day,
  filledText,
  flag,
  id,
  listOf,
  shape,
  text,
  timeOfDay,
  timeZone,
  wholeNumber,
} from '../validation';
import { PRIORITIES, TODO_LIMITS as LIMITS } from './records';
import type { TodoFields, TodoPermissions } from './records';

export const stepTitle = () => filledText(LIMITS.title);

/** With the `id` of a step that is there, it keeps that step's tick unless `done` says otherwise. */
const stepSchema = shape({ id: id(), title: stepTitle().required(), done: flag() });
export type StepInput = InferType<typeof stepSchema>;

export type FieldName = keyof TodoFields;

interface Field<Value> {
  schema: AnySchema;
  /** Its value in a to-do that has nothing filled in. */
  blank: Value;
  /** What someone must be allowed, to change it. */
  needs: keyof TodoPermissions;
  /** Whether the timeline gives its old and new value, or only says that it changed. */
  timeline: 'quoted' | 'named';
  /** Whether the edit form has it. */
  inForm: boolean;
}

/**
 * Every field that a caller can set. Requests, permissions, the timeline, the form's values and the
 * stored columns follow from this table.
 */
export const TODO_FIELDS = {
  title: {
    schema: filledText(LIMITS.title),
    blank: '',
    needs: 'revise',
    timeline: 'quoted',
    inForm: true,
  },
  notes: {
    schema: text(LIMITS.notes).nullable(),
    blank: null,
    needs: 'revise',
    timeline: 'named',
    inForm: true,
  },
  assigneeId: {
    schema: id().nullable(),
    blank: null,
    needs: 'revise',
    timeline: 'quoted',
    inForm: true,
  },
  due: { schema: day().nullable(), blank: null, needs: 'edit', timeline: 'quoted', inForm: true },
  dueTime: {
    schema: timeOfDay().nullable(),
    blank: null,
    needs: 'edit',
    timeline: 'quoted',
    inForm: true,
  },
  timeZone: { schema: timeZone(), blank: 'UTC', needs: 'edit', timeline: 'quoted', inForm: false },
  priority: {
    schema: choice(PRIORITIES).nullable(),
    blank: null,
    needs: 'revise',
    timeline: 'quoted',
    inForm: true,
  },
  labels: {
    schema: listOf(filledText(LIMITS.label).required(), LIMITS.labels).nullable(),
    blank: [],
    needs: 'revise',
    timeline: 'quoted',
    inForm: true,
  },
  steps: {
    schema: listOf(stepSchema, LIMITS.steps).nullable(),
    blank: [],
    needs: 'work',
    timeline: 'named',
    inForm: false,
  },
  attachmentIds: {
    schema: attachmentIds().nullable(),
    blank: [],
    needs: 'work',
    timeline: 'named',
    inForm: false,
  },
  repeat: {
    schema: repeatSchema.optional().nullable().default(undefined),
    blank: null,
    needs: 'edit',
    timeline: 'quoted',
    inForm: true,
  },
  remindBeforeMin: {
    schema: wholeNumber(0, LIMITS.remindBeforeMin).nullable(),
    blank: null,
    needs: 'work',
    timeline: 'named',
    inForm: false,
  },
  listId: {
    schema: id().nullable(),
    blank: null,
    needs: 'relist',
    timeline: 'named',
    inForm: false,
  },
  sectionId: {
    schema: id().nullable(),
    blank: null,
    needs: 'revise',
    timeline: 'named',
    inForm: false,
  },
} satisfies { [Name in FieldName]: Field<TodoFields[Name]> };

type Table = typeof TODO_FIELDS;

export const FIELD_NAMES = Object.keys(TODO_FIELDS) as FieldName[];

/** The fields whose entries in the table have these values. */
export type FieldWith<Traits> = {
  [Name in FieldName]: Table[Name] extends Traits ? Name : never;
}[FieldName];

/** One column of the table, by field. */
export const fieldTraits = <Trait extends keyof Field<unknown>>(trait: Trait) =>
  Object.fromEntries(FIELD_NAMES.map((name) => [name, TODO_FIELDS[name][trait]])) as {
    [Name in FieldName]: Table[Name][Trait];
  };

export type FormField = FieldWith<{ inForm: true }>;
export const FORM_FIELDS = FIELD_NAMES.filter(
  (name): name is FormField => TODO_FIELDS[name].inForm,
);
