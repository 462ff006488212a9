/** Days that are named by their date. */
import { isDay, twoDigits } from '../../../time';
import { either, maybe, sequence, token } from '../grammar';
import type { Facts } from '../schedule/facts';
import { MONTH, ORDINAL, THROUGH } from './vocabulary';

const A_LEAP_YEAR = 2000;

function dated(date: number, month: number, year?: number): Facts | undefined {
  if (!isDay(`${year ?? A_LEAP_YEAR}-${twoDigits(month)}-${twoDigits(date)}`)) return undefined;
  const within = year ? () => ({ first: `${year}-01-01`, last: `${year}-12-31` }) : undefined;
  return { dates: [date], months: [month], within };
}

/** Day first or month first, as long as only one of the two is a day: `03/04` could be either. */
function inEitherOrder(one: string, other: string, typedYear?: string) {
  const year = typedYear ? Number(typedYear.padStart(4, '20')) : undefined;
  const [dayFirst, monthFirst] = [dated(+one, +other, year), dated(+other, +one, year)];
  return dayFirst && monthFirst && +one !== +other ? undefined : (dayFirst ?? monthFirst);
}

const DATE = either(token(/^(\d\d?)$/, Number), ORDINAL);
const YEAR = maybe(token(/^(20\d\d)$/, Number));

export const WRITTEN_DATE = either(
  sequence(['the?', DATE, 'of|-?', MONTH, '-?', YEAR], dated),
  sequence([MONTH, 'the?', DATE, YEAR], (month, date, year) => dated(date, month, year)),
);

/** "12–14 March" starts on the 12th. */
export const DATE_RANGE = either(
  sequence(['the?', DATE, THROUGH, 'the?', DATE, 'of?', MONTH, YEAR], (from, to, ...rest) =>
    from < to ? dated(from, ...rest) : undefined,
  ),
  sequence([MONTH, DATE, THROUGH, DATE, YEAR], (month, from, to, year) =>
    from < to ? dated(from, month, year) : undefined,
  ),
  sequence([WRITTEN_DATE, THROUGH, WRITTEN_DATE], (from) => from),
);

export const FULL_FIGURES = either(
  token(/^(20\d\d)[-/.](\d\d)[-/.](\d\d)$/, (year, month, date) => dated(+date, +month, +year)),
  token(/^(\d\d?)[-/.](\d\d?)[-/.](20\d\d)$/, inEitherOrder),
  token(/^(\d\d?)\/(\d\d?)\/(\d\d)$/, inEitherOrder),
  // No fraction is written with a leading zero.
  token(/^(?=0|...0)(\d\d)\/(\d\d)$/, inEitherOrder),
);

/** As likely a fraction or a score: `5/16`. */
export const SHORT_FIGURES = token(/^(\d\d?)\/(\d\d?)$/, inEitherOrder);
