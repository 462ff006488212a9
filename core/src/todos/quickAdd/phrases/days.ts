import { yearOf } from '../../../months';
import type { Day } from '../../../time';
import { addDays, weekdayOf } from '../../../time';
import { either, sequence, several, table } from '../grammar';

import type { Calendar, Facts, Period, Span } from '../schedule/facts';
import { combined } from '../schedule/facts';
import {
  dayAfter,
  endOfWeek,
  monthAround,
  onlyDay,
  weekAround,
  workingDaysAhead,
} from '../schedule/periods';
import { DATE_RANGE, FULL_FIGURES, SHORT_FIGURES, WRITTEN_DATE } from './dates';
import { ledBy, phrasesOf } from './phrase';
import { PART_OF_DAY } from './times';
import {
  COUNT,
  DATES,
  DAY_OF_MONTH,
  isMoving,
  MONTH,
  QUARTER_ENDS,
  spanOf,
  WEEKDAY,
  WEEKDAY_RANGE,
  WEEKDAYS,
  WORKING_DAY,
} from './vocabulary';

const SATURDAY = 6;
const NEXT_MONTH: Span = { count: 1, unit: 'month' };

const on = (dayOf: (calendar: Calendar) => Day): Facts => ({
  within: (calendar) => onlyDay(dayOf(calendar)),
});
const daysAhead = (count: number) => on(({ today }) => addDays(today, count));
const fromToday = (period: Period, today: Day) => ({ ...period, first: today });
const weekAhead = (count: number, today: Day) => weekAround(addDays(today, 7 * count));

const thisWeek: Facts = {
  within(calendar) {
    const week = weekAround(calendar.today);
    return { ...fromToday(week, calendar.today), usual: endOfWeek(week, calendar) };
  },
};
const laterWeek = (count: number): Facts => ({
  within({ today }) {
    const week = weekAhead(count, today);
    return { ...week, usual: week.first };
  },
});
const thisMonth: Facts = {
  within({ today }) {
    const month = monthAround(today);
    return { ...fromToday(month, today), usual: month.last };
  },
};
const nextMonth: Facts = {
  within({ today }) {
    const month = monthAround(dayAfter(today, NEXT_MONTH));
    return { ...month, usual: month.first };
  },
};
const comingWeek: Facts = { within: ({ today }) => ({ first: today, last: addDays(today, 6) }) };

/** "In 2 weeks" is that day, unless another of its week is named; so too for months. */
const ahead = (span: Span): Facts => ({
  within({ today }) {
    const usual = dayAfter(today, span);
    const around = { day: onlyDay, week: weekAround, month: monthAround, year: monthAround };
    return { ...around[span.unit](usual), usual };
  },
});

const weeksAfter = (weekday: number, count: number) =>
  on(({ today }) => addDays(today, ((weekday - weekdayOf(today) + 7) % 7) + 7 * count));

const SPAN = spanOf(COUNT);

const POSSESSIVE_UNIT = table({
  "day's|days'": 'day',
  "week's|weeks'": 'week',
  "month's|months'": 'month',
  "year's|years'": 'year',
});

const NEAR_DAY = table<Facts>({
  'today|later today': daysAhead(0),
  'tonight|tonite|later tonight': { ...daysAhead(0), isTonight: true },
  'tomorrow|tmrw|tmr|tmw|tomoz|tomorow|tommorow|tommorrow': daysAhead(1),
  'day after tomorrow|the day after tomorrow': daysAhead(2),
});

const COUNTED_DAY = either<Facts>(
  sequence(['in|within|in about', SPAN, 'time?'], ahead),
  sequence(['in', COUNT, POSSESSIVE_UNIT, 'time'], (count, unit) => ahead({ count, unit })),
  sequence([SPAN, 'from now|from today|today'], ahead),
  sequence([SPAN, 'from?', 'tomorrow'], (span) =>
    on(({ today }) => dayAfter(addDays(today, 1), span)),
  ),
  sequence([SPAN, 'on|from', WEEKDAY], (span, weekday) =>
    span.unit === 'week' ? weeksAfter(weekday, span.count) : undefined,
  ),
  sequence(['in|within', COUNT, WORKING_DAY], (count) =>
    on((calendar) => workingDaysAhead(count, calendar)),
  ),
);

const WEEK_OR_MONTH = table<Facts>({
  'this week|later this week': thisWeek,
  'next week|next wk|early next week|start of next week|beginning of next week': laterWeek(1),
  'week after next|the week after next': laterWeek(2),
  'this month': thisMonth,
  'next month': nextMonth,
});

const LATER_TODAY = sequence(['this|later this', PART_OF_DAY], (part): Facts => ({
  ...daysAhead(0),
  ...part,
}));

const WHICH_WEEK = table({ 'this|this coming|coming': comingWeek, 'next|nxt': laterWeek(1) });

const NAMED_DAY = either<Facts>(
  sequence([WHICH_WEEK, WEEKDAY], (week, weekday) => ({ ...week, weekdays: [weekday] })),
  sequence(['the?', WEEKDAY, 'after next'], (weekday) => ({
    ...laterWeek(2),
    weekdays: [weekday],
  })),
  sequence([WHICH_WEEK, 'weekend'], (week) => ({ ...week, weekdays: [SATURDAY] })),
  sequence([WEEKDAY, 'week'], (weekday) => weeksAfter(weekday, 1)),
  sequence(['the?', 'next', WORKING_DAY], () => on((calendar) => workingDaysAhead(1, calendar))),
);

const WHICH_MONTH = either<Facts>(
  table({ 'month|the month': {}, 'this month': thisMonth, 'next month': nextMonth }),
  sequence([MONTH], (month) => ({ months: [month] })),
);

const END_OF = 'end of|the end of|end of the|the end of the';
const endOfWeekAhead = (count: number) =>
  on((calendar) => endOfWeek(weekAhead(count, calendar.today), calendar));

const ENDING = either<Facts>(
  sequence([DAY_OF_MONTH, 'of|in', WHICH_MONTH], (day, month) => ({ ...day, ...month })),
  sequence(
    [
      END_OF,
      table<Facts>({
        'week|this week': endOfWeekAhead(0),
        'next week': endOfWeekAhead(1),
        'quarter|this quarter': QUARTER_ENDS,
        'year|this year': on(({ today }) => `${yearOf(today)}-12-31`),
      }),
    ],
    (facts) => facts,
  ),
  sequence(['end of|the end of', NEAR_DAY], (day) => day),
  table({ eow: endOfWeekAhead(0), 'eom|month end|month - end': { dates: [-1] } }),
);

const WEEKEND = sequence(['at|on|over|by', 'the?', 'weekend'], (): Facts => ({
  weekdays: [SATURDAY],
}));
const IN_MONTH = sequence(['in', MONTH], (month): Facts => ({ months: [month] }));

/** It adds nothing to another day, and is today by itself. */
const END_OF_DAY = table<Facts>({
  'eod|cob|eop|end of day|end of the day|the end of the day|close of business|close of play': {},
});

/** `sun` and `sat` are also words. */
const SURE_WEEKDAYS: typeof WEEKDAYS = (tokens, start) =>
  WEEKDAYS(tokens, start).filter(
    ({ end }) => end > start + 1 || !['sun', 'sat'].includes(tokens[start] ?? ''),
  );

const RANGE = sequence(['from?', either(DATE_RANGE, WEEKDAY_RANGE)], (days): Facts => ({
  ...days,
  isRange: true,
}));

const due = phrasesOf('due');

const CALENDAR_DAY = either(
  due('plain', [RANGE], isMoving),
  due('plain', [WRITTEN_DATE, FULL_FIGURES, ENDING, SURE_WEEKDAYS, NAMED_DAY, WEEK_OR_MONTH]),
  due('weak', [WEEKDAYS, DATES]),
  due('trailing', [SHORT_FIGURES]),
);
const ANY_DAY = either(
  CALENDAR_DAY,
  due('firm', [NEAR_DAY, LATER_TODAY, COUNTED_DAY]),
  due('plain', [END_OF_DAY]),
);

export const DAY_PHRASES = either(
  ANY_DAY,
  due('plain', [WEEKEND]),
  sequence(['before', ANY_DAY], (day) => ({
    ...day,
    cueLength: 1,
    facts: { ...day.facts, needsTime: true },
  })),
  due('trailing', [
    IN_MONTH,
    sequence(['of', WEEK_OR_MONTH], (period) => period),
    table({ 'at the latest|latest': {} }),
  ]),
  ledBy(table({ 'on|at': true }), CALENDAR_DAY),
  ledBy(
    table({ 'by|for|due|due on|due by|due for|deadline|no later than|sometime': true }),
    ANY_DAY,
  ),
);

/** Where a repeat starts or ends: "15 jan", "monday next week", "in March". */
export const BOUNDARY = either<Facts>(
  sequence(['on?', several(ANY_DAY, 'on?', 3)], (phrases) => {
    const day = combined(phrases.map(({ facts }) => facts));
    return day?.isRange ? undefined : day;
  }),
  sequence(['in?', MONTH], (month) => ({ months: [month] })),
);
