import { either, maybe, sequence, several, table } from '../grammar';
import type { Facts, Span } from '../schedule/facts';
import { combined } from '../schedule/facts';
import type { Word } from '../words';
import { mentioning } from '../words';
import { WRITTEN_DATE } from './dates';
import { BOUNDARY } from './days';
import { ledBy, phrasesOf } from './phrase';
import { PART_OF_DAY } from './times';
import {
  AND,
  COUNT,
  DATES,
  DAY_OF_MONTH,
  NUMBER,
  ORDINAL,
  PLACED_DAY,
  PLURAL_WEEKDAY,
  QUARTER_ENDS,
  spanOf,
  WEEKDAY,
  WEEKDAY_RANGE,
  WEEKDAYS,
  WORKING_DAY,
} from './vocabulary';

const DAILY: Span = { count: 1, unit: 'day' };
const WEEKLY: Span = { count: 1, unit: 'week' };
const FORTNIGHTLY: Span = { count: 2, unit: 'week' };
const MONTHLY: Span = { count: 1, unit: 'month' };
const QUARTERLY: Span = { count: 3, unit: 'month' };
const YEARLY: Span = { count: 1, unit: 'year' };

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const FRIDAY = 5;
const SATURDAY = 6;

const EVERY = 'every|each|ev';
const INTERVAL = maybe(either(NUMBER, ORDINAL, table({ 'other|alternate': 2, single: 1 })));

const STATED_RHYTHM = either(
  sequence([`${EVERY}|once every`, spanOf(INTERVAL)], (span) => span),
  sequence(['once a|once per|once each', spanOf(maybe(NUMBER))], (span) => span),
);
const ADVERB = table({
  'daily|everyday': DAILY,
  weekly: WEEKLY,
  'fortnightly|biweekly|bi - weekly': FORTNIGHTLY,
  monthly: MONTHLY,
  quarterly: QUARTERLY,
  'yearly|annually': YEARLY,
});
const BY_MONTHS = sequence([either(STATED_RHYTHM, ADVERB)], (span) =>
  span.unit === 'month' ? span : undefined,
);

/** "Every quarter" counts from today, but "the end of every quarter" means the calendar's. */
function monthlyOn(day: Facts, every: Span): Facts | undefined {
  if (every.count !== QUARTERLY.count) return { ...day, every };
  const isAtEnd = day.place === -1 || day.dates?.[0] === -1;
  return { ...day, every, months: isAtEnd ? QUARTER_ENDS.months : [1, 4, 7, 10] };
}

const MONTHLY_DAY = either<Facts>(
  sequence([DAY_OF_MONTH, 'of|in?', BY_MONTHS], monthlyOn),
  sequence([BY_MONTHS, 'on|at?', PLACED_DAY, 'of the month?'], (every, day) => ({ ...day, every })),
  sequence([EVERY, DAY_OF_MONTH, 'of the month|of month|of each month|of every month'], (day) => ({
    ...day,
    every: MONTHLY,
  })),
  table({ 'every month end|each month end': { dates: [-1], every: MONTHLY } }),
);

/** "Every second friday" is left out: it is as often every other one. */
const SHORT_MONTHLY_DAY: typeof MONTHLY_DAY = (tokens, start) =>
  tokens[start + 1] === 'second' ? [] : EVERY_DAY_OF_MONTH(tokens, start);
const EVERY_DAY_OF_MONTH = sequence([EVERY, either(PLACED_DAY, DATES)], (day) => ({
  ...day,
  every: MONTHLY,
}));

const SOME_DAYS = either<Facts>(
  WEEKDAYS,
  table({
    'weekday|week day|weekdays': { weekdays: MONDAY_TO_FRIDAY },
    weekend: { weekdays: [SATURDAY] },
  }),
);
const PLURAL_DAYS = either<Facts>(
  sequence([several(PLURAL_WEEKDAY, AND, 7)], (weekdays) => ({ weekdays })),
  table({ weekdays: { weekdays: MONDAY_TO_FRIDAY }, weekends: { weekdays: [SATURDAY] } }),
);
const PLURAL_PART = table<Facts>({
  mornings: { partOfDay: 'morning' },
  afternoons: { partOfDay: 'afternoon' },
  'evenings|nights': { partOfDay: 'evening' },
});
const EXCEPT = 'except|but|but not|not|excluding|apart from|other than|bar';
const DAYS_OFF = either<number[]>(
  several(either(WEEKDAY, PLURAL_WEEKDAY), AND, 6),
  sequence([WEEKDAY_RANGE], ({ weekdays }) => weekdays),
  table({ 'weekends|the weekend': [0, SATURDAY] }),
);

const AFTER_DONE = "after done|after it's done|after completion|after completing|after finishing";

const ROUTINE = either<Facts>(
  sequence([STATED_RHYTHM], (every) => ({ every })),
  sequence([EVERY, either(SOME_DAYS, PLURAL_DAYS)], (days) => ({ ...days, recurs: true })),
  sequence(['every other|every alternate|alternate', either(SOME_DAYS, PLURAL_DAYS)], (days) => ({
    ...days,
    every: FORTNIGHTLY,
  })),
  sequence(['the?', 'end of', EVERY, 'week'], () => ({ weekdays: [FRIDAY], recurs: true })),
  sequence(['the?', 'end of', EVERY, 'day'], () => ({ every: DAILY })),
  sequence([EVERY, WORKING_DAY], () => ({ every: DAILY, onWorkingDays: true })),
  sequence([EVERY, PART_OF_DAY], (part) => ({ ...part, every: DAILY })),
  sequence([EVERY, WRITTEN_DATE], (date) => combined([date, { every: YEARLY }])),
  sequence([`${EVERY}?`, spanOf(maybe(COUNT)), AFTER_DONE], (every) => ({
    every,
    afterDone: true,
  })),
  // Todoist's way to say the same.
  sequence(['every!', spanOf(INTERVAL)], (every) => ({ every, afterDone: true })),
);

const repeat = phrasesOf('repeat');

const mentionsStart = mentioning('start starts begin begins resume resumes restart commence');
const mentionsTopic = mentioning(
  'about on with of for notes minutes actions feedback email emails mail messages list slides',
);
/** "Start the diet from Monday" looks ahead, and "the notes from Monday" back. */
const mayLookBack = (line: Word[]) => !mentionsStart(line) || mentionsTopic(line);
const STARTING = 'starting|starting from|beginning|commencing|effective|effective from|as from';

const RHYTHM = either(
  repeat('firm', [ROUTINE, MONTHLY_DAY]),
  repeat('plain', [
    SHORT_MONTHLY_DAY,
    sequence([ADVERB], (every) => ({ every })),
    table<Facts>({ nightly: { every: DAILY, partOfDay: 'evening' } }),
    sequence([PLURAL_DAYS], (days) => ({ ...days, recurs: true })),
    sequence([SOME_DAYS, PLURAL_PART], (days, part) => ({ ...days, ...part, recurs: true })),
  ]),
);

export const REPEAT_PHRASES = either(
  RHYTHM,
  ledBy(table({ 'on|at|by|due|due on|due by|repeat|repeats|repeating|recurring': true }), RHYTHM),
  repeat('plain', [
    sequence([STARTING, BOUNDARY], (starts) => ({ starts })),
    sequence(['from', BOUNDARY, 'onwards|onward|on'], (starts) => ({ starts })),
  ]),
  repeat('plain', [sequence(['from|as of', BOUNDARY], (starts) => ({ starts }))], mayLookBack),
  repeat('trailing', [
    sequence(['from|start|starts|as of', BOUNDARY], (starts) => ({ starts })),
    sequence(['until|till|til|through|ending|ends', BOUNDARY], (ends) => ({ ends })),
    sequence(['from|starting', BOUNDARY, 'to|-', BOUNDARY], (starts, ends) => ({ starts, ends })),
    sequence(['for|for the next', spanOf(COUNT)], (lasts) => ({ lasts })),
    sequence(['for?', NUMBER, 'times'], (turns) => ({ turns })),
    sequence([EXCEPT, 'on|for?', DAYS_OFF], (daysOff) => ({ daysOff })),
  ]),
);
