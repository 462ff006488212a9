import { pipeline } from 'node:stream/promises';
import { IMPORT_LIMITS } from '@groupware/core/todos/transfer';
import { CsvError, parse } from 'csv-parse';
import type { Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { refused } from '../../../platform/errors';
import { tooManyRows } from '../draft';
import { findColumns } from './columns';

/** The first is for a single column, in which a comma is part of a title. */
const SEPARATORS = ['\0', ',', ';', '\t', '|'];
const HEAD = { characters: 20_000, rows: 30 };
const CHUNK_BYTES = 2048;
/** Several times the largest to-do. It bounds the cells that one row can hold. */
const MAX_ROW_BYTES = 1024 * 1024;
/** Spreadsheets save rows of bare separators. They do not count as rows, up to this many. */
const MAX_BLANK_ROWS = 100_000;

const LENIENT: Options = {
  record_delimiter: '\n',
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

const isFilled = (cell: string) => cell.trim() !== '';

/** The header, and the rows under it that hold anything. */
export async function readTable(text: string): Promise<{ header: string[]; rows: Row[] }> {
  const { delimiter, header, headerRow } = findHeader(text);
  const rows: Row[] = [];
  let number = 0;
  let bytesInRow = 0;

  const unreadable = (fault: string) =>
    refused('unreadable', `Row ${number + 1} ${fault}.`, { row: number + 1 });

  function* chunksOf(bytes: Buffer) {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      bytesInRow += CHUNK_BYTES;
      if (bytesInRow > MAX_ROW_BYTES) {
        throw unreadable('is longer than 1 MB, or has a quotation mark that is never closed');
      }
      yield bytes.subarray(start, start + CHUNK_BYTES);
    }
  }

  function onRecord(cells: string[]) {
    bytesInRow = 0;
    // A header comes again where two files were joined, and a code fence with text from a chat.
    const isData = cells.some(isFilled) && !['```', header.join()].includes(cells.join());
    if (++number > headerRow && isData) rows.push({ number, cells });
    if (rows.length > IMPORT_LIMITS.rows || number - rows.length > MAX_BLANK_ROWS)
      throw tooManyRows();
    return null;
  }

  try {
    const parser = parse({ ...LENIENT, delimiter, on_record: onRecord });
    await pipeline(chunksOf(Buffer.from(text)), parser.resume());
  } catch (error) {
    throw error instanceof CsvError
      ? unreadable('has a quotation mark that is never closed')
      : error;
  }
  return { header, rows };
}

/** The separator and the row that give the most known headings, a title among them. */
function findHeader(text: string) {
  const head = text.slice(0, HEAD.characters);
  const candidates = SEPARATORS.flatMap((delimiter) =>
    parseAtOnce(head, { ...LENIENT, delimiter, to: HEAD.rows, skip_records_with_error: true })
      .map((header, index) => ({
        delimiter,
        header,
        headerRow: index + 1,
        known: findColumns(header),
      }))
      .filter(({ known }) => known.title !== undefined),
  );
  const [best] = candidates.sort(
    (a, b) =>
      Object.keys(b.known).length - Object.keys(a.known).length ||
      b.header.filter(isFilled).length - a.header.filter(isFilled).length ||
      b.header.length - a.header.length,
  );
  if (best) return best;
  throw refused(
    'no_title_column',
    'This is neither iCalendar nor a table with a title column. Name the column that holds the to-dos “Title”, in a row above them.',
  );
}
