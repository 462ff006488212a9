import type { Proposal } from '@groupware/core/attendance';
import { conflict, refused } from '../../platform/errors';
import type { Acting, Work } from '../../platform/work';
import { usersWithRole } from '../people';
import { lockWorkspace } from '../workspace';
import { saveShift } from './corrections';
import { aboutRecord } from './notifications';
import { proposedTimeOf } from './presenting';
import { checkShift, endingAt } from './shifts';
import { announceChange, recordForUpdate, updateRecord } from './stored';

/** The other HR people; with none, the admins. */
async function whoAnswers(work: Acting<Work>) {
  const { id: askerId, workspaceId } = work.actor;
  const hr = (await usersWithRole(work, workspaceId, 'hr')).filter(({ id }) => id !== askerId);
  const people = hr.length > 0 ? hr : await usersWithRole(work, workspaceId, 'admin');
  return people.map(({ id }) => id);
}

/** The time counts for nothing until HR accepts it. */
export async function proposeClockOut(work: Acting<Work>, id: string, { outTime }: Proposal) {
  const shift = await recordForUpdate(work, { id, userId: work.actor.id });
  if (shift.clockOut !== null) throw refused('closed', 'This shift already has a clock-out.');
  const proposedOut = endingAt(shift, outTime);
  await checkShift(work, { ...shift, clockOut: proposedOut });
  const row = await updateRecord(work, id, { proposedOut, abandoned: 1 });
  await aboutRecord.notify(work, await whoAnswers(work), {
    kind: 'attendance_proposed',
    refId: id,
  });
  await announceChange(work, row);
  return row;
}

export async function acceptProposal(work: Acting<Work>, id: string, { outTime }: Proposal) {
  const { id: workspaceId } = await lockWorkspace(work, work.actor.workspaceId);
  const row = await recordForUpdate(work, { id, workspaceId });
  if (proposedTimeOf(row) !== outTime) throw conflict('This time is no longer proposed.');
  return saveShift(work, row, { ...row, clockOut: row.proposedOut }, 'Clock-out as proposed');
}
