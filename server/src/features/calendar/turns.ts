import { formatRule, NEVER_COMES_ROUND, parseRule } from '@groupware/core/repeats';
import type { Day } from '@groupware/core/time';
import { addDays, DAY, daysBetween } from '@groupware/core/time';
import { momentOf, wallClock } from '../../platform/clock';
import { invalidField } from '../../platform/errors';
import { lastDayOf, ruleDays } from '../../platform/ruleDays';
import { cancelledDaysOf } from './tables';
import type { EventRow, Span } from './tables';

/** A count is walked to its end when it is saved, and these bound that walk. */
const MAX_COUNT = 1000;
const MAX_COUNTED_YEARS = 50;

const END_OF_TIME = '2999-12-31';

/** An event at one of its times. One that does not repeat is its own only turn, with no day. */
export interface Turn extends EventRow {
  occurrence: Day | null;
  /** The series' own span, where this is a later turn. */
  first?: Span;
}

/** The zone in which a series keeps its hour. An all-day event's days stand in UTC. */
const zoneOf = ({ allDay, timeZone }: EventRow) => (allDay || !timeZone ? 'UTC' : timeZone);

const firstDayOf = (event: EventRow) => wallClock(event.startsAt, zoneOf(event)).day;

/** The event at the times that it was given. */
export const firstTurn = (event: EventRow): Turn => ({
  ...event,
  occurrence: event.rule ? firstDayOf(event) : null,
});

/** Where a series would fall on a day, whether or not it has a turn then. */
export function placedOn(event: EventRow, occurrence: Day): Turn {
  const { day, time } = wallClock(event.startsAt, zoneOf(event));
  const startsAt = occurrence === day ? event.startsAt : momentOf(occurrence, time, zoneOf(event));
  const first = { startsAt: event.startsAt, endsAt: event.endsAt };
  const endsAt = startsAt + first.endsAt - first.startsAt;
  return { ...event, occurrence, first, startsAt, endsAt };
}

/** The first day is a turn even if the rule would not choose it, as with a to-do. */
function* daysFrom(event: EventRow, from: Day): Generator<Day> {
  const rule = event.rule && parseRule(event.rule);
  const first = firstDayOf(event);
  const last = event.lastDay ?? END_OF_TIME;
  if (!rule || from > last) return;
  if (from <= first) yield first;
  for (const day of ruleDays(rule, first, from <= first ? first : addDays(from, -1))) {
    if (day > last) return;
    yield day;
  }
}

/** The turns that start at a moment or later, in order, without the cancelled ones. */
export function* turnsFrom(event: EventRow, moment: number): Generator<Turn> {
  if (!event.rule) {
    if (event.startsAt >= moment) yield firstTurn(event);
    return;
  }
  const cancelled = new Set(cancelledDaysOf(event));
  // A time that the clocks skip moves later, even into the next day.
  const from = wallClock(moment - DAY, zoneOf(event)).day;
  for (const day of daysFrom(event, from)) {
    const turn = placedOn(event, day);
    if (turn.startsAt >= moment && !cancelled.has(day)) yield turn;
  }
}

const turnsEndingAfter = (event: EventRow, moment: number) =>
  turnsFrom(event, moment - (event.endsAt - event.startsAt) + 1);

export function turnOn(event: EventRow, day: Day) {
  const [found] = daysFrom(event, day);
  return found === day && !cancelledDaysOf(event).includes(day) ? placedOn(event, day) : undefined;
}

/** The turn that stands for a series in a notification: the one that is on or next. */
export function currentTurn(event: EventRow, now: number) {
  const [turn = firstTurn(event)] = turnsEndingAfter(event, now);
  return turn;
}

/** When the last turn ends; null if the event does not repeat. */
export function endOfSeries(event: EventRow) {
  if (!event.rule) return null;
  return event.lastDay ? placedOn(event, event.lastDay).endsAt : Number.MAX_SAFE_INTEGER;
}

/** Checks an event's rule against its first day, and works out where the series ends. */
export function withCheckedRule(event: EventRow): EventRow {
  const rule = event.rule && parseRule(event.rule);
  if (!rule) return { ...event, rule: null, timeZone: null, lastDay: null, cancelledDays: '[]' };
  const first = firstDayOf(event);
  if (ruleDays(rule, first, first).next().done) throw invalidField('repeat', NEVER_COMES_ROUND);
  const until = lastDayOf(rule, zoneOf(event)) ?? null;
  if (until && until < first) throw invalidField('repeat', 'This repeat ends before it starts.');

  const series = { ...event, rule: formatRule(rule), lastDay: until };
  return rule.COUNT ? { ...series, lastDay: countedDay(series, Number(rule.COUNT)) } : series;
}

function countedDay(series: EventRow, count: number) {
  const tooLong = () =>
    invalidField(
      'repeat',
      `A count can cover at most ${MAX_COUNT} turns and ${MAX_COUNTED_YEARS} years. Give a last day instead.`,
    );
  if (count > MAX_COUNT) throw tooLong();
  const first = firstDayOf(series);
  const days: Day[] = [];
  for (const day of daysFrom(series, first)) {
    if (daysBetween(first, day) > MAX_COUNTED_YEARS * 366) throw tooLong();
    if (days.push(day) === count) break;
  }
  return days.at(-1) ?? first;
}
