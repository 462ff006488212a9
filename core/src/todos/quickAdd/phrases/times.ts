import { either, sequence, table, token } from '../grammar';
import type { Parser } from '../grammar';
import type { Clock, Facts } from '../schedule/facts';
import type { Word } from '../words';
import { mentioning } from '../words';
import { ledBy, phrasesOf } from './phrase';
import { COUNT, isMoving, NUMBER_WORD, THROUGH } from './vocabulary';

/** Beside these, a number is an amount or a reference. */
const isMeasuring = mentioning(`
  thermostat temperature volume limit cap price prices priced sell increase raise reduce cut lower
  multiply divide rate scale ratio aspect verse page pages chapter chapters psalm score version
`);
/** "Dinner at 7" is not in the morning, but "book dinner at 9" may be. */
const suggestsEvening = mentioning('dinner supper drinks party pub cinema concert bed bedtime');
const settlesHalf = mentioning('morning evening night nightly tonight');

function clockAt(typedHour: string, typedMinute = '0'): Clock | undefined {
  const [hour, minute] = [Number(typedHour), Number(typedMinute)];
  if (hour > 23 || minute > 59) return undefined;
  const half = hour > 12 ? 'pm' : hour === 0 ? 'am' : undefined;
  return { hour, minute, half, isPadded: typedHour.startsWith('0') };
}

const HOUR = either(
  token(/^(\d\d?)$/, clockAt),
  sequence([NUMBER_WORD], (hour) => ({ hour, minute: 0 })),
);
const WITH_COLON = token(/^(\d\d?)[:h](\d\d)$/, clockAt);
/** As likely a price. */
const WITH_POINT = token(/^(\d\d?)\.(\d[05])$/, clockAt);
/** `0830`, but no year. */
const RUN_TOGETHER = token(/^(?!19|20)(\d\d?)([0-5][05])$/, clockAt);
const SPOKEN = either<Clock>(
  sequence([HOUR, "o'clock|oclock|o clock"], (clock) => clock),
  sequence(
    [
      table({ 'half past': 30, 'quarter past|a quarter past': 15, 'quarter to|a quarter to': -15 }),
      HOUR,
    ],
    (minute, clock) => ({ ...clock, minute }),
  ),
);
const offTheHour = (minutes: Parser<number>) =>
  sequence([minutes, table({ past: 1, to: -1 }), HOUR], (count, sign, clock) => ({
    ...clock,
    minute: sign * count,
  }));
/** "Half 3", "ten to three" and "ten thirty" could also be amounts. */
const CLIPPED = either<Clock>(
  offTheHour(table({ five: 5, ten: 10, twenty: 20, 'twenty five|twenty - five': 25 })),
  sequence(['half', HOUR], (clock) => ({ ...clock, minute: 30 })),
  sequence(
    [NUMBER_WORD, table({ fifteen: 15, thirty: 30, 'forty five|forty - five': 45 })],
    (hour, minute) => ({ hour, minute }),
  ),
);
const FIGURES = either(HOUR, WITH_COLON, WITH_POINT, SPOKEN);

const withHalf = (halves: Parser<'am' | 'pm'>) =>
  sequence(
    [either(FIGURES, token(/^(\d\d?)\.?(\d\d)$/, clockAt)), halves],
    (clock, half): Clock | undefined =>
      (clock.half ?? half) === half ? { ...clock, half } : undefined,
  );
const WITH_HALF = withHalf(table({ am: 'am', pm: 'pm' }));
/** `3p` is as likely pence, and `12a` a seat. */
const WITH_LETTER = withHalf(table({ a: 'am', p: 'pm' }));
const NOON = table<Clock>({ 'noon|midday|12 noon': { hour: 12, minute: 0, half: 'pm' } });

const clockIf = (parser: Parser<Clock>, holds: (clock: Clock) => boolean = () => true) =>
  sequence([parser, 'sharp|ish?'], (clock): Facts | undefined =>
    holds(clock) ? { clock } : undefined,
  );

/** A bare 7 to 11 is taken for the morning. */
const isGuessedEarly = ({ hour, half, isPadded }: Clock) =>
  !half && !isPadded && hour > 6 && hour < 12;
/** `3:16` and `1:50` are as likely a verse and a scale. */
const looksLikeTime = ({ hour, minute, isPadded }: Clock) =>
  minute % 15 === 0 || hour > 9 || Boolean(isPadded);

/** Of a range the start counts, in the half of the day that its end implies: "11–1pm". */
function startOf(start: Clock, end: Clock): Facts {
  if (start.half || start.isPadded || !end.half) return { clock: start };
  const crosses = start.hour % 12 > end.hour % 12;
  const otherHalf = end.half === 'am' ? 'pm' : 'am';
  return { clock: { ...start, half: crosses ? otherHalf : end.half } };
}

const SURE_CLOCK = either(WITH_HALF, WITH_COLON, NOON);
const ANY_CLOCK = either(SURE_CLOCK, FIGURES);
const ledRangeOf = (start: Parser<Clock>, end: Parser<Clock>) =>
  either(
    sequence(['from', start, THROUGH, end], startOf),
    sequence(['between|sometime between', start, 'and|&|-', end], startOf),
  );
const rangeOf = (start: Parser<Clock>, end: Parser<Clock>) =>
  either(ledRangeOf(start, end), sequence([start, THROUGH, end], startOf));

export const PART_OF_DAY = table<Facts>({
  morning: { partOfDay: 'morning' },
  afternoon: { partOfDay: 'afternoon' },
  'evening|eve|night': { partOfDay: 'evening' },
});

const MINUTES = table({ 'minute|minutes|min|mins': 1, 'hour|hours|hr|hrs|h': 60 });
const MINUTES_AHEAD = either<number>(
  sequence([COUNT, MINUTES], (count, each) => count * each),
  token(/^(\d)h(\d\d)$/, (hours, minutes) => 60 * Number(hours) + Number(minutes)),
  sequence([token(/^([1-9][05])$/, Number), 'm'], (minutes) => minutes),
  table({ 'half an hour|a half hour': 30, 'an hour and a half|1.5 hours': 90 }),
);

const time = phrasesOf('time');
const isAmiss = (line: Word[]) =>
  isMeasuring(line) || (suggestsEvening(line) && !settlesHalf(line));
const isOtherRange = (line: Word[]) => isMoving(line) || isAmiss(line);

/** Figures without am or pm, which other words in the line can put in doubt. */
const bare = (
  weight: 'trailing' | 'plain',
  parser: Parser<Clock>,
  holds: (clock: Clock) => boolean = () => true,
) =>
  either(
    time(weight, [clockIf(parser, (clock) => holds(clock) && isGuessedEarly(clock))], isAmiss),
    time(weight, [clockIf(parser, (clock) => holds(clock) && !isGuessedEarly(clock))], isMeasuring),
  );

const CLOCK_TIME = either(
  time('plain', [clockIf(WITH_HALF)]),
  time('plain', [rangeOf(SURE_CLOCK, ANY_CLOCK), rangeOf(ANY_CLOCK, SURE_CLOCK)], isMoving),
  bare('plain', either(WITH_COLON, SPOKEN), looksLikeTime),
  bare('trailing', either(WITH_COLON, WITH_POINT, RUN_TOGETHER, WITH_LETTER, CLIPPED)),
  time('weak', [clockIf(NOON)]),
  time('weak', [ledRangeOf(FIGURES, FIGURES)], isOtherRange),
  time('trailing', [rangeOf(FIGURES, FIGURES)], isOtherRange),
);

const CUE = table({ 'at|@|by|before|around|at around|at about|due|due at|due by': true });

export const TIME_PHRASES = either(
  // First, so that it wins over the range that "10 to 3" is without its "at".
  ledBy(table({ at: true }), bare('trailing', offTheHour(token(/^(5|10|20|25)$/, Number)))),
  CLOCK_TIME,
  ledBy(CUE, either(CLOCK_TIME, bare('trailing', HOUR))),
  ledBy(table({ for: true }), time('plain', [clockIf(WITH_HALF)])),
  time('firm', [
    sequence(['in|within|in about', MINUTES_AHEAD, 'time?'], (minutesAhead) => ({ minutesAhead })),
    sequence([MINUTES_AHEAD, 'from now'], (minutesAhead) => ({ minutesAhead })),
  ]),
  time('plain', [
    sequence(['in the|first thing in the', PART_OF_DAY], (part) => part),
    table({ 'at night': { partOfDay: 'evening' } }),
  ]),
  time('weak', [table({ 'first thing': { partOfDay: 'morning' } })]),
  time('trailing', [
    PART_OF_DAY,
    table({ am: { partOfDay: 'morning' }, pm: { partOfDay: 'afternoon' } }),
  ]),
);
