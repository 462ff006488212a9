import { ignoredColumns } from '../../../platform/sheets/table';
import type { Table } from '../../../platform/sheets/table';
import type { ReadContext, Reading } from '../draft';
import { addFormerDrafts } from '../formerReadings';
import { readSheet } from './sheet';
import { isTickTick, readTickTick } from './tickTick';
import { isTodoist, readTodoist } from './todoist';

export function readTable(table: Table, context: ReadContext): Reading {
  const { header } = table;
  const readFormerly = isTodoist(header) ? readTodoist : readSheet;
  const read = isTickTick(header) ? readTickTick : readFormerly;
  const { drafts, readColumns } = read(table, context);

  // Release 0.1.0 had no lists, took TickTick's backup for a plain sheet, and knew fewer phrases.
  const mayDiffer = read !== readFormerly || drafts.some(({ hasPhrase }) => hasPhrase);
  if (mayDiffer && !context.intoList) {
    addFormerDrafts(drafts, readFormerly(table, { ...context, withoutPhrases: true }).drafts);
  }
  return { drafts, ignoredColumns: ignoredColumns(table, readColumns) };
}
