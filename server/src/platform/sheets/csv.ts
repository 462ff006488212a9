import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import type { Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { refused } from '../errors';
import { HEAD_ROWS, headersAmong, likeliestFirst, TableBuilder } from './table';
import type { Layout, Table } from './table';

/** The first is for a single column, in which a comma is part of the text. */
const SEPARATORS = ['\0', ',', ';', '\t', '|'];
const HEAD_CHARACTERS = 20_000;
const CHUNK_BYTES = 2048;
/** Several times the largest record. It bounds the cells that one row can hold. */
const MAX_ROW_BYTES = 1024 * 1024;

const LENIENT: Options = {
  record_delimiter: '\n',
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

export async function readCsv(text: string, layout: Layout): Promise<Table> {
  const { delimiter, ...header } = findHeader(text, layout);
  const table = new TableBuilder(header, layout.maxRows);
  let bytesInRow = 0;

  function unreadable(fault: string) {
    const row = table.rowsSeen + 1;
    return refused('unreadable', `Row ${row} ${fault}.`, { row });
  }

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
    table.add(cells);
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
  return table;
}

/** The separator and the row that give the most known headings. */
function findHeader(text: string, layout: Layout) {
  const head = text.slice(0, HEAD_CHARACTERS);
  const options = { ...LENIENT, to: HEAD_ROWS, skip_records_with_error: true };
  const [best] = SEPARATORS.flatMap((delimiter) =>
    headersAmong(parseAtOnce(head, { ...options, delimiter }), layout).map((header) => ({
      ...header,
      delimiter,
    })),
  ).sort(likeliestFirst);
  if (!best) throw layout.noHeader();
  return best;
}
