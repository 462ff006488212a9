import type { PersonRef } from '../people';
import type { Instant } from '../time';
import type { FieldWith } from './fields';
import type { Extension, TodoFields } from './records';

export type QuotedField = Exclude<FieldWith<{ timeline: 'quoted' }>, 'assigneeId'>;

/** One field's change. Long fields say only that they changed. */
export type FieldChange =
  | {
      [Field in QuotedField]: { field: Field; from: TodoFields[Field]; to: TodoFields[Field] };
    }[QuotedField]
  | { field: 'assigneeId'; from: string | null; to: string | null; toName?: string }
  | { field: FieldWith<{ timeline: 'named' }> };

export interface Progress {
  done: string | null;
  next: string | null;
  blockedBy: string | null;
}

export type EntryContent =
  | { kind: 'created' | 'repeated' | 'finished' | 'reopened' | 'deleted' | 'restored' }
  | { kind: 'changed'; changes: FieldChange[] }
  | { kind: 'step'; title: string; done: boolean }
  | { kind: 'comment'; text: string; mentions: string[] }
  | ({ kind: 'progress' } & Progress)
  | { kind: 'handedBack'; reason: string }
  | { kind: 'extension'; extension: Extension }
  | { kind: 'authorLeft' | 'leftList' | 'taken' };

/** One line of a to-do's timeline. */
export type TodoEntry = EntryContent & {
  id: string;
  todoId: string;
  authorId: string;
  author: PersonRef;
  createdAt: Instant;
};
