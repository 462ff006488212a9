import type { EntryContent } from '@groupware/core/todos';
import type { StoredTodo } from '../storage/record';
import type { EntryRow, TodoRow } from '../storage/tables';

/** What happens to one to-do. A new one has no `before`. */
export interface Change {
  before?: StoredTodo;
  after: StoredTodo;
  /** For its timeline, and the source of notifications. */
  entries: EntryContent[];
}

/** A change with all that is to be stored worked out. */
export interface ReadyChange extends Change {
  row: TodoRow;
  entryRows: EntryRow[];
}

export const unchanged = (todo: StoredTodo): Change => ({ before: todo, after: todo, entries: [] });
