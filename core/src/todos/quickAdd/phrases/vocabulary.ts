import type { Parser } from '../grammar';
import { either, sequence, several, table, token } from '../grammar';
import type { Facts, Span, Unit } from '../schedule/facts';
import { mentioning } from '../words';

/** Gives each its place in the row, counted from `first`. */
const numbered = (row: string, first = 1) =>
  table(Object.fromEntries(row.split(/\s+/).map((spellings, step) => [spellings, first + step])));

export const WEEKDAY = numbered(
  `sunday|sun monday|mon tuesday|tues|tue wednesday|weds|wed thursday|thurs|thur|thu friday|fri
  saturday|sat`,
  0,
);
export const PLURAL_WEEKDAY = numbered(
  'sundays mondays tuesdays wednesdays thursdays fridays saturdays',
  0,
);
export const MONTH = numbered(
  `january|jan february|feb march|mar april|apr may june|jun july|jul august|aug
  september|sept|sep october|oct november|nov december|dec`,
);

export const NUMBER_WORD = numbered(
  'one two three four five six seven eight nine ten eleven twelve',
);
export const NUMBER = either(
  token(/^([1-9]\d{0,2})$/, Number),
  NUMBER_WORD,
  table({ fourteen: 14, fifteen: 15, twenty: 20, thirty: 30, forty: 40, sixty: 60, ninety: 90 }),
);
export const COUNT = either(NUMBER, table({ 'a|an': 1, 'a couple of|a couple|couple of': 2 }));

const ORDINAL_WORD = numbered(
  `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
  fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`,
);
export const ORDINAL = either(
  token(/^(0?[1-9]|[12]\d|3[01])(?:st|nd|rd|th)$/, Number),
  ORDINAL_WORD,
  sequence(['twenty', '-?', ORDINAL_WORD], (units) => (units < 10 ? 20 + units : undefined)),
  table({ thirtieth: 30, 'thirty first|thirty - first': 31 }),
);

const span = (count: number, unit: Unit): Span => ({ count, unit });

export const UNIT = table({
  'day|days|d': span(1, 'day'),
  'week|weeks|wk|wks|w': span(1, 'week'),
  'fortnight|fortnights': span(2, 'week'),
  'month|months|mth|mths': span(1, 'month'),
  'quarter|quarters': span(3, 'month'),
  'year|years|yr|yrs': span(1, 'year'),
});

export const spanOf = (count: Parser<number | undefined>) =>
  sequence([count, UNIT], (times = 1, each) => span(times * each.count, each.unit));

export const WORKING_DAY =
  'working day|working days|business day|business days|work day|work days|workday|workdays';

export const THROUGH = '-|to|through|thru|till|til|until';
export const AND = 'and|&|/|+?';

/** In "move the call from 2pm to 3pm", neither end of the range is when to do it. */
export const isMoving = mentioning(
  'move moved moving change changed reschedule shift push postpone switch swap extend bring',
);

export const WEEKDAY_RANGE = sequence([WEEKDAY, THROUGH, WEEKDAY], (first, last) => ({
  weekdays: Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => (first + step) % 7),
}));

/** "Friday", "mon, wed and fri" or "mon-fri". */
export const WEEKDAYS: Parser<Facts> = either(
  sequence([several(WEEKDAY, AND, 7)], (weekdays) => ({ weekdays })),
  WEEKDAY_RANGE,
);

const PLACE = either(
  sequence([ORDINAL], (place) => (place <= 4 ? place : undefined)),
  table({ 'last|final': -1 }),
);

/** "The 15th", or "the 1st and 15th". */
export const DATES: Parser<Facts> = sequence(
  ['the?', several(ORDINAL, 'and|and the|&?', 4), 'day?'],
  (dates) => ({ dates }),
);

/** A day of some month that is not given by its date: "the last friday", "the end". */
export const PLACED_DAY = either<Facts>(
  sequence(['the?', PLACE, WEEKDAY], (place, weekday) => ({ place, weekdays: [weekday] })),
  sequence(['the?', PLACE, WORKING_DAY], (place) => ({ place, onWorkingDays: true })),
  sequence(['the?', 'last day|last|end'], () => ({ dates: [-1] })),
  sequence(['the?', 'start|beginning'], () => ({ dates: [1] })),
);

export const DAY_OF_MONTH = either(DATES, PLACED_DAY);

export const QUARTER_ENDS: Facts = { dates: [-1], months: [3, 6, 9, 12] };
