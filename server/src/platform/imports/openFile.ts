import type { FileText, ReadChoices } from '@groupware/core/imports';
import { readCsv } from '../sheets/csv';
import type { Layout, Table } from '../sheets/table';
import { isArchive, openWorkbook } from '../sheets/workbook';
import { refused } from '../errors';
import { decode } from './decode';

const SHOWN_CHARACTERS = 1000;

export interface OpenFile {
  /** For an importer that knows other formats than tables. A workbook has none. */
  text?: string;
  readTable(): Table | Promise<Table>;
  shown: FileText;
}

/** Opens CSV, any other text, or an Excel workbook. */
export async function openFile(
  bytes: Buffer,
  layout: Layout,
  choices: ReadChoices,
): Promise<OpenFile> {
  if (isArchive(bytes)) {
    const { head, readTable, ...names } = await openWorkbook(bytes, layout, choices.sheet);
    const shown = { ...names, encoding: 'utf-8', text: head.slice(0, SHOWN_CHARACTERS) };
    return { readTable, shown };
  }
  const decoded = decode(bytes, choices.encoding);
  const text = decoded.text.replaceAll('\0', '').replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw refused('empty_file', 'This file is empty.');
  const shown = { encoding: decoded.encoding, text: text.slice(0, SHOWN_CHARACTERS) };
  return { text, readTable: () => readCsv(text, layout), shown };
}
