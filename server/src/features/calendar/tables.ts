import { fold } from '@groupware/core/text';
import type { Day } from '@groupware/core/time';
import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';

/** The end is excluded. An all-day event runs between midnights in UTC, which stand for its days. */
export interface Span {
  startsAt: number;
  endsAt: number;
}

/** The span of a series is its first turn's. */
export interface EventRow extends Span {
  id: string;
  workspaceId: string;
  ownerId: string;
  title: string;
  allDay: Bit;
  place: string | null;
  notes: string | null;
  /** These three are null unless it repeats, and `lastDay` also if it never ends. */
  rule: string | null;
  timeZone: string | null;
  lastDay: Day | null;
  /** JSON. */
  cancelledDays: string;
  /** JSON. */
  attendeeIds: string;
  reminderMin: number | null;
  workspaceWide: Bit;
}

/** Puts an event on one calendar, so that a month is read from that calendar's rows alone. */
interface PlacementRow extends Span {
  eventId: string;
  /** A user's id, or the workspace's for an event that everyone sees. */
  calendarId: string;
  /** Null unless it repeats. */
  seriesEndsAt: number | null;
}

declare module '../../platform/database' {
  interface Tables {
    events: EventRow & { searchText: string };
    eventPlacements: PlacementRow;
  }
}

export const migrations: Migrations = {
  async '090-calendar'(schema) {
    const span = { startsAt: 'bigint not null', endsAt: 'bigint not null' };
    await schema.createTable('events', {
      id: 'text primary key',
      workspaceId: 'text not null references workspaces',
      ownerId: 'text not null references users',
      title: 'text not null',
      ...span,
      allDay: 'smallint not null',
      place: 'text',
      attendeeIds: 'text not null',
      reminderMin: 'bigint',
      workspaceWide: 'smallint not null',
    });
    await schema.createTable(
      'eventPlacements',
      {
        eventId: 'text not null references events on delete cascade',
        calendarId: 'text not null',
        ...span,
      },
      { primaryKey: ['eventId', 'calendarId'] },
    );
    await schema.createIndex('eventPlacements', ['calendarId', 'endsAt', 'startsAt', 'eventId']);
  },

  async '385-repeating-events'(schema) {
    for (const column of ['notes', 'rule', 'timeZone', 'lastDay']) {
      await schema.addColumn('events', column, 'text');
    }
    await schema.addColumn('events', 'cancelledDays', "text not null default '[]'");
    await schema.addColumn('eventPlacements', 'seriesEndsAt', 'bigint');
    await schema.createIndex('eventPlacements', ['calendarId', 'seriesEndsAt'], {
      onlyWith: 'seriesEndsAt',
    });
  },

  async '403-search-events'(schema) {
    await schema.addColumn('events', 'searchText', "text not null default ''");
    await schema.fill('events', (event) => ({ searchText: searchTextOf(event) }));
  },
};

export const attendeesOf = (event: EventRow) => JSON.parse(event.attendeeIds) as string[];

export const cancelledDaysOf = (event: EventRow) => JSON.parse(event.cancelledDays) as Day[];

export const participantsOf = (event: EventRow) => [event.ownerId, ...attendeesOf(event)];

/** What a search finds an event by, besides its title. */
export const detailsOf = ({ place, notes }: EventRow) => [place, notes].filter(Boolean).join('\n');

export const searchTextOf = (event: EventRow) => fold(`${event.title}\n${detailsOf(event)}`);
