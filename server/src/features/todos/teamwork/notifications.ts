import type { PersonRef } from '@groupware/core/people';
import type { EntryContent } from '@groupware/core/todos';
import type { Work } from '../../../platform/work';
import { notifyEach } from '../../notifications';
import type { Change } from '../editing/change';
import { isVisibleTo } from '../policy';
import type { StoredTodo } from '../storage/record';

/** What someone did, by kind of notification. `%` stands for "a to-do" or "12 to-dos". */
const DEEDS = {
  todo_assigned: 'gave you %',
  todo_unassigned: 'took % back',
  todo_moved: 'moved %',
  todo_done: 'finished %',
  todo_reopened: 'reopened %',
  todo_deleted: 'deleted %',
  todo_restored: 'restored %',
  todo_comment: 'commented on %',
  mention: 'mentioned you on %',
  todo_progress: 'posted an update on %',
  todo_blocked: 'is blocked on %',
  todo_handed_back: 'handed % back',
  todo_extension_pending: 'asks for more time on %',
  todo_extension_approved: 'gave you more time on %',
  todo_extension_rejected: 'declined more time on %',
  todo_passed_on: 'has left, and % passed to you',
};

interface Notice {
  kind: keyof typeof DEEDS;
  detail?: string | null;
}

function noticeFor(userId: string, { after }: Change, entry: EntryContent): Notice | undefined {
  switch (entry.kind) {
    case 'created':
      return { kind: 'todo_assigned' };
    case 'finished':
      return { kind: 'todo_done' };
    case 'reopened':
    case 'deleted':
    case 'restored':
      return { kind: `todo_${entry.kind}` };
    case 'changed': {
      const fields = entry.changes.map(({ field }) => field);
      if (fields.includes('assigneeId')) {
        return { kind: userId === after.assigneeId ? 'todo_assigned' : 'todo_unassigned' };
      }
      const isMoved = fields.includes('due') || fields.includes('dueTime');
      return isMoved ? { kind: 'todo_moved' } : undefined;
    }
    case 'comment':
      return {
        kind: entry.mentions.includes(userId) ? 'mention' : 'todo_comment',
        detail: entry.text,
      };
    case 'progress':
      return {
        kind: entry.blockedBy ? 'todo_blocked' : 'todo_progress',
        detail: entry.blockedBy ?? entry.done ?? entry.next,
      };
    case 'handedBack':
      return { kind: 'todo_handed_back', detail: entry.reason };
    case 'extension': {
      const { state, reason } = entry.extension;
      if (state === 'withdrawn') return undefined;
      return { kind: `todo_extension_${state}`, detail: state === 'pending' ? reason : null };
    }
    case 'authorLeft':
      return userId === after.creatorId && after.deletedAt === null
        ? { kind: 'todo_passed_on' }
        : undefined;
    case 'repeated':
    case 'step':
      return undefined;
  }
}

/** Tells each person once, however many of their to-dos have changed. */
export async function sendNotices(work: Work, author: PersonRef, changes: Change[]) {
  const byUser = new Map<string, { first: Notice; todos: [StoredTodo, ...StoredTodo[]] }>();
  for (const change of changes) {
    const { after, before = after, entries } = change;
    for (const userId of new Set([after.creatorId, after.assigneeId, before.assigneeId])) {
      if (userId === author.id) continue;
      const notice = entries.map((entry) => noticeFor(userId, change, entry)).find(Boolean);
      if (!notice) continue;
      // Someone who has lost a to-do is told of it as they knew it.
      const todo = isVisibleTo(after, userId) ? after : { ...before, deletedAt: work.now };
      const gathered = byUser.get(userId);
      if (gathered) gathered.todos.push(todo);
      else byUser.set(userId, { first: notice, todos: [todo] });
    }
  }

  const notices = [...byUser].map(([userId, { first, todos }]) => {
    const [todo, ...others] = todos;
    const isOne = others.length === 0;
    const deed = DEEDS[first.kind].replace('%', isOne ? 'a to-do' : `${todos.length} to-dos`);
    const titles = todos.slice(0, 5).map(({ title }) => title);
    return {
      userId,
      kind: first.kind,
      refId: todo.id,
      title: `${author.name} ${deed}`,
      body: first.detail ? `${todo.title}: ${first.detail}` : titles.join(', '),
      link: isOne && todo.deletedAt === null ? `/todos/${todo.id}` : '/todos',
    };
  });
  await notifyEach(work, notices);
}
