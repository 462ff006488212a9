import type { Day } from '@groupware/core/time';
import type { Extension, Repeat, Step } from '@groupware/core/todos';
import type { Db } from '../../../platform/database';
import { noChangeTo } from '../../../platform/database/updates';
import { prepared } from '../../../platform/database/prepared';
import { notFound } from '../../../platform/errors';
import type { Acting, Scope, Work } from '../../../platform/work';
import type { TodoRow } from './tables';

/** A repeat with its place in the calendar. */
export interface Series {
  repeat: Repeat;
  /** The day that the rule counts from, which is how a 31st outlives February. */
  anchor: Day;
  /** The day that the rule gave this to-do, before a holiday or a person moved it. */
  ruleDay: Day;
}

const READ_COLUMNS = [
  'id',
  'creatorId',
  'assigneeId',
  'title',
  'notes',
  'status',
  'priority',
  'due',
  'dueTime',
  'timeZone',
  'originalDue',
  'nextId',
  'remindBeforeMin',
  'reminderChosen',
  'blockedBy',
  'commentCount',
  'createdAt',
  'doneAt',
  'deletedAt',
  'version',
  'labels',
  'steps',
  'attachmentIds',
  'series',
  'extension',
  'source',
  'dueAt',
  'overdueAt',
  'remindAt',
] as const;
type ReadRow = Pick<TodoRow, (typeof READ_COLUMNS)[number]>;

interface JsonFields {
  attachmentIds: string[];
  labels: string[];
  steps: Step[];
  series: Series | null;
  extension: Extension | null;
}

export type StoredTodo = Omit<ReadRow, keyof JsonFields> & JsonFields;

export const fromRow = (row: ReadRow): StoredTodo => ({
  ...row,
  labels: JSON.parse(row.labels) as string[],
  steps: JSON.parse(row.steps) as Step[],
  attachmentIds: JSON.parse(row.attachmentIds) as string[],
  series: row.series === null ? null : (JSON.parse(row.series) as Series),
  extension: row.extension === null ? null : (JSON.parse(row.extension) as Extension),
});

export const selectTodos = (db: Db) => db.selectFrom('todos').select(READ_COLUMNS);

/** Holds the rows, so that two writes at once both stand. */
export const todosForUpdate = (db: Db) =>
  db.updateTable('todos').set(noChangeTo('version')).returning(READ_COLUMNS);

/** A to-do exists for its creator and its assignee; in the trash, for its creator alone. */
export const isVisibleTo = (todo: StoredTodo, userId: string) =>
  todo.creatorId === userId || (todo.assigneeId === userId && todo.deletedAt === null);

function existing(todo: StoredTodo | undefined): StoredTodo {
  if (todo?.deletedAt !== null) throw notFound('to-do');
  return todo;
}

export async function findTodo({ db, actor }: Acting<Scope>, id: string) {
  const row = await selectTodos(db)
    .where('id', '=', id)
    .where((todo) => todo.or({ creatorId: actor.id, assigneeId: actor.id }))
    .executeTakeFirst();
  return existing(row && fromRow(row));
}

/** Holds those of these to-dos that the caller can see, the trash included. */
export async function visibleTodosForUpdate({ db, actor }: Acting<Work>, ids: string[]) {
  const rows = await todosForUpdate(db)
    .where('id', 'in', ids)
    .where((todo) => todo.or({ creatorId: actor.id, assigneeId: actor.id }))
    .execute();
  return rows.map(fromRow).filter((todo) => isVisibleTo(todo, actor.id));
}

const oneForUpdate = prepared((db, { id, me }: { id: string; me: string }) =>
  todosForUpdate(db)
    .where('id', '=', id)
    .where((todo) => todo.or({ creatorId: me, assigneeId: me })),
);

export async function todoForUpdate({ db, actor }: Acting<Work>, id: string) {
  const [row] = await oneForUpdate(db, { id, me: actor.id });
  return existing(row && fromRow(row));
}
