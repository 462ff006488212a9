import { DAY, toInstant } from '@groupware/core/time';
import type { Step } from '@groupware/core/todos';
import { parseRule } from '@groupware/core/repeats';
import { moment, serialised, text, verbatim } from '../../../platform/ical';
import type { Property } from '../../../platform/ical';
import type { ExportedTodo, TodoExport } from '../../todos';
import { otherWayRound } from '../alarms';
import { OWN, PRIORITY_NUMBERS, UID_SUFFIX } from './names';
import { standardRule } from './standardRule';
import { zoneDefinition } from './zoneDefinition';

/** How far past the last due moment a zone's clock changes are listed, for repeats. */
const ZONE_REACH = 10 * 365 * DAY;

export async function* writeFile(source: TodoExport) {
  const stamp = moment('dtstamp', toInstant(source.scope.now));
  yield 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Groupware//To-dos//EN\r\n';
  for (const { timeZone, from, to } of await source.dueSpans()) {
    yield `${zoneDefinition(timeZone, from - DAY, to + ZONE_REACH).toString()}\r\n`;
  }
  for await (const todos of source.batches()) {
    for (const todo of todos) {
      yield serialised('vtodo', [...stamp, ...propertiesOf(todo)], alarmsOf(todo));
      for (const step of todo.steps) yield serialised('vtodo', [...stamp, ...subTask(todo, step)]);
    }
  }
  yield 'END:VCALENDAR\r\n';
}

const basics = (id: string, title: string, done: boolean) => [
  ...text('uid', id + UID_SUFFIX),
  ...text('summary', title),
  ...text('status', done ? 'COMPLETED' : 'NEEDS-ACTION'),
];

const subTask = (parent: ExportedTodo, { id, title, done }: Step) => [
  // A repeat hands its steps on, ids and all.
  ...basics(`${parent.id}-${id}`, title, done),
  ...text('related-to', parent.id + UID_SUFFIX),
];

function propertiesOf(todo: ExportedTodo): Property[] {
  const priority: Property[] = todo.priority
    ? [['priority', {}, 'integer', PRIORITY_NUMBERS[todo.priority]]]
    : [];
  // Readers take a comma after a backslash as escaped, even if that backslash is itself.
  const labels = todo.labels.map((label) => label.replace(/\\$/, '$& '));
  // On one line: todoman stops reading a file at a to-do that has two.
  const categories: Property[] = labels.length > 0 ? [['categories', {}, 'text', ...labels]] : [];
  return [
    ...basics(todo.id, todo.title, todo.status === 'done'),
    ...text('description', todo.notes),
    ...moment('created', todo.createdAt),
    ...moment('completed', todo.doneAt),
    ...priority,
    ...categories,
    ...scheduleOf(todo),
    ...teamworkOf(todo),
  ];
}

const teamworkOf = ({ assignee, section, comments }: ExportedTodo): Property[] => [
  ...(assignee ? [attendee(assignee)] : []),
  ...text(OWN.section, section),
  ...comments.flatMap((comment) => text('comment', comment)),
];

const attendee = ({ name, email }: { name: string; email: string }): Property => [
  'attendee',
  { cn: name },
  'cal-address',
  `mailto:${email}`,
];

function scheduleOf({ due, dueTime, timeZone, repeat, anchor }: ExportedTodo): Property[] {
  if (!due) return [];
  const dated = (name: string, time = dueTime): Property =>
    time ? [name, { tzid: timeZone }, 'date-time', `${due}T${time}:00`] : [name, {}, 'date', due];
  const rule = repeat && parseRule(repeat.rule);
  if (!repeat || !rule || !anchor) return [dated('due')];
  // A rule counts from a start, which must come before the due moment. A start on an earlier day
  // would move the rule's days, so with no earlier time on its own day a to-do goes without.
  const start = dueTime && dueTime > '00:00' ? [dated('dtstart', '00:00')] : [];
  return [
    ...start,
    dated('due'),
    ['rrule', {}, 'recur', standardRule(rule, anchor, dueTime ? timeZone : undefined).toJSON()],
    verbatim(OWN.rule, repeat.rule),
    verbatim(OWN.from, repeat.from),
    verbatim(OWN.nonWorkingDay, repeat.nonWorkingDay),
    verbatim(OWN.anchor, anchor),
  ];
}

function alarmsOf({ title, due, dueTime, remindBeforeMin }: ExportedTodo) {
  if (!due || remindBeforeMin === null) return [];
  const after = otherWayRound(remindBeforeMin, dueTime !== null);
  const offset = `${after < 0 ? '-' : ''}PT${Math.abs(after)}M`;
  const trigger: Property = ['trigger', { related: 'END' }, 'duration', offset];
  return [['valarm', [...text('action', 'DISPLAY'), ...text('description', title), trigger], []]];
}
