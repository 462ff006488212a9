import type { PersonRef } from '../people';
import type { Day, Instant } from '../time';

/** An event, or one turn of a series. Every turn has the series' id. */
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
  notes: string | null;
  /** An iCalendar rule, such as `FREQ=WEEKLY;BYDAY=MO`. */
  repeat: { rule: string } | null;
  /** This turn's first day in the series' zone; null if the event does not repeat. */
  occurrence: Day | null;
  /** The times of the first turn, which are what a change sets, and the zone that all keep to. */
  series: { start: string; end: string; timeZone: string } | null;
  /** Never holds the owner. */
  attendeeIds: string[];
  attendees: PersonRef[];
  reminderMin: number | null;
  /** Everyone in the workspace sees it. */
  workspaceWide: boolean;
}

/** The app's address of one turn, which also tells it from every other. */
export const turnPath = ({ id, occurrence }: Pick<CalendarEvent, 'id' | 'occurrence'>) =>
  occurrence ? `/events/${id}?occurrence=${occurrence}` : `/events/${id}`;

/** An all-day event has no start time, so its reminder counts back from this one. */
export const ALL_DAY_REMINDER_TIME = '09:00';

/** A secret address from which a calendar app reads someone's events and due to-dos. */
export interface CalendarFeed {
  createdAt: Instant;
  /** To the hour. */
  lastReadAt: Instant | null;
}
