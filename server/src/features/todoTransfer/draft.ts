import type { DateOrder, Skipped } from '@groupware/core/imports';
import type { Day } from '@groupware/core/time';
import { parseRule } from '@groupware/core/repeats';
import { TODO_LIMITS } from '@groupware/core/todos';
import type { RepeatInput } from '@groupware/core/repeats';
import { quoted } from '../../platform/sheets/cells';
import type { ImportedTodo } from '../todos';

/** Who imports, and what they have chosen. */
export interface ReadContext {
  today: Day;
  timeZone: string;
  dateOrder?: DateOrder;
  /** Only a list has sections and assignees. */
  intoList?: boolean;
  /** Leaves words such as "every friday" unread. */
  withoutPhrases?: boolean;
}

export interface Reading {
  drafts: Draft[];
  ignoredColumns: string[];
}

/** What a row says, and is known by. */
export type Content = ImportedTodo & { dueWords?: string };

const SCALE_FAULTS = {
  Status: 'is not known to mean open or done',
  Priority: 'is not known to mean low, medium, high or urgent',
};

/** One to-do as it is read from a file, with whatever of it cannot be added. */
export class Draft {
  readonly todo: ImportedTodo;
  readonly leftOut: Skipped[] = [];
  /** Why the whole row is not added. */
  refusal?: string;
  /** Its id in the account that exported it. */
  sourceId?: string;
  /** Its list in the program that it comes from. */
  sourceList?: string;
  section?: string;
  /** Their address, name or both, surest first. */
  assignee?: string[];
  /** Set where its day depends on when it is read, as "tomorrow" does. */
  dueWords?: string;

  // These four are for `formerReadings`.
  hasPhrase = false;
  offScale?: Partial<Record<keyof typeof SCALE_FAULTS, string>>;
  formerly?: Partial<Content>;
  readonly formerDrafts: Draft[] = [];

  constructor(
    readonly row: number,
    title: string,
    notes = '',
  ) {
    this.todo = { title: title.trim(), notes };
  }

  get content(): Content {
    return { ...this.todo, dueWords: this.dueWords };
  }

  refuse(reason: string) {
    this.refusal ??= reason;
    return this;
  }

  leaveOut(field: string, reason: string, row = this.row) {
    this.leftOut.push({ row, field, reason });
  }

  /** For a value that has no place as it is written. */
  keepInNotes(field: string, value: string, fault: string) {
    this.todo.notes = [this.todo.notes, `${field}: ${value}`].filter(Boolean).join('\n');
    this.leaveOut(field, `${field} ${quoted(value)} ${fault}, so it is kept in the notes.`);
  }

  /** For a status or a priority on a scale that is not known. It is never guessed. */
  keepOffScale(field: keyof typeof SCALE_FAULTS, value: string) {
    this.offScale = { ...this.offScale, [field]: value };
    this.keepInNotes(field, value, SCALE_FAULTS[field]);
  }

  addLabels(labels: string[]) {
    for (const label of labels.map((typed) => typed.trim()).filter(Boolean)) {
      if (label.length <= TODO_LIMITS.label) (this.todo.labels ??= []).push(label);
      else this.keepInNotes('Label', label, `has more than ${TODO_LIMITS.label} characters`);
    }
  }

  /** Outside a list, a label stands in for a section. */
  fileUnder(section: string, { intoList }: ReadContext) {
    if (intoList) this.section = section;
    else this.addLabels([section]);
  }

  addComment(text: string, row = this.row) {
    if (text.length > TODO_LIMITS.comment) {
      const limit = TODO_LIMITS.comment.toLocaleString('en');
      this.leaveOut('Comment', `A comment has more than ${limit} characters.`, row);
    } else if (text.trim()) (this.todo.comments ??= []).push(text.trim());
  }

  /** A step has only a title and a tick, so the rest of a sub-task becomes a comment. */
  addStep(title: string, done: boolean, details: (string | null | undefined)[] = []) {
    (this.todo.steps ??= []).push({ title, done });
    const kept = details.filter((detail) => detail?.trim());
    if (kept.length > 0) this.addComment([`${title}:`, ...kept].join('\n'));
  }

  setRepeat(repeat: RepeatInput) {
    if (parseRule(repeat.rule)) this.todo.repeat = repeat;
    else this.keepInNotes('Repeat', repeat.rule, 'is not a repeat that a to-do can follow');
  }
}
