import { inBatches } from '../../../platform/database';
import type { Db } from '../../../platform/database';
import { asInserted } from '../../../platform/database/updates';
import type { TodoRow } from './tables';

const BATCH_SIZE = 200;

export async function upsertRows(db: Db, rows: TodoRow[]) {
  const columns = Object.keys(rows[0] ?? {}) as (keyof TodoRow)[];
  const updates = asInserted(columns.filter((column) => column !== 'id'));
  for (const batch of inBatches(rows, BATCH_SIZE)) {
    await db
      .insertInto('todos')
      .values(batch)
      .onConflict((existing) => existing.column('id').doUpdateSet(updates))
      .execute();
  }
}
