import type { Priority, TodoStatus } from '@groupware/core/todos';
import type { Migrations } from '../../platform/database/migrations';

export interface TodoRow {
  id: string;
  creatorId: string;
  assigneeId: string;
  title: string;
  status: TodoStatus;
  priority: Priority | null;
  due: string | null;
  dueTime: string | null;
  timeZone: string;
  createdAt: number;
  doneAt: number | null;
  /** These three follow from the rest and the assignee's zone: see `schedule.ts`. */
  dueAt: number | null;
  overdueAt: number | null;
  sortKey: string;
}

declare module '../../platform/database' {
  interface Tables {
    todos: TodoRow;
  }
}

export const migrations: Migrations = {
  async '060-todos'(schema) {
    await schema.createTable('todos', {
      id: 'text primary key',
      creatorId: 'text not null references users',
      assigneeId: 'text not null references users',
      title: 'text not null',
      status: 'text not null',
      priority: 'text',
      due: 'text',
      dueTime: 'text',
      timeZone: 'text not null',
      createdAt: 'bigint not null',
      doneAt: 'bigint',
      dueAt: 'bigint',
      overdueAt: 'bigint',
      sortKey: 'text not null',
    });
    await schema.createIndex('todos', ['assigneeId', 'status', 'sortKey', 'id']);
    await schema.createIndex('todos', ['creatorId', 'status', 'assigneeId', 'sortKey', 'id']);
  },
};
