import type { SightChange, TodoFields } from '@groupware/core/todos';
import { invalidField } from '../../../platform/errors';
import type { Acting, Scope, Work } from '../../../platform/work';
import { getUser, loadNames, requireColleague } from '../../people';
import { peopleOf, requireAllowed } from '../policy';
import { withoutAssignee } from '../storage/record';
import type { StoredTodo } from '../storage/record';
import { findTodo } from '../storage/stored';
import { findList, listForUpdate, loadMemberships, lockLists, memberIdsOf } from './stored';

/** Gives a test of who can be the assignee: in a list a member or nobody, outside one anybody. */
export async function loadAssignable(
  scope: Scope,
  places: Pick<StoredTodo, 'listId'>[],
  userId: string | null = null,
) {
  const listIdsOf = await loadMemberships(
    scope,
    places.map(({ listId }) => listId),
    [userId],
  );
  return ({ listId }: Pick<StoredTodo, 'listId'>) =>
    listId === null ? userId !== null : userId === null || listIdsOf(userId).includes(listId);
}

async function isAssignable(
  scope: Scope,
  userId: string | null,
  ...places: Pick<StoredTodo, 'listId'>[]
) {
  return places.every(await loadAssignable(scope, places, userId));
}

/** A to-do keeps its assignee through a move only if they are a member on both sides. */
async function assigneeAfterMove(scope: Scope, todo: StoredTodo, listId: string | null) {
  const { assigneeId } = todo;
  const stays = await isAssignable(scope, assigneeId, todo, { listId });
  return stays ? assigneeId : withoutAssignee({ ...todo, listId }).assigneeId;
}

/** Checks the list, section and assignee that edits name, and adds what follows from a move. */
export async function withPlacement(
  work: Acting<Work>,
  todo: StoredTodo,
  given: Partial<TodoFields>,
) {
  const edits = { ...given };
  const { listId = todo.listId } = edits;
  const isMove = listId !== todo.listId;
  if (isMove) {
    if (listId) await listForUpdate(work, listId);
    edits.sectionId ??= null;
    if (edits.assigneeId === undefined)
      edits.assigneeId = await assigneeAfterMove(work, todo, listId);
  }
  if (edits.sectionId && !listId)
    throw invalidField('sectionId', 'Only a to-do in a list has a section.');

  const { assigneeId } = edits;
  const isAssigned = assigneeId !== undefined && (isMove || assigneeId !== todo.assigneeId);
  return {
    edits,
    assignee: isAssigned ? await requireAssignee(work, listId, assigneeId) : undefined,
  };
}

async function requireAssignee(work: Acting<Work>, listId: string | null, id: string | null) {
  const isAllowed = await isAssignable(work, id, { listId });
  // A member's exit waits for this list's lock, so waiting here for their row would deadlock.
  if (isAllowed && listId && id) return getUser(work, id);
  const assignee = id === null ? undefined : await requireColleague(work, id, 'assigneeId');
  if (isAllowed) return assignee;
  const reason = assignee
    ? `${assignee.name} is not a member of this list.`
    : 'Only a to-do in a list can be unassigned.';
  throw invalidField('assigneeId', reason);
}

/** Locks both lists of a move in one statement, so that two opposite moves never wait on each other. */
export async function lockListsOfMove(work: Acting<Work>, todoId: string, listId: string) {
  await lockLists(work, [(await findTodo(work, todoId)).listId, listId]);
}

/** Who would gain and lose sight of a to-do if it moved into this list, or with null out of its own. */
export async function sightChangeOf(
  scope: Acting<Scope>,
  todoId: string,
  listId: string | null,
): Promise<SightChange> {
  const todo = await findTodo(scope, todoId);
  if (listId) await findList(scope, listId);
  requireAllowed(scope.actor, todo, 'relist');
  const moved = { ...todo, listId, assigneeId: await assigneeAfterMove(scope, todo, listId) };
  const [before, after] = [await viewerIdsOf(scope, todo), await viewerIdsOf(scope, moved)];
  const nameOf = await loadNames(scope, [...before, ...after]);
  const onlyIn = (these: Set<string>, those: Set<string>) =>
    [...these].filter((id) => !those.has(id)).map(nameOf);
  return { gain: onlyIn(after, before), lose: onlyIn(before, after) };
}

/** Everyone who can see a to-do that is not in the trash. */
export const viewerIdsOf = async (scope: Scope, todo: StoredTodo) =>
  new Set(todo.listId ? await memberIdsOf(scope, todo.listId) : peopleOf(todo));
