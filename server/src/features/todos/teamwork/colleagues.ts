import { userChanged, userExited } from '../../people';
import { unchanged } from '../editing/change';
import type { Change } from '../editing/change';
import { commit } from '../editing/commit';
import { withoutAssignee } from '../storage/record';
import { lockTodos } from '../storage/stored';

/** A day ends where the assignee is, so their dated to-dos follow them to another zone. */
export const followAssigneeZone = userChanged.on(async (work, { before: was, after: user }) => {
  if (was.timeZone === user.timeZone) return;
  const todos = await lockTodos(work, (todo) =>
    todo.and({ assigneeId: user.id, state: 'open' }).and('due', 'is not', null),
  );
  await commit({ ...work, actor: user }, todos.map(unchanged));
});

/** Outside lists, what a leaver had to do returns to its creators; what they gave others passes to a successor. */
export const passOnAtExit = userExited.on(async (work, { user, successorId }) => {
  const todos = await lockTodos(work, (todo) =>
    todo.and([
      todo.or({ creatorId: user.id, assigneeId: user.id }),
      todo.and({ status: 'open', listId: null }),
      todo('creatorId', '!=', todo.ref('assigneeId')),
    ]),
  );
  const changes = todos.map((before): Change => {
    const passed = before.creatorId === user.id ? { ...before, creatorId: successorId } : before;
    const staysAssigned = passed.assigneeId !== user.id && passed.assigneeId !== passed.creatorId;
    const after = staysAssigned ? passed : withoutAssignee(passed);
    return { before, after, entries: [{ kind: 'authorLeft' }] };
  });
  await commit({ ...work, actor: user }, changes);
});
