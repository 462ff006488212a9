import { refused } from '../errors';
import { isFilled, quoted } from './cells';

/** What an importer looks for in a sheet. */
export interface Layout {
  findColumns(header: string[]): Partial<Record<string, number>>;
  /** The column without which a row is no header. */
  keyColumn: string;
  noHeader(): Error;
  maxRows: number;
}

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** The cells that a workbook holds as numbers, whose decimal mark is in no doubt. */
  figures?: (number | undefined)[];
  /** Why its cells cannot be trusted to stand under their headings. */
  fault?: string;
}

/** The header, and the rows under it that hold anything. */
export interface Table {
  header: string[];
  rows: Row[];
}

export interface Header {
  cells: string[];
  number: number;
  knownHeadings: number;
}

/** How far down a header is looked for. */
export const HEAD_ROWS = 30;
/** Spreadsheets save rows of bare separators. They do not count as rows, up to this many. */
const MAX_BLANK_ROWS = 100_000;

export const tooManyRows = (limit: number) =>
  refused(
    'too_many_rows',
    `This file has more than ${limit.toLocaleString('en')} rows. Split it, and import each part.`,
  );

/** Those of a sheet's first rows that could be its header. */
export const headersAmong = (head: string[][], layout: Layout): Header[] =>
  head.flatMap((cells, index) => {
    const columns = layout.findColumns(cells);
    const knownHeadings = Object.keys(columns).length;
    return layout.keyColumn in columns ? { cells, number: index + 1, knownHeadings } : [];
  });

export const likeliestFirst = (a: Header, b: Header) =>
  b.knownHeadings - a.knownHeadings ||
  b.cells.filter(isFilled).length - a.cells.filter(isFilled).length ||
  b.cells.length - a.cells.length;

export function slippedRow(cells: string[], symptom: string) {
  const text = quoted(cells.filter(isFilled).join(', '), 120);
  return `${text} ${symptom}. Put quotes around text that holds a separator.`;
}

/** Gathers a table from every row of its sheet, in order. */
export class TableBuilder implements Table {
  readonly header: string[];
  readonly rows: Row[] = [];
  rowsSeen = 0;

  constructor(
    private readonly found: Header,
    private readonly maxRows: number,
  ) {
    this.header = found.cells;
  }

  add(cells: string[], figures?: Row['figures']) {
    const { header, rows, maxRows } = this;
    const number = ++this.rowsSeen;
    // A header comes again where two files were joined, and a code fence with text from a chat.
    const isData = cells.some(isFilled) && !['```', header.join()].includes(cells.join());
    if (number > this.found.number && isData) {
      // Extra cells that are empty count too: the row's own last cells may have been pushed there.
      const fault =
        cells.length > header.length
          ? slippedRow(cells, 'has more cells than the header')
          : undefined;
      rows.push({ number, cells, figures, fault });
    }
    if (rows.length > maxRows || number - rows.length > MAX_BLANK_ROWS) throw tooManyRows(maxRows);
  }
}

/** The headings of the columns that hold values and are not among `read`. */
export function ignoredColumns({ header, rows }: Table, read: (number | undefined)[]) {
  const filled = new Set<number>();
  for (const { cells, fault } of rows) {
    if (!fault) cells.forEach((cell, index) => isFilled(cell) && filled.add(index));
  }
  return header.flatMap((heading, index) =>
    filled.has(index) && !read.includes(index) ? heading.trim() || `Column ${index + 1}` : [],
  );
}
