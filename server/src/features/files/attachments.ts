import type { StoredFile } from '@groupware/core/files';
import { inBatches } from '../../platform/database';
import { noChangeTo } from '../../platform/database/updates';
import { invalidField } from '../../platform/errors';
import type { Acting, Scope, Work } from '../../platform/work';
import { KEPT, viewers } from './access';
import type { CanSee } from './access';
import { release } from './cleanUp';
import { toFile } from './tables';

/** Lets one kind of record carry files. Whoever `canSee` a record can read its files. */
export function defineAttachments(kind: string, canSee: CanSee) {
  viewers.set(kind, canSee);

  /** Loads the files of a page of records in one query, and gives a look-up by record. */
  async function load({ db }: Scope, recordIds: Iterable<string>) {
    const byRecord = new Map<string, StoredFile[]>();
    for (const batch of inBatches([...new Set(recordIds)])) {
      const rows = await db
        .selectFrom('attachments')
        .innerJoin('files', 'files.id', 'attachments.fileId')
        .selectAll('files')
        .select('recordId')
        .where('kind', '=', kind)
        .where('recordId', 'in', batch)
        .orderBy('position')
        .execute();
      for (const row of rows) {
        byRecord.set(row.recordId, [...(byRecord.get(row.recordId) ?? []), toFile(row)]);
      }
    }
    return (recordId: string) => byRecord.get(recordId) ?? [];
  }

  async function detach(work: Work, recordIds: Iterable<string>) {
    for (const batch of inBatches([...recordIds])) {
      const removed = await work.db
        .deleteFrom('attachments')
        .where('kind', '=', kind)
        .where('recordId', 'in', batch)
        .returning('fileId')
        .execute();
      await release(
        work,
        removed.map(({ fileId }) => fileId),
      );
    }
  }

  async function link({ db }: Work, records: { id: string; files: StoredFile[] }[]) {
    const rows = records.flatMap(({ id: recordId, files }) =>
      files.map(({ id }, position) => ({ kind, recordId, fileId: id, position })),
    );
    for (const batch of inBatches(rows)) {
      await db
        .insertInto('attachments')
        .values(batch)
        .onConflict((linked) => linked.doNothing())
        .execute();
    }
  }

  /** Sets a record's files, and gives them. Those that other people attached stay. */
  async function attach(
    work: Acting<Work>,
    recordId: string,
    fileIds: string[],
    field = 'attachmentIds',
  ) {
    const before = (await load(work, [recordId]))(recordId);
    const kept = before.filter(
      (file) => fileIds.includes(file.id) || file.ownerId !== work.actor.id,
    );
    const addedIds = [...new Set(fileIds)].filter((id) => !kept.some((file) => file.id === id));
    const files = [...kept, ...(await attachableFilesForUpdate(work, addedIds, field))];
    if (before.length > 0) await detach(work, [recordId]);
    await link(work, [{ id: recordId, files }]);
    return files;
  }

  /** For a record with one author, who may pass on the files of others of its kind that they see. */
  async function replace(work: Acting<Work>, recordId: string, fileIds: string[]) {
    const ids = [...new Set(fileIds)];
    const seenIds = new Set<string>();
    for (const fileId of ids) {
      const uses = work.db
        .selectFrom('attachments')
        .select('recordId')
        .where((use) => use.and({ kind, fileId }));
      for (const use of await uses.execute()) {
        if (!seenIds.has(fileId) && (await canSee(work, use.recordId))) seenIds.add(fileId);
      }
    }
    const files = await attachableFilesForUpdate(work, ids, 'attachmentIds', seenIds);
    await detach(work, [recordId]);
    await link(work, [{ id: recordId, files }]);
    return files;
  }

  /** Gives new records the files of others. */
  async function copy(work: Work, pairs: { fromId: string; toId: string }[]) {
    const filesOf = await load(
      work,
      pairs.map(({ fromId }) => fromId),
    );
    await link(
      work,
      pairs.map(({ fromId, toId }) => ({ id: toId, files: filesOf(fromId) })),
    );
  }

  return { attach, replace, load, detach, copy };
}

/** Holds the rows, so that none is deleted between this check and the commit. */
async function attachableFilesForUpdate(
  { db, actor }: Acting<Work>,
  ids: string[],
  field: string,
  passedOn = new Set<string>(),
) {
  if (ids.length === 0) return [];
  const rows = await db
    .updateTable('files')
    .set(noChangeTo('uploadState'))
    .where('id', 'in', ids)
    .where((file) =>
      file.or([
        file('ownerId', '=', actor.id).and('place', 'in', KEPT),
        ...[...passedOn].map((id) => file('id', '=', id)),
      ]),
    )
    .returningAll()
    .execute();
  return ids.map((id) => {
    const file = rows.find((row) => row.id === id);
    if (!file) throw invalidField(field, 'A file is missing, or is not yours to attach.');
    if (file.uploadState === 'ready') return toFile(file);
    throw invalidField(field, `“${file.name}” has not finished uploading.`);
  });
}
