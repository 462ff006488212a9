import type { Day } from '@groupware/core/time';
import { addDays } from '@groupware/core/time';
import type { Extension, Priority, Todo } from '@groupware/core/todos';
import { daysAheadHere, PRIORITIES } from '@groupware/core/todos';
import { t } from '../../i18n';
import { formatDay, formatInstant, formatRelativeDay, formatTimeOfDay } from '../../i18n/format';
import type { Tone } from '../../styles/palettes';
import { describeRepeat } from '../../components/repeats/wording';

export const PRIORITY_TONES = {
  urgent: 'danger',
  high: 'warning',
  medium: 'info',
  low: 'muted',
} as const satisfies Record<Priority, Tone>;

export const assigneeName = ({ assignee }: Todo) => assignee?.name ?? t('todos.unassigned');

export const isMine = ({ views }: Todo) => views.includes('mine');

/** Someone else gave it to the user. */
export const isGivenToMe = (todo: Todo) => isMine(todo) && todo.creatorId !== todo.assigneeId;

export const priorityName = (priority: Priority) => t(`todos.priorities.${priority}`);

export const priorityOptions = () =>
  PRIORITIES.map((value) => ({ value, label: priorityName(value) }));

/** "Tomorrow", or "Tomorrow, 15:00" on this device's clock. */
export const describeDue = ({ due, dueAt }: Pick<Todo, 'due' | 'dueAt'>, today?: Day) =>
  dueAt ? formatInstant(dueAt) : due && formatRelativeDay(due, today);

/** Another of a to-do's days, such as one that is asked for, on this device's calendar. */
export const describeOtherDay = (todo: Todo, day: Day) =>
  formatDay(addDays(day, daysAheadHere(todo)));

export const describeRequest = (todo: Todo, { due }: Extension) =>
  t(isMine(todo) ? 'todos.teamwork.myRequest' : 'todos.teamwork.request', {
    name: assigneeName(todo),
    day: describeOtherDay(todo, due),
  });

const MINUTES_IN = { days: 24 * 60, hours: 60, minutes: 1 };

export function describeReminder(minutes: number | null, isTimed: boolean) {
  if (minutes === null) return t('todos.reminders.none');
  if (minutes === 0) return t(isTimed ? 'todos.reminders.atTime' : 'todos.reminders.onTheDay');
  const unit =
    (['days', 'hours'] as const).find((name) => minutes % MINUTES_IN[name] === 0) ?? 'minutes';
  return t(`todos.reminders.${unit}`, { count: minutes / MINUTES_IN[unit] });
}

export function reminderOptions(isTimed: boolean) {
  const { days, hours } = MINUTES_IN;
  const choices = [null, 0, ...(isTimed ? [10, 30, hours] : []), days, 2 * days, 7 * days];
  return choices.map((value) => ({ value, label: describeReminder(value, isTimed) }));
}

type Values = Pick<
  Todo,
  'title' | 'notes' | 'due' | 'dueTime' | 'timeZone' | 'priority' | 'labels' | 'repeat'
>;

const WORDS: { [Field in keyof Values]: (value: NonNullable<Values[Field]>) => string } = {
  title: String,
  notes: String,
  due: formatDay,
  dueTime: formatTimeOfDay,
  timeZone: String,
  priority: priorityName,
  labels: (labels) => labels.join(', '),
  repeat: describeRepeat,
};

/** One field's value in words, for the timeline and for conflicts. */
export const describeValue = <Field extends keyof Values>(field: Field, value: Values[Field]) =>
  (value !== null && WORDS[field](value)) || t('common.none');
