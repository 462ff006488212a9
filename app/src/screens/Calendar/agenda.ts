import type { DayRange } from '@groupware/core/calendar';
import type { Day, Instant } from '@groupware/core/time';
import type { UseQueryResult } from '@tanstack/react-query';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../styles/palettes';

/** Anything that the calendar shows on a day. */
export interface AgendaEntry {
  id: string;
  title: string;
  detail: string;
  days: DayRange;
  /** Null for what has no time of day. */
  startsAt: Instant | null;
  /** Absent for what takes no time, such as a deadline. */
  endsAt?: Instant;
  icon: IconName;
  /** The colour of its icon, and of its mark in the month. */
  tone: Tone;
  /** Turns its day's number red. */
  isDayOff?: boolean;
  /** The path that a tap opens. */
  link?: string;
}

/** One kind of entry, with the queries that it comes from. */
export interface AgendaSource {
  entries: AgendaEntry[];
  queries: Pick<UseQueryResult, 'data' | 'error' | 'refetch'>[];
}

export type EntriesOn = (day: Day) => AgendaEntry[];
