import { sectionRankIn } from '@groupware/core/todos';
import { invalidField } from '../../../platform/errors';
import type { Work } from '../../../platform/work';
import type { Change } from '../editing/change';
import { withoutAssignee } from '../storage/record';
import type { StoredTodo } from '../storage/record';
import { keysAtEnd } from './orderKeys';
import { loadMemberships } from './stored';
import type { StoredList } from './tables';

const isLive = ({ status, deletedAt }: StoredTodo) => status === 'open' && deletedAt === null;

/** New in its list or section, or open again after a time in which its assignee may have left. */
const isArriving = ({ before, after }: Change) =>
  after.listId !== null &&
  (!before || after.orderKey === null || (isLive(after) && !isLive(before)));

export function rankOfSection({ sections }: StoredList, sectionId: string | null) {
  const rank = sectionRankIn(sections, sectionId);
  if (sectionId !== null && rank === 0)
    throw invalidField('sectionId', 'This section is not in this list.');
  return rank;
}

/**
 * Gives the changes with what these locked lists demand of a to-do, however it came to be there:
 * a place in the order and, while it is open, no assignee who is not a member.
 */
export async function settleInLists(work: Work, lists: StoredList[], changes: Change[]) {
  const arriving = changes.filter(isArriving);
  const listIdsOf = await loadMemberships(
    work,
    lists.map(({ id }) => id),
    arriving.map(({ after }) => after.assigneeId),
  );
  const settled = new Map<Change, StoredTodo>();
  for (const list of lists) {
    const unplaced = new Map<number, StoredTodo[]>();
    for (const change of arriving.filter(({ after }) => after.listId === list.id)) {
      const { after } = change;
      const hasLeft = after.assigneeId !== null && !listIdsOf(after.assigneeId).includes(list.id);
      const sectionRank = rankOfSection(list, after.sectionId);
      const todo = {
        ...(hasLeft && isLive(after) ? withoutAssignee(after) : after),
        list,
        sectionRank,
      };
      settled.set(change, todo);
      if (!unplaced.has(sectionRank)) unplaced.set(sectionRank, []);
      if (todo.orderKey === null) unplaced.get(sectionRank)?.push(todo);
    }
    for (const [sectionRank, todos] of unplaced) {
      if (todos.length === 0) continue;
      const keys = await keysAtEnd(work, { listId: list.id, sectionRank }, todos.length);
      todos.forEach((todo, index) => (todo.orderKey = keys[index] ?? null));
    }
  }
  return changes.map((change) => ({ ...change, after: settled.get(change) ?? change.after }));
}
