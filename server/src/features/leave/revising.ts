import { updateEach } from '../../platform/database/updates';
import { markStaleForWorkspace } from '../../platform/sockets/signals';
import type { Work } from '../../platform/work';
import { workTimeChanged } from '../workdays';
import { book } from './balances';
import type { Revision } from './balances';

/** The one way in which held requests change: balances, pay and open apps all follow it. */
export async function revise(work: Work, workspaceId: string, revisions: Revision[]) {
  const rows = revisions.map(({ after }) => {
    const { id, end, dates, approvedLength, draws, state, approverId, comment } = after;
    const { cutById, beforeCut } = after;
    return {
      id,
      end,
      dates,
      approvedLength,
      draws,
      state,
      approverId,
      comment,
      cutById,
      beforeCut,
    };
  });
  await updateEach(work.db, 'leaveRequests', rows);
  await book(work, revisions);

  const unpaid = revisions.filter(({ after }) => after.type === 'unpaid');
  const [from] = unpaid.map(({ after }) => after.start).sort();
  if (from) await work.emit(workTimeChanged, { workspaceId, from });
  markStaleForWorkspace(work, workspaceId, 'leave', 'away');
  // Anyone may be choosing a day for this person's to-do just now.
  markStaleForWorkspace(work, workspaceId, 'todos', 'warnings');
}
