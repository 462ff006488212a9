import type { DayRange } from '../leave';
import type { PersonRef } from '../people';
import type { Day } from '../time';

export const SOURCE_KINDS = ['message', 'mail', 'post'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

/** What a to-do was made from. */
export interface TodoSource {
  kind: SourceKind;
  id: string;
}

export interface SourceLink extends TodoSource {
  /** The path in the app that opens it. */
  link: string;
}

/** Approved leave, without its type or reason. */
export interface Absence extends DayRange {
  person: PersonRef;
}

/** Why a day is a poor one for a to-do. */
export interface DayWarning {
  day: Day;
  holiday: string | null;
  absences: Absence[];
  /** The last working day before it on which nobody asked about is away; null if that is past. */
  dayBefore: Day | null;
}

/** Why a plan is a poor one. `day` is on the assignee's calendar, and `dayBefore` on the plan's. */
export interface PlanWarning extends DayWarning {
  /** Its place among the plans that were asked about. */
  plan: number;
  /** What would be past at once. */
  past: 'due' | 'reminder' | null;
}
