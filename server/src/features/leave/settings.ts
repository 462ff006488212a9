import type { LeaveSettings, LeaveSettingsChanges, LeaveType } from '@groupware/core/leave';
import { DEFAULT_LEAVE_SETTINGS, LEAVE_TYPES } from '@groupware/core/leave';
import { yearOf } from '@groupware/core/months';
import { wallClock } from '../../platform/clock';
import { markStaleForWorkspace } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { logRecordChange } from '../auth';
import { everyUser } from '../people';
import { lockWorkspace } from '../workspace';

export const colleagueIds = ({ db, actor }: Acting<Scope>) =>
  everyUser(db).where('workspaceId', '=', actor.workspaceId).clearSelect().select('id');

export async function readSettings({ db, actor }: Acting<Scope>): Promise<LeaveSettings> {
  const row = await db
    .selectFrom('leaveSettings')
    .select(['yearlyGrant', 'drawsOnBalance'])
    .where('workspaceId', '=', actor.workspaceId)
    .executeTakeFirst();
  if (!row) return DEFAULT_LEAVE_SETTINGS;
  return { ...row, drawsOnBalance: JSON.parse(row.drawsOnBalance) as LeaveType[] };
}

/** A new grant reaches this year's and later balances, apart from those that HR set by hand. */
export async function changeSettings(work: Acting<Work>, changes: LeaveSettingsChanges) {
  const { id: workspaceId, timeZone } = await lockWorkspace(work, work.actor.workspaceId);
  const { yearlyGrant, drawsOnBalance: chosen } = { ...(await readSettings(work)), ...changes };
  const drawsOnBalance = LEAVE_TYPES.filter((type) => chosen.includes(type));
  const row = { yearlyGrant, drawsOnBalance: JSON.stringify(drawsOnBalance) };
  await work.db
    .insertInto('leaveSettings')
    .values({ workspaceId, ...row })
    .onConflict((existing) => existing.column('workspaceId').doUpdateSet(row))
    .execute();
  await work.db
    .updateTable('leaveBalances')
    .set({ granted: yearlyGrant })
    .where('userId', 'in', colleagueIds(work))
    .where('year', '>=', yearOf(wallClock(work.now, timeZone).day))
    .where('grantedByHand', '=', 0)
    .execute();
  await logRecordChange(work, null, 'leave_settings_changed');
  markStaleForWorkspace(work, workspaceId, 'leave');
  return { yearlyGrant, drawsOnBalance };
}
