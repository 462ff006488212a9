import type { Acting, Scope } from '../../../platform/work';
import { everyUser, getUsers, loadStandIns, userChanged, userExited } from '../../people';
import { unchanged } from '../editing/change';
import type { Change } from '../editing/change';
import { commit } from '../editing/commit';
import { peopleOf } from '../policy';
import { withoutAssignee } from '../storage/record';
import type { StoredTodo } from '../storage/record';
import { lockTodos } from '../storage/stored';

/** A day ends where the assignee is, so their dated to-dos follow them to another zone. */
export const followAssigneeZone = userChanged.on(async (work, { before: was, after: user }) => {
  if (was.timeZone === user.timeZone) return;
  const todos = await lockTodos(work, (todo) =>
    todo.and({ assigneeId: user.id, state: 'open' }).and('due', 'is not', null),
  );
  await commit({ ...work, actor: user }, todos.map(unchanged));
});

/** What a leaver had to do returns to its creator; what they gave others passes to a successor. */
function passedOn(todo: StoredTodo, leaverId: string, successorId: string) {
  const passed = todo.creatorId === leaverId ? { ...todo, creatorId: successorId } : todo;
  const staysAssigned = passed.assigneeId !== leaverId && passed.assigneeId !== passed.creatorId;
  return staysAssigned ? passed : withoutAssignee(passed);
}

/** The open to-dos that someone has given to others, which their successor would get. */
export async function countGivenTodos({ db }: Scope, creatorId: string) {
  const { count } = await db
    .selectFrom('todos')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where((todo) => todo.and({ creatorId, state: 'open', listId: null }))
    .where('assigneeId', '!=', creatorId)
    .executeTakeFirstOrThrow();
  return count;
}

/** Outside lists, which see to their own. */
export const passOnAtExit = userExited.on(async (work, { user, successorId }) => {
  const todos = await lockTodos(work, (todo) =>
    todo.and([
      todo.or({ creatorId: user.id, assigneeId: user.id }),
      todo.and({ status: 'open', listId: null }),
      todo('creatorId', '!=', todo.ref('assigneeId')),
    ]),
  );
  const changes = todos.map((before): Change => {
    return {
      before,
      after: passedOn(before, user.id, successorId),
      entries: [{ kind: 'authorLeft' }],
    };
  });
  await commit({ ...work, actor: user }, changes);
});

/** Finished to-dos keep a leaver's name. Gives a function that passes one on as it is reopened. */
export async function loadLeaverReplacer(scope: Acting<Scope>, todos: StoredTodo[]) {
  const { actor } = scope;
  const othersIn = (todo: StoredTodo) =>
    todo.listId ? [] : peopleOf(todo).filter((id) => id !== actor.id);
  const leavers = await getUsers(scope, todos.flatMap(othersIn), (db) =>
    everyUser(db).where('users.exitedAt', 'is not', null),
  );
  const standInOf = await loadStandIns(scope, leavers);

  return (change: Change): Change => {
    const leaver = leavers.find(({ id }) => othersIn(change.after).includes(id));
    if (!leaver) return change;
    const after = passedOn(change.after, leaver.id, (standInOf(leaver) ?? actor).id);
    if (after.assigneeId === change.after.assigneeId) return { ...change, after };
    const taken = {
      field: 'assigneeId',
      from: leaver.id,
      to: actor.id,
      toName: actor.name,
    } as const;
    return {
      ...change,
      after,
      entries: [...change.entries, { kind: 'changed', changes: [taken] }],
    };
  };
}
