import { SECOND, toInstant } from '@groupware/core/time';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { ApiError, invalidField, refused } from '../errors';
import { isFilled } from './cells';
import { HEAD_ROWS, headersAmong, likeliestFirst, TableBuilder } from './table';
import type { Layout, Table } from './table';

/** Unpacked bytes lie outside the heap, so the reader's cap on memory does not bound them. */
const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
/** A time with no day lies on the day that a workbook counts from, in either date system. */
const DAY_ZERO = /^(1899-12-3\d|1904-01-01) ?/;

/** A workbook is a zip archive. */
export const isArchive = (bytes: Buffer) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** Picks one sheet of a workbook: the named one, or else the one with the most known headings. */
export async function openWorkbook(bytes: Buffer, layout: Layout, chosen?: string) {
  const sheets = (await sheetsOf(bytes)).flatMap(({ sheet: name, data }) => {
    if (!data.some((values) => values.map(textOf).some(isFilled))) return [];
    const head = data.slice(0, HEAD_ROWS).map((values) => values.map(textOf));
    return { name, data, head, header: headersAmong(head, layout).sort(likeliestFirst)[0] };
  });
  const knownIn = ({ header }: (typeof sheets)[number]) => header?.knownHeadings ?? 0;
  const [best] = sheets.toSorted((a, b) => knownIn(b) - knownIn(a));
  if (!best) throw refused('empty_file', 'This workbook is empty.');
  const sheet = chosen ? sheets.find(({ name }) => name === chosen) : best;
  if (!sheet) throw invalidField('sheet', 'This workbook has no filled sheet of that name.');

  return {
    sheet: sheet.name,
    sheets: sheets.map(({ name }) => name),
    head: sheet.head.map((cells) => cells.join('\t').trimEnd()).join('\n'),
    readTable(): Table {
      if (!sheet.header) throw layout.noHeader();
      const table = new TableBuilder(sheet.header, layout.maxRows);
      for (const values of sheet.data) table.add(values.map(textOf), values.map(figureOf));
      return table;
    },
  };
}

async function sheetsOf(bytes: Buffer) {
  try {
    const parts = Object.entries(unpack(bytes)).map(
      ([name, xml]) => [name, withErrorsAsText(xml)] as const,
    );
    const stored = zipSync(Object.fromEntries(parts), { level: 0 });
    return await readWorkbook(new Blob([new Uint8Array(stored)]), { trim: false });
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw refused(
      'not_text',
      'This is a damaged workbook, or another kind of archive. Save a spreadsheet as .xlsx or CSV; unpack a zip file, and choose the file inside.',
    );
  }
}

function unpack(bytes: Buffer) {
  let unpacked = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpacked += originalSize;
      if (unpacked <= MAX_UNPACKED_BYTES) return true;
      throw refused('too_complex', 'This workbook unpacks to over 100 MB. Save its sheet as CSV.');
    },
  });
}

/** The library reads a cell that shows `#REF!` as empty, so that nobody would hear of it. */
function withErrorsAsText(part: Uint8Array) {
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
  if (!xml.includes(' t="e"')) return part;
  const marked = xml.toString('latin1').replace(/(<(?:\w+:)?c\b[^<>]*) t="e"/g, '$1 t="str"');
  return Buffer.from(marked, 'latin1');
}

const figureOf = (value: unknown) => (typeof value === 'number' ? value : undefined);

/** A cell as a CSV file would have it, so that both are read by the same rules. */
function textOf(value: unknown): string {
  if (typeof value === 'string') return value.replaceAll('\0', '').replace(/\r\n?/g, '\n');
  // Past 15 digits, which is all that a spreadsheet shows, lies the noise of binary fractions.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  if (typeof value === 'boolean') return String(value);
  if (!(value instanceof Date)) return '';
  if (Number.isNaN(value.getTime())) return '#DATE';
  const instant = toInstant(Math.round(value.getTime() / SECOND) * SECOND);
  const text = `${instant.slice(0, 10)} ${instant.slice(11, 16)}`;
  return DAY_ZERO.test(text) ? text.replace(DAY_ZERO, '') : text.replace(' 00:00', '');
}
