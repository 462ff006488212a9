import type { TodoStatus } from '@groupware/core/todos';
import type { StoredTodo } from './record';

type AsColumn<Value> = Value extends object ? string : Value;

/** Arrays and objects are JSON. The row is locked for every write, so two changes to one both stand. */
export type TodoColumns = { [Name in keyof StoredTodo]: AsColumn<StoredTodo[Name]> };

/** With what makes every view and search one index scan: see `rows.ts`. */
export interface TodoRow extends TodoColumns {
  /** Its status, unless it is in the trash or is staged by an import, where nobody sees it. */
  state: TodoStatus | 'trash' | 'staged';
  groupKey: string;
  sortKey: string;
  labelKeys: string;
  searchText: string;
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
