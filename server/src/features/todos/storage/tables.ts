import type { TodoStatus } from '@groupware/core/todos';
import type { StoredTodo } from './record';

type AsColumn<Value> = Value extends object ? string : Value;

/** Arrays and objects are JSON. The row is locked for every write, so two changes to one both stand. */
export type TodoColumns = {
  [Name in Exclude<keyof StoredTodo, 'list'>]: AsColumn<StoredTodo[Name]>;
};

/** With what makes every view and search one index scan: see `rows.ts`. */
export interface TodoRow extends TodoColumns {
  /** Its status, unless it is in the trash or is staged by an import, where nobody sees it. */
  state: TodoStatus | 'trash' | 'staged';
  groupKey: string;
  /** In a list, its assignee's id or `NOBODY`, since a page's position cannot be null. */
  personKey: string | null;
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

/** How many of an audience's to-dos outside the trash have a label. */
export interface LabelRow {
  /** A person or a list. */
  audienceId: string;
  label: string;
  uses: number;
}

declare module '../../../platform/database' {
  interface Tables {
    todos: TodoRow;
    todoEntries: EntryRow;
    todoLabelUses: LabelRow;
  }
}
