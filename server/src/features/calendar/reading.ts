import type { CalendarEvent } from '@groupware/core/calendar';
import type { Day } from '@groupware/core/time';
import { notFound } from '../../platform/errors';
import type { Acting, Actor, Scope } from '../../platform/work';
import { loadNames } from '../people';
import { timesOf } from './span';
import { attendeesOf, participantsOf } from './tables';
import type { EventRow } from './tables';
import { firstTurn, turnOn } from './turns';
import type { Turn } from './turns';

export const calendarsOf = (actor: Actor) => [actor.id, actor.workspaceId];

export const onMyCalendars = ({ db, actor }: Acting<Scope>) =>
  db.selectFrom('eventPlacements').select('eventId').where('calendarId', 'in', calendarsOf(actor));

export const visibleEvents = (scope: Acting<Scope>, ids: string[]) =>
  scope.db
    .selectFrom('events')
    .selectAll()
    .where('id', 'in', onMyCalendars(scope).where('eventId', 'in', ids));

export const findEvent = (scope: Acting<Scope>, id: string) =>
  visibleEvents(scope, [id]).executeTakeFirstOrThrow(() => notFound('event'));

/** Without a day, the event as it was given. */
export function requireTurn(event: EventRow, occurrence?: Day) {
  const turn = occurrence ? turnOn(event, occurrence) : firstTurn(event);
  if (!turn) throw notFound('event');
  return turn;
}

export const presentTurn = async (scope: Scope, turn: Turn) =>
  (await presenter(scope, [turn]))(turn);

export const presentEvent = (scope: Scope, event: EventRow) => presentTurn(scope, firstTurn(event));

export async function presenter(scope: Scope, turns: Turn[]) {
  const nameOf = await loadNames(scope, turns.flatMap(participantsOf));
  return (turn: Turn): CalendarEvent => {
    const { id, ownerId, title, place, notes, reminderMin, rule, timeZone, occurrence } = turn;
    const attendeeIds = attendeesOf(turn);
    const { start, end } = timesOf({ ...turn, ...turn.first });
    return {
      id,
      ownerId,
      owner: nameOf(ownerId),
      title,
      ...timesOf(turn),
      place,
      notes,
      repeat: rule ? { rule } : null,
      occurrence,
      series: timeZone ? { start, end, timeZone } : null,
      attendeeIds,
      attendees: attendeeIds.map(nameOf),
      reminderMin,
      workspaceWide: turn.workspaceWide === 1,
    };
  };
}
