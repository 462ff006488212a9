import type { ServerEvents } from '@groupware/core/api';
import type { Todo } from '@groupware/core/todos';
import { inBatches } from '../../../platform/database';
import { defineSignal } from '../../../platform/events';
import type { Scope, Work } from '../../../platform/work';
import { loadNames } from '../../people';
import { connectedMembers } from '../lists/audience';
import { loadCounts } from '../lists/counts';
import { audiencesOf, isVisibleTo, peopleOf } from '../policy';
import type { StoredTodo } from '../storage/record';
import { fromRow } from '../storage/rows';
import { selectTodos } from '../storage/stored';
import { toTodo } from './presenting';

/** Past this many, loading a first page again is cheaper than sending each. */
const MAX_SENT = 100;

/** What changed for a person, or for a list's members. Without ids, too much did. */
interface News {
  audienceId: string;
  isList: boolean;
  ids: string[] | null;
}

const changed = defineSignal<News[]>('todos.changed');

/** Tells the devices of all who can see these to-dos, after the commit. */
export function publish(work: Work, todos: StoredTodo[]) {
  const byAudience = new Map<string, { isList: boolean; ids: Set<string> }>();
  for (const todo of todos) {
    for (const audienceId of audiencesOf(todo)) {
      const news = byAudience.get(audienceId) ?? { isList: todo.listId !== null, ids: new Set() };
      byAudience.set(audienceId, news);
      news.ids.add(todo.id);
    }
  }
  const news = [...byAudience].map(([audienceId, { isList, ids }]) => ({
    audienceId,
    isList,
    ids: ids.size > MAX_SENT ? null : [...ids],
  }));
  if (news.length > 0) work.broadcast(changed, news);
}

export const publishReload = (work: Work, userId: string) =>
  work.broadcast(changed, [{ audienceId: userId, isList: false, ids: null }]);

/** Who is connected here, each with the news that is for them, and the lists that it is of. */
async function findListeners(scope: Scope, allNews: News[]) {
  const listIds = allNews.filter(({ isList }) => isList).map(({ audienceId }) => audienceId);
  const lists = (await connectedMembers(scope, listIds)).filter(
    ({ list, userIds }) => list.deletedAt === null && userIds.length > 0,
  );
  const heard = new Map<string, News[]>();
  for (const news of allNews) {
    const { audienceId, isList } = news;
    const userIds = isList
      ? (lists.find(({ list }) => list.id === audienceId)?.userIds ?? [])
      : [audienceId].filter((id) => scope.platform.sockets.isConnected(id));
    for (const userId of userIds) heard.set(userId, [...(heard.get(userId) ?? []), news]);
  }
  return { heard, lists: lists.map(({ list }) => list) };
}

async function loadTodos({ db }: Scope, heard: News[]) {
  const todos = new Map<string, StoredTodo>();
  for (const ids of inBatches([...new Set(heard.flatMap((news) => news.ids ?? []))])) {
    const rows = await selectTodos(db).where('id', 'in', ids).execute();
    for (const row of rows) todos.set(row.id, fromRow(row));
  }
  return todos;
}

/** Each connected person gets one frame, from the same few queries however many there are. */
export const deliverChanges = changed.on(async (scope, allNews) => {
  const { heard, lists } = await findListeners(scope, allNews);
  const todos = await loadTodos(scope, [...new Set([...heard.values()].flat())]);
  const people = [...todos.values()].flatMap(peopleOf);
  const nameOf = await loadNames(scope, people);
  const countsOf = await loadCounts(scope, lists);

  function frameFor(userId: string, theirs: News[]): ServerEvents['todos.changed'] {
    const ids = [...new Set(theirs.flatMap((news) => news.ids ?? []))];
    const theirLists = lists.filter(({ id }) => theirs.some(({ audienceId }) => audienceId === id));
    const listIds = theirLists.map(({ id }) => id);
    const visible = ids
      .flatMap((id) => todos.get(id) ?? [])
      .filter((todo) => isVisibleTo(todo, userId, listIds))
      .map((todo) => toTodo(todo, userId, nameOf, scope.now));
    const isInTab = ({ views }: Todo) => views.some((view) => view !== 'all');
    const ofLists = theirLists.map((list) => ({
      id: list.id,
      counts: countsOf(list),
      todos: visible.filter((todo) => todo.listId === list.id && !isInTab(todo)),
    }));
    return {
      todos: visible.filter(isInTab),
      goneIds: ids.filter((id) => !visible.some((todo) => todo.id === id)),
      ...(ofLists.length > 0 && { lists: ofLists }),
    };
  }

  // Members with no part in a change may all do the same with it, so they share a frame.
  const involved = new Set([...people, ...lists.map(({ ownerId }) => ownerId)]);
  const alike = new Map<string, { userIds: [string, ...string[]]; theirs: News[] }>();
  for (const [userId, theirs] of heard) {
    const key = involved.has(userId) ? userId : theirs.map(({ audienceId }) => audienceId).join();
    const group = alike.get(key);
    if (group) group.userIds.push(userId);
    else alike.set(key, { userIds: [userId], theirs });
  }
  const { sockets } = scope.platform;
  for (const { userIds, theirs } of alike.values()) {
    if (theirs.some(({ ids }) => ids === null)) sockets.send(userIds, 'todos.reload', {});
    else sockets.send(userIds, 'todos.changed', frameFor(userIds[0], theirs));
  }
});
