import type { PersonRef } from '../people';
import type { Instant } from '../time';

export interface CalendarEvent {
  id: string;
  ownerId: string;
  owner: PersonRef;
  title: string;
  /** Days, both included, for an all-day event; otherwise instants. */
  start: string;
  end: string;
  allDay: boolean;
  place: string | null;
  /** Never holds the owner. */
  attendeeIds: string[];
  attendees: PersonRef[];
  reminderMin: number | null;
  /** Everyone in the workspace sees it. */
  workspaceWide: boolean;
}

/** An all-day event has no start time, so its reminder counts back from this one. */
export const ALL_DAY_REMINDER_TIME = '09:00';

/** A secret address from which a calendar app reads someone's events and due to-dos. */
export interface CalendarFeed {
  createdAt: Instant;
  /** To the hour. */
  lastReadAt: Instant | null;
}
