import { MINUTE, SECOND } from '@groupware/core/time';
import { PRIORITIES, TODO_LIMITS } from '@groupware/core/todos';
import ICAL from 'ical.js';
import type { Draft } from '../draft';
import type { Component } from './components';
import { textOf, valuesOf } from './components';
import { epochOf, whenAt } from './moments';
import type { DateReader, When } from './moments';
import { PRIORITY_NUMBERS, UID_SUFFIX } from './names';
import { readRepeat } from './repeat';

/** What has no field in a to-do, and is worth keeping. */
const NOTED = { location: 'Location', url: 'Link' };

const msOf = (duration: string) => ICAL.Duration.fromString(duration).toSeconds() * SECOND;

/** Fills a draft from one VTODO. */
export function readTodo(draft: Draft, component: Component, datesOf: DateReader) {
  const { todo } = draft;
  const text = (name: string) => textOf(component, name);
  const [start] = datesOf(component, 'dtstart');
  const due = datesOf(component, 'due')[0] ?? (start && dueFrom(start, component));
  if (due) {
    Object.assign(todo, { due: due.day, dueTime: due.time, timeZone: due.timeZone });
    if (due.time) todo.remindBeforeMin = reminderOf(component, due, start ?? due, datesOf);
  } else if (start) draft.keepInNotes('Start', start.day, 'is not a due day');

  const [completed] = datesOf(component, 'completed');
  const status = text('status').trim().toUpperCase();
  const isDone = status ? status === 'COMPLETED' : completed || text('percent-complete') === '100';
  if (isDone) Object.assign(todo, { status: 'done', doneAt: completed && epochOf(completed) });
  if (status === 'CANCELLED') draft.refuse('It was cancelled.');

  const priority = Number(text('priority'));
  if (priority > 0) todo.priority = PRIORITIES.find((each) => priority <= PRIORITY_NUMBERS[each]);
  draft.addLabels(valuesOf(component, 'categories').map(String));
  for (const comment of valuesOf(component, 'comment')) draft.addComment(String(comment));
  for (const [name, field] of Object.entries(NOTED)) {
    if (text(name)) draft.keepInNotes(field, text(name), 'has no field of its own');
  }
  if (component.hasProperty('attach'))
    draft.leaveOut('Attachment', 'Its attachments are not added.');
  readRepeat(draft, component);
  if (text('uid').endsWith(UID_SUFFIX)) draft.sourceId = text('uid').slice(0, -UID_SUFFIX.length);
}

/** With no DUE, a to-do is due when its duration ends, or on each day of its repeat. */
function dueFrom(start: When, component: Component): When | undefined {
  const duration = textOf(component, 'duration');
  if (!duration) return component.hasProperty('rrule') ? start : undefined;
  const end = whenAt(epochOf(start) + msOf(duration), start.timeZone);
  return { ...end, time: start.time && end.time };
}

/** By its first alarm; undefined leaves the default, which is at the due time. */
function reminderOf(component: Component, due: When, start: When, datesOf: DateReader) {
  const alarm = component.getFirstSubcomponent('valarm');
  const trigger = alarm?.getFirstProperty('trigger');
  if (!alarm || !trigger) return undefined;
  const base = /^end$/i.test(trigger.getFirstParameter('related') ?? '') ? due : start;
  const [moment] = trigger.type === 'duration' ? [] : datesOf(alarm, 'trigger');
  const ringsAt = moment ? epochOf(moment) : epochOf(base) + msOf(textOf(alarm, 'trigger'));
  const minutes = Math.round((epochOf(due) - ringsAt) / MINUTE);
  return minutes > 0 && minutes <= TODO_LIMITS.remindBeforeMin ? minutes : undefined;
}
