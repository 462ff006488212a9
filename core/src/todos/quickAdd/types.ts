import type { Day, TimeOfDay } from '../../time';
import type { Repeat } from '../../repeats';
import type { Priority } from '../records';

/** A colleague or a list. */
export interface Named {
  id: string;
  name: string;
}

export interface Place {
  listId?: string;
  sectionId?: string;
}

export interface QuickAddContext {
  now: number;
  timeZone: string;
  /** What clocks in that zone show at a moment. */
  wallClock(epochMs: number): { day: Day; time: TimeOfDay };
  isWorkingDay(day: Day): boolean;
  people?: readonly Named[];
  lists?: readonly Named[];
  /** Where it goes, unless the line names another list. */
  place?: Place;
  /** Labels already in use, whose spelling a typed one takes. */
  labels?: readonly string[];
  /** Keys of the chips that were tapped: off, or on if they were only offered. */
  tapped?: readonly string[];
}

export interface Schedule {
  due?: Day;
  dueTime?: TimeOfDay;
  repeat?: Pick<Repeat, 'rule'> & Partial<Repeat>;
}

export interface QuickAddFields extends Schedule {
  assigneeId?: string;
  listId?: string;
  labels?: string[];
  priority?: Priority;
}

export type ChipKind = 'due' | 'time' | 'repeat' | 'assignee' | 'list' | 'label' | 'priority';

export interface Chip {
  kind: ChipKind;
  /** They stay the same while the rest of the line is edited. */
  keys: string[];
  /** Which of the line's words it takes out of the title. */
  places: number[];
  fields: QuickAddFields;
  /** For a chip that counts only once it is tapped: true until then. */
  isOffer?: boolean;
}

/** An `@name` or `+list` that fits none, or several. It stays in the title. */
export interface Doubt {
  kind: 'assignee' | 'list';
  /** As typed, without its sign. */
  name: string;
  candidates: Named[];
}

export interface Reading {
  title: string;
  fields: QuickAddFields;
  chips: Chip[];
  doubts: Doubt[];
}
