import type { EntryContent } from '@groupware/core/todos';
import type { Acting, Scope } from '../../../platform/work';
import { byId, defineNotifications, gone } from '../../notifications';
import type { Told } from '../../notifications';
import { myLists } from '../lists/stored';
import { findTodos } from '../storage/stored';

/** What someone did, by kind of notification. `%` stands for "a to-do" or "12 to-dos". */
const DEEDS = {
  todo_assigned: 'gave you %',
  todo_unassigned: 'took % back',
  todo_reassigned: 'reassigned %',
  todo_taken: 'took %',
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

export type Deed = keyof typeof DEEDS;

/** One deed, done to one to-do or to many at once. */
interface DeedNews {
  kind: Deed;
  count: number;
  /** The first few that the reader could still open afterwards. */
  todoIds: string[];
  /** The first few that it took from them, titled as they knew them. */
  lostTitles: string[];
  /** The same for those of a list, which show only while the reader is in it. */
  lostFromLists?: { title: string; listId: string }[];
  /** The timeline's entry, where that holds someone's words. */
  entryId?: string;
}

type TodoNews = DeedNews | { kind: 'todo_reminder' };

/** What someone wrote with an entry, if anything. */
export function wordsIn(entry: EntryContent) {
  if (entry.kind === 'comment') return entry.text;
  if (entry.kind === 'progress') return entry.blockedBy ?? entry.done ?? entry.next;
  if (entry.kind === 'handedBack') return entry.reason;
  const isRequest = entry.kind === 'extension' && entry.extension.state === 'pending';
  return isRequest ? entry.extension.reason : null;
}

async function loadSubjects(scope: Acting<Scope>, rows: Told<TodoNews>[]) {
  const deeds = rows.filter((row) => row.kind !== 'todo_reminder');
  const todoIds = [...rows.map(({ refId }) => refId), ...deeds.flatMap(({ todoIds }) => todoIds)];
  const entryIds = deeds.flatMap(({ entryId }) => entryId ?? []);
  const todos = await findTodos(scope, todoIds);
  const entries = scope.db
    .selectFrom('todoEntries')
    .select(['id', 'content'])
    .where('id', 'in', entryIds);
  const needsLists = deeds.some(({ lostFromLists }) => lostFromLists?.length);
  return {
    lists: byId(needsLists ? await myLists(scope) : []),
    todos: byId(todos.filter(({ deletedAt }) => deletedAt === null)),
    entries: byId(entryIds.length > 0 ? await entries.execute() : []),
  };
}

export const aboutTodo = defineNotifications<TodoNews>('todo', {
  home: '/todos',
  mailed: (kind) => kind !== 'todo_reminder',
  async describe(scope, rows) {
    const { todos, entries, lists } = await loadSubjects(scope, rows);
    return (news) => {
      const todo = todos.get(news.refId);
      const link = `/todos/${news.refId}`;
      if (news.kind === 'todo_reminder') {
        return todo ? { title: 'Reminder', body: todo.title, link } : gone('Reminder');
      }
      const { count, todoIds, lostTitles, lostFromLists = [], entryId } = news;
      const deed = DEEDS[news.kind].replace('%', count === 1 ? 'a to-do' : `${count} to-dos`);
      const title = `${news.by} ${deed}`;
      if (entryId) {
        const entry = entries.get(entryId);
        if (!todo || !entry) return gone(title);
        const words = wordsIn(JSON.parse(entry.content) as EntryContent);
        return { title, body: `${todo.title}: ${words}`, link };
      }
      const titles = [
        ...todoIds.flatMap((id) => todos.get(id)?.title ?? []),
        ...lostTitles,
        ...lostFromLists.flatMap((lost) => (lists.has(lost.listId) ? lost.title : [])),
      ];
      if (titles.length === 0) return gone(title);
      return { title, body: titles.join(', '), link: count === 1 && todo ? link : '/todos' };
    };
  },
});
