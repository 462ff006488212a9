import type { Day, TimeOfDay } from '@groupware/core/time';
import type { Priority, TodoStatus } from '@groupware/core/todos';
import type { Bit } from '../../../platform/database';
import type { Migrations } from '../../../platform/database/migrations';

export interface TodoRow {
  id: string;
  creatorId: string;
  assigneeId: string;
  title: string;
  notes: string | null;
  status: TodoStatus;
  priority: Priority | null;
  due: Day | null;
  dueTime: TimeOfDay | null;
  timeZone: string;
  originalDue: Day | null;
  nextId: string | null;
  remindBeforeMin: number | null;
  /** Until someone chooses, the reminder comes and goes with the time. */
  reminderChosen: Bit;
  blockedBy: string | null;
  commentCount: number;
  createdAt: number;
  doneAt: number | null;
  deletedAt: number | null;
  version: number;

  // JSON. The row is held for every write, so two changes to one list both stand.
  labels: string;
  steps: string;
  attachmentIds: string;
  series: string | null;
  extension: string | null;
  /** Never part of a presented to-do: see `sources.ts`. */
  source: string | null;

  // These follow from the rest and the assignee's zone: see `schedule.ts`.
  dueAt: number | null;
  overdueAt: number | null;
  remindAt: number | null;
  /** Nobody sees a staged one: see `staging.ts`. */
  shelf: TodoStatus | 'trash' | 'staged';
  groupKey: string;
  sortKey: string;
  labelKeys: string;
  searchText: string;
  searchBits: number;
}

export interface EntryRow {
  id: string;
  todoId: string;
  authorId: string;
  /** JSON. */
  content: string;
  createdAt: number;
}

/** How many of the to-dos that someone can see outside the trash have a label. */
export interface LabelRow {
  userId: string;
  label: string;
  uses: number;
}

declare module '../../../platform/database' {
  interface Tables {
    todos: TodoRow;
    todoEntries: EntryRow;
    todoLabels: LabelRow;
  }
}

export const migrations: Migrations = {
  async '060-todos'(schema) {
    await schema.createTable('todos', {
      id: 'text primary key',
      creatorId: 'text not null references users',
      assigneeId: 'text not null references users',
      status: 'text not null',
      priority: 'text',
      due: 'text',
      dueTime: 'text',
      timeZone: 'text not null',
      originalDue: 'text',
      nextId: 'text',
      remindBeforeMin: 'bigint',
      reminderChosen: 'smallint not null',
      blockedBy: 'text',
      commentCount: 'bigint not null',
      createdAt: 'bigint not null',
      doneAt: 'bigint',
      deletedAt: 'bigint',
      version: 'bigint not null',
      dueAt: 'bigint',
      overdueAt: 'bigint',
      remindAt: 'bigint',
      shelf: 'text not null',
      groupKey: 'text not null',
      sortKey: 'text not null',
      searchBits: 'bigint not null',
      series: 'text',
      extension: 'text',
      source: 'text',
      attachmentIds: 'text not null',
      labels: 'text not null',
      labelKeys: 'text not null',
      // Long values last, so that counting and filtering need not read past them.
      title: 'text not null',
      searchText: 'text not null',
      steps: 'text not null',
      notes: 'text',
    });
    const inOrder = ['sortKey', 'id', 'searchBits'];
    await schema.createIndex('todos', ['assigneeId', 'shelf', ...inOrder]);
    await schema.createIndex('todos', ['creatorId', 'shelf', 'groupKey', ...inOrder]);
    await schema.createIndex('todos', ['creatorId', 'shelf', 'groupKey', ...inOrder], {
      onlyWith: 'extension',
    });
    await schema.createIndex('todos', ['assigneeId', 'remindAt'], { onlyWith: 'remindAt' });
    await schema.createIndex('todos', ['deletedAt'], { onlyWith: 'deletedAt' });

    await schema.createTable('todoEntries', {
      id: 'text primary key',
      todoId: 'text not null references todos on delete cascade',
      authorId: 'text not null references users',
      content: 'text not null',
      createdAt: 'bigint not null',
    });
    await schema.createIndex('todoEntries', ['todoId', 'id']);

    await schema.createTable(
      'todoLabels',
      { userId: 'text not null references users', label: 'text not null', uses: 'bigint not null' },
      { primaryKey: ['userId', 'label'] },
    );
  },
};
