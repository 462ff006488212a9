import { defineSlowJob } from '../../platform/jobs/define';
import type { Scope, Work } from '../../platform/work';
import { removeContent } from './storage';

export const discardIfUnused = defineSlowJob<string>('files.discard', async (scope, id) => {
  await scope.db
    .deleteFrom('files')
    .where('id', '=', id)
    .where('place', 'in', ['attachment', 'deleted'])
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('attachments').select('fileId').where('fileId', '=', id))),
    )
    .execute();
  // Asked again, so that a run that died after the delete is finished by the next.
  await removeContentIfOrphaned(scope, id);
});

export async function removeContentIfOrphaned({ db, platform }: Scope, id: string) {
  const kept = await db.selectFrom('files').select('id').where('id', '=', id).executeTakeFirst();
  if (!kept) await removeContent(platform, id);
}

/** Has these files removed at `runAt`, unless they are then in a Drive, in its trash or attached to anything. */
export const release = (work: Work, fileIds: string[], runAt = work.now) =>
  discardIfUnused.schedule(
    work,
    ...[...new Set(fileIds)].map((id) => ({ id, runAt, payload: id })),
  );
