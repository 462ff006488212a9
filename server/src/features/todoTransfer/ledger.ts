import { inBatches } from '../../platform/database';
import type { Acting, Scope, Work } from '../../platform/work';
import { heldAmong } from '../todos';
import type { ValidRow } from './readFile';
import type { ImportedRow } from './tables';

/** Those of a batch of rows that the list or the caller has neither imported nor exported. */
export async function findNew(scope: Acting<Scope>, rows: ValidRow[], listId?: string) {
  const sourceIds = rows.flatMap(({ sourceId }) => sourceId || []);
  const exported = await heldAmong(scope, sourceIds, listId);
  const namesOf = (row: ValidRow) => [row.fingerprint, ...row.formerFingerprints];
  const imported = await importedAmong(scope, rows.flatMap(namesOf));
  return rows.filter(
    (row) => !namesOf(row).some((name) => imported.has(name)) && !exported.has(row.sourceId ?? ''),
  );
}

export async function importedAmong({ db }: Scope, fingerprints: string[]) {
  const imported = new Set<string>();
  for (const batch of inBatches(fingerprints)) {
    const known = db
      .selectFrom('importedRows')
      .select('fingerprint')
      .where('fingerprint', 'in', batch);
    for (const { fingerprint } of await known.execute()) imported.add(fingerprint);
  }
  return imported;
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
