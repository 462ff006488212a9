import type { PersonRef } from '../../people';
import type { Day, TimeOfDay } from '../../time';
import type { Priority } from '../records';

export interface QuickAddContext {
  today: Day;
  people?: readonly PersonRef[];
  /** Labels already in use, whose spelling a typed one takes. */
  labels?: readonly string[];
  /** Keys of the chips that were tapped off. */
  refused?: readonly string[];
}

/** Fields of `POST /todos`. A repeat comes without `due` unless a day was typed. */
export interface QuickAddFields {
  due?: Day;
  dueTime?: TimeOfDay;
  assigneeId?: string;
  labels?: string[];
  priority?: Priority;
  repeat?: { rule: string; from?: 'done'; nonWorkingDay?: 'skip' | 'before' | 'after' };
}

export type ChipKind = 'due' | 'time' | 'assignee' | 'label' | 'priority' | 'repeat';

export interface Chip {
  /** Stays the same while the rest of the line is edited. */
  key: string;
  kind: ChipKind;
  /** What it took out of the title, as typed. */
  words: string;
  fields: QuickAddFields;
}

export interface QuickAdd {
  title: string;
  fields: QuickAddFields;
  chips: Chip[];
}

/** One way to say something. */
export interface Phrase {
  kind: ChipKind;
  /** Matches whole words. A group named `cue` holds a word that only leads in, such as "on". */
  pattern: RegExp;
  /** Gives nothing for words that fit the pattern and mean nothing, such as 30 February. */
  read(parts: Parts, context: QuickAddContext): QuickAddFields | undefined;
  /** Set for words that also occur in plain titles. */
  doubt?(parts: Parts): Doubt | undefined;
}

export type Parts = Partial<Record<string, string>>;

/**
 * What must hold for doubtful words to count. `last`: no title word follows them. `cued`: that,
 * and they have a lead-in word or stand beside a day, time or repeat.
 */
export type Doubt = 'last' | 'cued';
