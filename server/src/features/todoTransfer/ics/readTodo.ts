import { MINUTE } from '@groupware/core/time';
import { PRIORITIES } from '@groupware/core/todos';
import { quoted } from '../../../platform/sheets/cells';
import { minutesOf, setReminder } from '../alarms';
import type { Draft } from '../draft';
import type { Block, Component } from './components';
import { textOf, valuesOf } from './components';
import { epochOf, whenAt } from './moments';
import type { DateReader, When } from './moments';
import { OWN, PRIORITY_NUMBERS, UID_SUFFIX } from './names';
import { readRepeat } from './repeat';

/** What has no field in a to-do, and is worth keeping. */
const NOTED = { location: 'Location', url: 'Link' };

const STATUSES = ['', 'NEEDS-ACTION', 'IN-PROCESS', 'COMPLETED', 'CANCELLED'];

/** Fills a draft from one VTODO. */
export function readTodo(draft: Draft, component: Component, datesOf: DateReader) {
  const { todo } = draft;
  const text = (name: string) => textOf(component, name);
  if (text('uid').endsWith(UID_SUFFIX)) draft.sourceId = text('uid').slice(0, -UID_SUFFIX.length);
  const [start] = datesOf(component, 'dtstart');
  const due = datesOf(component, 'due')[0] ?? (start && dueFrom(start, component));
  if (due) {
    Object.assign(todo, { due: due.day, dueTime: due.time, timeZone: due.timeZone });
    const alarms = component.getAllSubcomponents('valarm');
    setReminder(
      draft,
      alarms.flatMap((alarm) => minutesAfterDue(alarm, due, start ?? due, datesOf)),
    );
    // Our own export has an alarm for every reminder.
    if (draft.sourceId && due.time) todo.remindBeforeMin ??= null;
  } else if (start) draft.keepInNotes('Start', start.day, 'is not a due day');

  const [completed] = datesOf(component, 'completed');
  const status = text('status').trim().toUpperCase();
  const isDone = status ? status === 'COMPLETED' : completed || text('percent-complete') === '100';
  if (isDone) Object.assign(todo, { status: 'done', doneAt: completed && epochOf(completed) });
  if (status === 'CANCELLED') draft.refuse('It was cancelled.');
  if (!STATUSES.includes(status)) {
    draft.leaveOut(
      'Status',
      `Status ${quoted(status)} is not iCalendar’s, so it is added as open.`,
    );
  }

  draft.addLabels(valuesOf(component, 'categories').map(String));
  for (const comment of valuesOf(component, 'comment')) draft.addComment(String(comment));
  for (const [name, field] of Object.entries(NOTED)) {
    if (text(name)) draft.keepInNotes(field, text(name), 'has no field of its own');
  }
  if (component.hasProperty('attach'))
    draft.leaveOut('Attachment', 'Its attachments are not added.');
  readRepeat(draft, component);
  draft.section = text(OWN.section) || undefined;
  const name = component.getFirstProperty('attendee')?.getFirstParameter('cn');
  draft.assignee = [text('attendee').replace(/^mailto:/i, ''), name ?? ''].filter(Boolean);
}

/** With no DUE, a to-do is due when its duration ends, or on each day of its repeat. */
function dueFrom(start: When, component: Component): When | undefined {
  const duration = textOf(component, 'duration');
  if (!duration) return component.hasProperty('rrule') ? start : undefined;
  const end = whenAt(epochOf(start) + minutesOf(duration) * MINUTE, start.timeZone);
  return { ...end, time: start.time && end.time };
}

/** From the text, since the library reads any word as 0, which is no priority. */
export function readPriority(draft: Draft, { source = '' }: Block) {
  const written = /^PRIORITY(?:;[^:\n]*)?:(.*)$/im.exec(source)?.[1]?.trim() || '0';
  if (!/^\+?0?\d$/.test(written)) {
    draft.leaveOut('Priority', `Priority ${quoted(written)} is not a number from 0 to 9.`);
  } else if (Number(written) > 0) {
    draft.todo.priority = PRIORITIES.find((each) => Number(written) <= PRIORITY_NUMBERS[each]);
  }
}

function minutesAfterDue(alarm: Component, due: When, start: When, datesOf: DateReader) {
  const trigger = alarm.getFirstProperty('trigger');
  // Apple marks "no alarm" with one that does nothing.
  if (!trigger || textOf(alarm, 'action') === 'NONE') return [];
  const beginningOf = (when: When) => epochOf({ ...when, time: when.time ?? '00:00' });
  const since = (when: When) => Math.round((beginningOf(when) - beginningOf(due)) / MINUTE);
  if (trigger.type !== 'duration') return datesOf(alarm, 'trigger').map(since);
  const isFromDue = /^end$/i.test(trigger.getFirstParameter('related') ?? '');
  return (isFromDue ? 0 : since(start)) + minutesOf(textOf(alarm, 'trigger'));
}
