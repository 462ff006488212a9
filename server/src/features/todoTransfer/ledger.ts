import { inBatches } from '../../platform/database';
import type { Acting, Scope, Work } from '../../platform/work';
import { heldAmong } from '../todos';
import type { ValidRow } from './readFile';
import type { ImportedRow } from './tables';

/** Those of a batch of rows that the caller has neither imported before nor exported. */
export async function findNew(scope: Acting<Scope>, rows: ValidRow[]) {
  if (rows.length === 0) return [];
  const exported = await heldAmong(
    scope,
    rows.flatMap(({ sourceId }) => sourceId || []),
  );
  const namesOf = (row: ValidRow) => [row.fingerprint, ...row.formerFingerprints];
  const known = await scope.db
    .selectFrom('importedRows')
    .select('fingerprint')
    .where('fingerprint', 'in', rows.flatMap(namesOf))
    .execute();
  const imported = new Set(known.map(({ fingerprint }) => fingerprint));
  return rows.filter(
    (row) => !namesOf(row).some((name) => imported.has(name)) && !exported.has(row.sourceId ?? ''),
  );
}

/** Gives the ids of the to-dos to add. Of two imports of one file at once, one gets each row. */
export async function claimRows({ db }: Work, rows: ImportedRow[]) {
  const claimed = new Set<string>();
  // In the order of the index, which is faster and keeps two imports from waiting on each other.
  const sorted = rows.toSorted((a, b) => (a.fingerprint < b.fingerprint ? -1 : 1));
  for (const batch of inBatches(sorted)) {
    const inserted = await db
      .insertInto('importedRows')
      .values(batch.map(({ fingerprint, todoId }) => ({ fingerprint, todoId })))
      .onConflict((taken) => taken.doNothing())
      .returning('todoId')
      .execute();
    for (const { todoId } of inserted) claimed.add(todoId);
  }
  return claimed;
}
