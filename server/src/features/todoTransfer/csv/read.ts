import type { ReadContext, Reading } from '../draft';
import { readSheet } from './sheet';
import { readTable } from './table';
import { isTodoist, readTodoist } from './todoist';

export async function readCsv(text: string, context: ReadContext): Promise<Reading> {
  const { header, rows } = await readTable(text);
  const read = isTodoist(header) ? readTodoist : readSheet;
  const { drafts, readColumns } = read(header, rows, context);

  const filled = new Set<number>();
  for (const { cells } of rows) cells.forEach((cell, index) => cell.trim() && filled.add(index));
  const ignoredColumns = header.flatMap((heading, index) =>
    filled.has(index) && !readColumns.includes(index)
      ? heading.trim() || `Column ${index + 1}`
      : [],
  );
  return { drafts, ignoredColumns };
}
