import type { EventQuery } from '@groupware/core/calendar';
import { MAX_EVENT_DAYS } from '@groupware/core/calendar';
import { addDays, DAY } from '@groupware/core/time';
import { momentOf } from '../../platform/clock';
import { cursorAt, pageSize, paginate, readCursor } from '../../platform/database/paging';
import { invalidField } from '../../platform/errors';
import type { Acting, Scope } from '../../platform/work';
import { onMyCalendars, presenter } from './reading';
import type { EventRow } from './tables';
import { firstTurn, turnsFrom } from './turns';
import type { Turn } from './turns';

const ORDER = ['startsAt', 'id'];

type Position = Pick<EventRow, 'startsAt' | 'id'>;

const compare = (a: Position, b: Position) =>
  a.startsAt - b.startsAt || (a.id < b.id ? -1 : Number(a.id > b.id));

/** The asked days as moments, by an event's `allDay`: on the caller's clock, and in UTC. */
type Windows = Record<0 | 1, { opens: number; closes: number }>;

/** Every turn that overlaps these days, as they fall in the caller's time zone. */
export async function listEvents(scope: Acting<Scope>, query: EventQuery) {
  if (query.to < query.from) throw invalidField('to', 'This cannot be before the first day.');
  const daysIn = (timeZone: string) => ({
    opens: momentOf(query.from, '00:00', timeZone),
    closes: momentOf(addDays(query.to, 1), '00:00', timeZone),
  });
  const windows = [daysIn(scope.actor.timeZone), daysIn('UTC')] as const;
  const singles = await paginate(scope, singlesIn(scope, windows), { by: ORDER }, query);
  const [startsAt = -Infinity, id = ''] = query.cursor
    ? (readCursor(scope, ORDER, query.cursor) as [number, string])
    : [];
  const series = await seriesIn(scope, windows).execute();

  const size = pageSize(query);
  const turns = earliest(size + 1, [
    singles.items.map(firstTurn).values(),
    ...series.map((event) => turnsIn(event, windows, { startsAt, id })),
  ]);
  const hasMore = turns.splice(size).length > 0 || singles.nextCursor !== null;
  const last = turns.at(-1);
  return {
    items: turns.map(await presenter(scope, turns)),
    nextCursor: hasMore && last ? cursorAt(scope, ORDER, [last.startsAt, last.id]) : null,
  };
}

/** A day of slack covers every zone. */
const startingBy = (scope: Acting<Scope>, windows: Windows) =>
  onMyCalendars(scope).where('startsAt', '<', windows[1].closes + DAY);

function singlesIn(scope: Acting<Scope>, windows: Windows) {
  // The limit on an event's length ends the index scan.
  const nearby = startingBy(scope, windows)
    .where('endsAt', '>', windows[1].opens - DAY)
    .where('endsAt', '<', windows[1].closes + (MAX_EVENT_DAYS + 1) * DAY);
  return scope.db
    .selectFrom('events')
    .selectAll()
    .where('id', 'in', nearby)
    .where('rule', 'is', null)
    .where((event) =>
      event.or(
        ([0, 1] as const).map((allDay) =>
          event('allDay', '=', allDay)
            .and('endsAt', '>', windows[allDay].opens)
            .and('startsAt', '<', windows[allDay].closes),
        ),
      ),
    );
}

function seriesIn(scope: Acting<Scope>, windows: Windows) {
  const running = startingBy(scope, windows).where('seriesEndsAt', '>', windows[1].opens - DAY);
  return scope.db.selectFrom('events').selectAll().where('id', 'in', running);
}

function* turnsIn(event: EventRow, windows: Windows, after: Position) {
  const { opens, closes } = windows[event.allDay];
  const length = event.endsAt - event.startsAt;
  for (const turn of turnsFrom(event, Math.max(opens - length + 1, after.startsAt))) {
    if (turn.startsAt >= closes) return;
    if (compare(turn, after) > 0) yield turn;
  }
}

/** Merges ordered sources, and works out no more of each than the page needs. */
function earliest(count: number, sources: Iterator<Turn>[]) {
  const headOf = (source: Iterator<Turn>) => {
    const next = source.next();
    return next.done ? [] : [{ turn: next.value, source }];
  };
  const heads = sources.flatMap(headOf);
  const turns: Turn[] = [];
  while (turns.length < count) {
    const head = heads.sort((a, b) => compare(b.turn, a.turn)).pop();
    if (!head) break;
    turns.push(head.turn);
    heads.push(...headOf(head.source));
  }
  return turns;
}
