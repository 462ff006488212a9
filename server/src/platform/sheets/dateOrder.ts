import type { DateOrder } from '@groupware/core/imports';
import { refused } from '../errors';
import { quoted } from './cells';
import { yearLastParts } from './dates';
import type { Row } from './table';

interface DateEvidence {
  row: number;
  cell: string;
  /** Any date can show the order, but only one that is imported can leave it in doubt. */
  isRead: boolean;
}

export const datesIn = (rows: Row[], column: number, isRead: boolean): DateEvidence[] =>
  rows.flatMap(({ number, cells: { [column]: cell }, fault }) =>
    cell && !fault ? { row: number, cell, isRead } : [],
  );

/** One date that can only be read one way settles the order for a whole file. */
export function settleDateOrder(cells: DateEvidence[], chosen?: DateOrder): DateOrder {
  const dates = cells.flatMap((evidence) => {
    const { first, second, mark } = yearLastParts(evidence.cell) ?? {};
    return mark ? { ...evidence, mark, first: Number(first), second: Number(second) } : [];
  });
  const dayFirst = dates.find(({ first, second }) => first > 12 && second <= 12);
  const monthFirst = dates.find(({ first, second }) => second > 12 && first <= 12);
  if (!dayFirst !== !monthFirst) return dayFirst ? 'dmy' : 'mdy';
  if (chosen) return chosen;

  // No country writes the month first with dots.
  const doubtful = dates.find(
    ({ isRead, mark, first, second }) =>
      isRead && mark !== '.' && first !== second && Math.max(first, second) <= 12,
  );
  const example = monthFirst ?? doubtful;
  if (!example) return 'dmy';
  const doubt = dayFirst
    ? `has the month first, but ${quoted(dayFirst.cell)} in row ${dayFirst.row} has the day first`
    : 'could have the day or the month first';
  throw refused(
    'date_order_needed',
    `${quoted(example.cell)} in row ${example.row} ${doubt}. Choose which this file uses.`,
    { row: example.row },
  );
}
