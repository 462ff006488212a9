import { inLanes } from '@groupware/core/calendar';
import type { Stretch } from '@groupware/core/calendar';
import type { Day, Instant } from '@groupware/core/time';
import { localDay, localTime } from '@groupware/core/time';
import type { AgendaEntry } from './agenda';

const DAY_MIN = 24 * 60;
/** The grid always shows these hours, and more where something lies outside them. */
const OFFICE_HOURS = { from: 8, to: 19 };
/** A thumb needs the height of this many minutes. */
export const SHORTEST_MIN = 30;

/** Where a moment falls on a day's clock, or that day's edge if it falls on another. */
export function minuteOn(day: Day, moment: Instant | number) {
  const date = new Date(moment);
  if (localDay(date) !== day) return localDay(date) < day ? 0 : DAY_MIN;
  const time = localTime(date);
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export type DayPlan = ReturnType<typeof planOf>;
export type Block = DayPlan['blocks'][number];

/** A day's entries: those that take all of it, and the rest with their places on the grid. */
export function planOf(day: Day, entries: AgendaEntry[]) {
  const stretches = entries.map((entry) => {
    const { startsAt, endsAt = startsAt } = entry;
    if (!startsAt || !endsAt) return { entry, from: 0, to: DAY_MIN };
    const from = minuteOn(day, startsAt);
    // Where clocks go back, an end can read earlier than its start.
    return { entry, from, to: Math.max(from, minuteOn(day, endsAt)) };
  });
  const isAllDay = ({ from, to }: Stretch) => to - from === DAY_MIN;
  const blocks = inLanes(
    stretches.filter((stretch) => !isAllDay(stretch)),
    SHORTEST_MIN,
  );
  return {
    day,
    allDay: stretches.filter(isAllDay).map(({ entry }) => entry),
    blocks,
    lanes: Math.max(1, ...blocks.map(({ lanes }) => lanes)),
    isFreeAt: (hour: number) =>
      !blocks.some(({ from, to }) => from < to && from < (hour + 1) * 60 && to > hour * 60),
  };
}

export function hoursOf(plans: DayPlan[]) {
  const blocks = plans.flatMap((plan) => plan.blocks);
  const first = Math.min(OFFICE_HOURS.from, ...blocks.map(({ from }) => Math.floor(from / 60)));
  const end = Math.max(
    OFFICE_HOURS.to,
    ...blocks.map(({ from, to }) => Math.ceil(Math.max(to, from + 1) / 60)),
  );
  return Array.from({ length: end - first }, (_, index) => first + index);
}
