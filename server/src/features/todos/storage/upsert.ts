import { LRUCache } from 'lru-cache';
import { inBatches } from '../../../platform/database';
import type { Db } from '../../../platform/database';
import { prepared } from '../../../platform/database/prepared';
import { asInserted } from '../../../platform/database/updates';
import type { TodoRow } from './tables';

const BATCH_SIZE = 200;

type Column = keyof TodoRow;

/** Takes the values of `size` rows, row after row. Building it costs more than running it. */
const upsertOf = (size: number, columns: Column[]) =>
  prepared((db, values: unknown[]) => {
    const rows = Array.from({ length: size }, (_, row) => {
      const cells = columns.map((column, index) => [column, values[row * columns.length + index]]);
      return Object.fromEntries(cells) as TodoRow;
    });
    const updates = asInserted(columns.filter((column) => column !== 'id'));
    return db
      .insertInto('todos')
      .values(rows)
      .onConflict((existing) => existing.column('id').doUpdateSet(updates));
  });

const bySize = new LRUCache<number, ReturnType<typeof upsertOf>>({ max: 8 });

export async function upsertRows(db: Db, rows: TodoRow[]) {
  const columns = Object.keys(rows[0] ?? {}).sort() as Column[];
  for (const batch of inBatches(rows, BATCH_SIZE)) {
    const upsert = bySize.get(batch.length) ?? upsertOf(batch.length, columns);
    bySize.set(batch.length, upsert);
    // A plain loop: `flatMap` would add a tenth to the time that an import takes to write.
    const values: unknown[] = [];
    for (const row of batch) for (const column of columns) values.push(row[column]);
    await upsert(db, values);
  }
}
