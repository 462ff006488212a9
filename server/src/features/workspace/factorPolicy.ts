import type { Workspace, WorkspaceChanges } from '@groupware/core/workspace';
import { wallClock } from '../../platform/clock';
import { invalidField } from '../../platform/errors';
import { markStaleForWorkspace } from '../../platform/sockets/signals';
import type { Scope, Work } from '../../platform/work';

type Policy = Pick<Workspace, 'mfaRequired' | 'mfaRequiredFrom'>;

/** A second factor is optional, required, or required from a later day: never two of these. */
export function nextPolicy({ now }: Scope, before: Workspace, changes: WorkspaceChanges): Policy {
  const { mfaRequired = before.mfaRequired, timeZone = before.timeZone } = changes;
  const from = changes.mfaRequiredFrom;
  if (!from) {
    const staysAnnounced = from === undefined && changes.mfaRequired === undefined;
    return { mfaRequired, mfaRequiredFrom: staysAnnounced ? before.mfaRequiredFrom : null };
  }
  if (before.mfaRequired && mfaRequired) {
    throw invalidField('mfaRequiredFrom', 'A second factor is already required.');
  }
  const today = wallClock(now, timeZone).day;
  if (from < today) throw invalidField('mfaRequiredFrom', 'Choose today or a later day.');
  return { mfaRequired: from === today, mfaRequiredFrom: from === today ? null : from };
}

/** For the announced day. False if the admin has withdrawn it meanwhile. */
export async function startRequiringFactor(work: Work, id: string) {
  const { numUpdatedRows } = await work.db
    .updateTable('workspaces')
    .set({ mfaRequired: 1, mfaRequiredFrom: null })
    .where('id', '=', id)
    .where('mfaRequiredFrom', 'is not', null)
    .executeTakeFirst();
  markStaleForWorkspace(work, id, 'workspace');
  return numUpdatedRows > 0;
}
