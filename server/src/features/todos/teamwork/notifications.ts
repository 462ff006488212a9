import type { PersonRef } from '@groupware/core/people';
import type { EntryContent } from '@groupware/core/todos';
import type { Work } from '../../../platform/work';
import { rewordNotifications } from '../../notifications';
import type { Change, ReadyChange } from '../editing/change';
import { loadMemberships } from '../lists/stored';
import { isVisibleTo, peopleOf } from '../policy';
import type { StoredTodo } from '../storage/record';
import { aboutTodo, wordsIn } from './wording';
import type { Deed } from './wording';

const MAX_TITLES = 5;

function deedFor(userId: string, { before, after }: Change, entry: EntryContent): Deed | undefined {
  switch (entry.kind) {
    case 'created':
      return userId === after.assigneeId ? 'todo_assigned' : undefined;
    case 'taken':
      return 'todo_taken';
    case 'finished':
      return 'todo_done';
    case 'reopened':
    case 'deleted':
    case 'restored':
      return `todo_${entry.kind}`;
    case 'changed': {
      const fields = entry.changes.map(({ field }) => field);
      if (fields.includes('assigneeId')) {
        if (userId === after.assigneeId) return 'todo_assigned';
        return userId === before?.assigneeId ? 'todo_unassigned' : 'todo_reassigned';
      }
      return fields.includes('due') || fields.includes('dueTime') ? 'todo_moved' : undefined;
    }
    case 'comment':
      return entry.mentions.includes(userId) ? 'mention' : 'todo_comment';
    case 'progress':
      return entry.blockedBy ? 'todo_blocked' : 'todo_progress';
    case 'handedBack':
      return 'todo_handed_back';
    case 'extension': {
      const { state } = entry.extension;
      if (state === 'withdrawn') return undefined;
      if (state === 'pending' || userId === after.assigneeId) return `todo_extension_${state}`;
      return state === 'approved' ? 'todo_moved' : undefined;
    }
    case 'authorLeft':
      return userId === after.creatorId && after.deletedAt === null ? 'todo_passed_on' : undefined;
    case 'leftList':
    case 'repeated':
    case 'step':
      return undefined;
  }
}

/** The first thing in a change that this person should hear of. */
function newsFor(userId: string, change: ReadyChange) {
  for (const [index, entry] of change.entries.entries()) {
    const kind = deedFor(userId, change, entry);
    const entryId = wordsIn(entry) ? change.entryRows[index]?.id : undefined;
    if (kind) return { kind, refId: change.after.id, entryId };
  }
  return undefined;
}

/** Whether it alters what earlier notifications show, or who may see them. */
const withdrawsText = ({ before, after }: Change) =>
  before !== undefined &&
  (after.commentCount < before.commentCount ||
    (['title', 'deletedAt', 'assigneeId', 'listId'] as const).some(
      (key) => after[key] !== before[key],
    ));

/** A change concerns the to-do's people and followers, and never the rest of its list. */
const concernedBy = ({ after, before = after }: Change) =>
  new Set([...peopleOf(after), ...peopleOf(before), ...after.followerIds]);

/** Tells each person once, however many of their to-dos have changed. */
export async function tellOfChanges(work: Work, author: PersonRef, changes: ReadyChange[]) {
  const byUser = new Map<string, NonNullable<ReturnType<typeof newsFor>> & { theirs: Change[] }>();
  const listIdsOf = await loadMemberships(
    work,
    changes.flatMap(({ after, before = after }) => [before.listId, after.listId]),
    changes.flatMap((change) => [...concernedBy(change)]).filter((id) => id !== author.id),
  );
  const sees = (userId: string, todo: StoredTodo) => isVisibleTo(todo, userId, listIdsOf(userId));

  for (const change of changes) {
    const { after, before = after } = change;
    for (const userId of concernedBy(change)) {
      const news = userId !== author.id && newsFor(userId, change);
      if (!news || !(sees(userId, before) || sees(userId, after))) continue;
      if (!byUser.has(userId)) byUser.set(userId, { ...news, theirs: [] });
      byUser.get(userId)?.theirs.push(change);
    }
  }

  await rewordNotifications(
    work,
    changes.filter(withdrawsText).map(({ after }) => after.id),
  );
  await aboutTodo.notifyEach(
    work,
    [...byUser].map(([userId, { theirs, ...news }]) => {
      const named = theirs.slice(0, MAX_TITLES);
      const kept = named.filter(({ after }) => after.deletedAt === null && sees(userId, after));
      const lost = named
        .filter((change) => !kept.includes(change))
        .map(({ after, before = after }) => before);
      return {
        ...news,
        userId,
        byId: author.id,
        count: theirs.length,
        todoIds: kept.map(({ after }) => after.id),
        lostTitles: lost.flatMap(({ title, listId }) => (listId ? [] : title)),
        lostFromLists: lost.flatMap(({ title, listId }) => (listId ? { title, listId } : [])),
      };
    }),
  );
}
