import type { Instant } from '@groupware/core/time';
import { DAY, toInstant } from '@groupware/core/time';
import type { Step } from '@groupware/core/todos';
import { parseRule } from '@groupware/core/todos';
import ICAL from 'ical.js';
import type { Acting, Scope } from '../../../platform/work';
import { inExportOrder, myDueSpans } from '../../todos';
import type { ExportedTodo } from '../../todos';
import { OWN, PRIORITY_NUMBERS, UID_SUFFIX } from './names';
import { standardRule } from './standardRule';
import { zoneDefinition } from './zoneDefinition';

/** How far past the last due moment a zone's clock changes are listed, for repeats. */
const ZONE_REACH = 10 * 365 * DAY;

/** A property in jCal form: its name, parameters, type and value. */
type Property = [string, Record<string, string>, string, unknown];

const text = (name: string, value: string | null): Property[] =>
  value ? [[name, {}, 'text', value.replace(/\r\n?/g, '\n')]] : [];

/** Written as it is, with nothing escaped. */
const verbatim = (name: string, value: string): Property => [name, {}, 'unknown', value];

const moment = (name: string, instant: Instant | null): Property[] =>
  instant ? [[name, {}, 'date-time', `${instant.slice(0, 19)}Z`]] : [];

const serialised = (name: string, properties: Property[], children: unknown[] = []) =>
  `${new ICAL.Component([name, properties, children]).toString()}\r\n`;

export async function* writeFile(scope: Acting<Scope>) {
  const stamp = moment('dtstamp', toInstant(scope.now));
  yield 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Groupware//To-dos//EN\r\n';
  for (const { timeZone, from, to } of await myDueSpans(scope)) {
    yield `${zoneDefinition(timeZone, from - DAY, to + ZONE_REACH).toString()}\r\n`;
  }
  for await (const todos of inExportOrder(scope)) {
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
  return [
    ...basics(todo.id, todo.title, todo.status === 'done'),
    ...text('description', todo.notes),
    ...moment('created', todo.createdAt),
    ...moment('completed', todo.doneAt),
    ...priority,
    ...todo.labels.flatMap((label) => text('categories', label)),
    ...scheduleOf(todo),
  ];
}

function scheduleOf({ due, dueTime, timeZone, repeat, anchor }: ExportedTodo): Property[] {
  if (!due) return [];
  const dated = (name: string): Property =>
    dueTime
      ? [name, { tzid: timeZone }, 'date-time', `${due}T${dueTime}:00`]
      : [name, {}, 'date', due];
  const rule = repeat && parseRule(repeat.rule);
  if (!repeat || !rule || !anchor) return [dated('due')];
  return [
    dated('dtstart'),
    dated('due'),
    ['rrule', {}, 'recur', standardRule(rule, anchor, dueTime ? timeZone : undefined).toJSON()],
    verbatim(OWN.rule, repeat.rule),
    verbatim(OWN.from, repeat.from),
    verbatim(OWN.nonWorkingDay, repeat.nonWorkingDay),
    verbatim(OWN.anchor, anchor),
  ];
}

function alarmsOf({ title, dueTime, remindBeforeMin }: ExportedTodo) {
  if (!dueTime || remindBeforeMin === null) return [];
  const trigger: Property = ['trigger', { related: 'END' }, 'duration', `-PT${remindBeforeMin}M`];
  return [['valarm', [...text('action', 'DISPLAY'), ...text('description', title), trigger], []]];
}
