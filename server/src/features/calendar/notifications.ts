import { turnPath } from '@groupware/core/calendar';
import type { Day } from '@groupware/core/time';
import type { Acting, Work } from '../../platform/work';
import { byId, defineNotifications, gone, refIdsOf, rewordNotifications } from '../notifications';
import { changesBetween, describeChanges, describeStart } from './changes';
import type { Changes, Start } from './changes';
import { visibleEvents } from './reading';
import { attendeesOf } from './tables';
import type { EventRow } from './tables';
import { currentTurn, placedOn } from './turns';
import type { Turn } from './turns';

/** As it stood when it was taken from them. With `isOneTurn`, the rest of its series goes ahead. */
type Cancellation = Start & { title: string; goesAhead: boolean; isOneTurn?: boolean };

type EventNews =
  | { kind: keyof typeof TITLES; occurrence?: Day | null; changes?: Changes }
  | ({ kind: 'event_cancelled' } & Cancellation);

const quoted = (title?: string) => (title === undefined ? 'an event' : `“${title}”`);

const TITLES = {
  event_invited: (by: string, title?: string) => `${by} invited you to ${quoted(title)}`,
  event_moved: (by: string, title?: string) => `${by} moved ${quoted(title)}`,
  event_passed: (by: string, title?: string) =>
    `${by} has left, and you now organise ${quoted(title)}`,
  event_reminder: (_: string, title = 'an event') => `Reminder: ${title}`,
};

const deedOf = ({ goesAhead, isOneTurn }: Cancellation) =>
  goesAhead ? 'took you off' : isOneTurn ? 'cancelled one date of' : 'cancelled';

export const aboutEvent = defineNotifications<EventNews>('event', {
  home: '/calendar',
  async describe(scope, rows) {
    const { timeZone } = scope.actor;
    const events = byId(await visibleEvents(scope, refIdsOf(rows)).execute());
    return (news) => {
      if (news.kind === 'event_cancelled') {
        return {
          title: `${news.by} ${deedOf(news)} ${quoted(news.title)}`,
          body: describeStart(news, timeZone),
          link: '/calendar',
        };
      }
      const event = events.get(news.refId);
      const title = TITLES[news.kind](news.by, event?.title);
      if (!event) return gone(title);
      const day = event.rule ? (news.occurrence ?? null) : null;
      const turn = day ? placedOn(event, day) : currentTurn(event, scope.now);
      const parts = news.changes
        ? describeChanges(news.changes, event, timeZone)
        : [describeStart(turn, timeZone), event.rule && !day && 'Repeats', event.place];
      const link = turnPath({ id: event.id, occurrence: day });
      return { title, body: parts.filter(Boolean).join(' · '), link };
    };
  },
});

const cancellationOf = ({ id: refId, title, startsAt, allDay }: EventRow) =>
  ({ kind: 'event_cancelled', refId, title, startsAt, allDay, goesAhead: false }) as const;

export const tellOfCancelledTurn = (work: Acting<Work>, turn: Turn) =>
  aboutEvent.notify(work, attendeesOf(turn), { ...cancellationOf(turn), isOneTurn: true });

/** `before` is absent for a new event, and `after` for a cancelled one. */
export async function tellAttendees(work: Acting<Work>, before?: EventRow, after?: EventRow) {
  const were = before ? attendeesOf(before) : [];
  const are = after ? attendeesOf(after) : [];
  if (before) {
    await rewordNotifications(work, [before.id]);
    await aboutEvent.notify(
      work,
      were.filter((id) => !are.includes(id)),
      { ...cancellationOf(currentTurn(before, work.now)), goesAhead: Boolean(after) },
    );
  }
  if (!after) return;
  const added = are.filter((id) => !were.includes(id));
  await aboutEvent.notify(work, added, { kind: 'event_invited', refId: after.id });
  const changes = before && changesBetween(before, after, work.now);
  if (changes) {
    const kept = are.filter((id) => were.includes(id));
    await aboutEvent.notify(work, kept, { kind: 'event_moved', refId: after.id, changes });
  }
}
