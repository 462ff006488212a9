import type { Acting, Work } from '../../platform/work';
import { byId, defineNotifications, gone, refIdsOf, rewordNotifications } from '../notifications';
import { visibleEvents } from './reading';
import { hasMoved } from './span';
import { attendeesOf } from './tables';
import type { EventRow } from './tables';

type Start = Pick<EventRow, 'startsAt' | 'allDay'>;

type EventNews =
  | { kind: keyof typeof TITLES }
  /** As it stood when it was taken from them. */
  | ({ kind: 'event_cancelled'; title: string; goesAhead: boolean } & Start);

const quoted = (title?: string) => (title === undefined ? 'an event' : `“${title}”`);

const TITLES = {
  event_invited: (by: string, title?: string) => `${by} invited you to ${quoted(title)}`,
  event_moved: (by: string, title?: string) => `${by} moved ${quoted(title)}`,
  event_reminder: (_: string, title = 'an event') => `Reminder: ${title}`,
};

const describeStart = ({ allDay, startsAt }: Start, timeZone: string) =>
  new Date(startsAt).toLocaleString('en-GB', {
    dateStyle: 'medium',
    ...(allDay ? { timeZone: 'UTC' } : { timeStyle: 'short', timeZone }),
  });

export const aboutEvent = defineNotifications<EventNews>('event', {
  home: '/calendar',
  async describe(scope, rows) {
    const { timeZone } = scope.actor;
    const events = byId(await visibleEvents(scope, refIdsOf(rows)).execute());
    return (news) => {
      if (news.kind === 'event_cancelled') {
        return {
          title: `${news.by} ${news.goesAhead ? 'took you off' : 'cancelled'} ${quoted(news.title)}`,
          body: describeStart(news, timeZone),
          link: '/calendar',
        };
      }
      const event = events.get(news.refId);
      const title = TITLES[news.kind](news.by, event?.title);
      if (!event) return gone(title);
      const body = [describeStart(event, timeZone), event.place].filter(Boolean).join(' · ');
      return { title, body, link: `/events/${event.id}` };
    };
  },
});

/** `before` is absent for a new event, and `after` for a cancelled one. */
export async function tellAttendees(work: Acting<Work>, before?: EventRow, after?: EventRow) {
  const were = before ? attendeesOf(before) : [];
  const are = after ? attendeesOf(after) : [];
  if (before) {
    const { id: refId, title, startsAt, allDay } = before;
    await rewordNotifications(work, [refId]);
    await aboutEvent.notify(
      work,
      were.filter((id) => !are.includes(id)),
      { kind: 'event_cancelled', refId, title, startsAt, allDay, goesAhead: Boolean(after) },
    );
  }
  if (!after) return;
  const added = are.filter((id) => !were.includes(id));
  await aboutEvent.notify(work, added, { kind: 'event_invited', refId: after.id });
  if (before && (hasMoved(before, after) || before.place !== after.place)) {
    const kept = are.filter((id) => were.includes(id));
    await aboutEvent.notify(work, kept, { kind: 'event_moved', refId: after.id });
  }
}
