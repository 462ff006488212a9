import { stringify } from 'csv-stringify/sync';
import { escapeFormula } from './cells';

/** A number that keeps its trailing zeros, such as an amount of money. */
interface Fixed {
  value: number;
  decimals: number;
}

const OPTIONS = {
  record_delimiter: 'windows',
  // Also for a spreadsheet that splits at semicolons or tabs, and so would start a cell there.
  quoted_match: /^\s|[;\t\n\r]/,
  cast: {
    string: escapeFormula,
    object: ({ value, decimals }: Partial<Fixed>) => value?.toFixed(decimals) ?? '',
  },
} as const;

type Cell = string | number | Fixed | null | undefined;

/** Rows of CSV in which text stays text in a spreadsheet. Give a negative amount as a number. */
export const csvRows = (rows: Cell[][]) => stringify(rows, OPTIONS);

/** Starts a CSV file. Excel reads one as UTF-8 only if it starts with the byte-order mark. */
export const csvHeader = (headings: string[]) => `\ufeff${csvRows([headings])}`;
