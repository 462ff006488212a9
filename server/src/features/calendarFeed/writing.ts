import { MAX_PAGE_SIZE } from '@groupware/core/api';
import type { Page, PageQuery } from '@groupware/core/api';
import type { CalendarEvent } from '@groupware/core/calendar';
import { addDays, toInstant } from '@groupware/core/time';
import type { Day } from '@groupware/core/time';
import type { Todo } from '@groupware/core/todos';
import { wallClock } from '../../platform/clock';
import { moment, serialised, text } from '../../platform/ical';
import type { Property } from '../../platform/ical';
import type { Acting, Scope } from '../../platform/work';
import { listEvents } from '../calendar';
import { listTodos } from '../todos';

const DAYS_BACK = 60;
const DAYS_AHEAD = 365;

const HEAD = [
  'BEGIN:VCALENDAR',
  'VERSION:2.0',
  'PRODID:-//Groupware//Calendar//EN',
  'X-WR-CALNAME:Groupware',
  'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
  '',
].join('\r\n');

async function* everyItem<Item>(list: (page: PageQuery) => Promise<Page<Item>>) {
  let cursor: string | undefined;
  do {
    const page = await list({ cursor, limit: String(MAX_PAGE_SIZE) });
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** Titles, times and places only: calendar apps keep their copy on other people's servers. */
export async function* writeFeed(scope: Acting<Scope>) {
  const today = wallClock(scope.now, scope.actor.timeZone).day;
  const [from, to] = [addDays(today, -DAYS_BACK), addDays(today, DAYS_AHEAD)];
  const entry = (properties: Property[]) =>
    serialised('vevent', [...moment('dtstamp', toInstant(scope.now)), ...properties]);

  yield HEAD;
  for await (const event of everyItem((page) => listEvents(scope, { ...page, from, to }))) {
    yield entry(ofEvent(event));
  }
  for await (const todo of everyItem((page) => listTodos(scope, { ...page, dueTo: to }))) {
    if (todo.due) yield entry(ofTodo(todo, todo.due));
  }
  yield 'END:VCALENDAR\r\n';
}

const wholeDays = (first: Day, last: Day): Property[] => [
  ['dtstart', {}, 'date', first],
  ['dtend', {}, 'date', addDays(last, 1)],
];

const ofEvent = ({ id, occurrence, title, place, allDay, start, end }: CalendarEvent) => [
  ...text('uid', `event-${occurrence ? `${id}-${occurrence}` : id}@groupware`),
  ...text('summary', title),
  ...text('location', place),
  ...(allDay ? wholeDays(start, end) : [...moment('dtstart', start), ...moment('dtend', end)]),
];

/** As an event, since subscriptions ignore `VTODO`. It does not make its day look busy. */
const ofTodo = ({ id, title, dueAt }: Todo, due: Day) => [
  ...text('uid', `todo-${id}@groupware`),
  ...text('summary', title),
  ...text('transp', 'TRANSPARENT'),
  ...(dueAt ? moment('dtstart', dueAt) : wholeDays(due, due)),
];
