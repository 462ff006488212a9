import { userChanged, userExited } from '../../people';
import { unchanged } from '../editing/changes';
import { commit } from '../editing/commit';
import type { Change } from '../editing/commit';
import { returnedToCreator } from './requests';
import { fromRow, todosForUpdate } from '../storage/stored';

/** A day ends where the assignee is, so their dated to-dos follow them to another zone. */
export const followAssigneeZone = userChanged.on(async (work, { before: was, after: user }) => {
  if (was.timeZone === user.timeZone) return;
  const rows = await todosForUpdate(work.db)
    .where((todo) => todo.and({ assigneeId: user.id, shelf: 'open' }))
    .where('due', 'is not', null)
    .execute();
  const changes = rows.map(fromRow).map(unchanged);
  await commit({ ...work, actor: user }, changes);
});

/** What a leaver had to do returns to its creators; what they gave others passes to a successor. */
export const passOnAtExit = userExited.on(async (work, { user, successorId }) => {
  const rows = await todosForUpdate(work.db)
    .where((todo) => todo.or({ creatorId: user.id, assigneeId: user.id }))
    .where('status', '=', 'open')
    .whereRef('creatorId', '!=', 'assigneeId')
    .execute();
  const changes = rows.map(fromRow).map((before): Change => {
    const passed = before.creatorId === user.id ? { ...before, creatorId: successorId } : before;
    const staysAssigned = ![user.id, passed.creatorId].includes(passed.assigneeId);
    const after = staysAssigned ? passed : returnedToCreator(passed);
    return { before, after, entries: [{ kind: 'authorLeft' }] };
  });
  await commit({ ...work, actor: user }, changes);
});
