import type { PageQuery } from '@groupware/core/api';
import { findMentions } from '@groupware/core/mentions';
import type { PersonRef } from '@groupware/core/people';
import { toInstant } from '@groupware/core/time';
import type { EntryContent, ProgressInput, TodoComment, TodoEntry } from '@groupware/core/todos';
import { mapPage, NEWEST_FIRST, paginate } from '../../../platform/database/paging';
import { forbidden, notFound } from '../../../platform/errors';
import { only } from '../../../platform/only';
import type { Acting, Scope, Work } from '../../../platform/work';
import { getUsers, loadNames } from '../../people';
import { commit } from '../editing/commit';
import { followedBy } from '../lists/following';
import { viewerIdsOf } from '../lists/moving';
import type { StoredTodo } from '../storage/record';
import { findTodo, todoForUpdate } from '../storage/stored';
import type { EntryRow } from '../storage/tables';

const toEntry = ({ content, createdAt, ...row }: EntryRow, author: PersonRef): TodoEntry => ({
  ...row,
  ...(JSON.parse(content) as EntryContent),
  author: { id: author.id, name: author.name },
  createdAt: toInstant(createdAt),
});

export async function listHistory(scope: Acting<Scope>, todoId: string, query: PageQuery) {
  await findTodo(scope, todoId);
  const entries = scope.db.selectFrom('todoEntries').selectAll().where('todoId', '=', todoId);
  const page = await paginate(scope, entries, NEWEST_FIRST, query);
  const nameOf = await loadNames(
    scope,
    page.items.map(({ authorId }) => authorId),
  );
  return mapPage(page, (row) => toEntry(row, nameOf(row.authorId)));
}

async function post(
  work: Acting<Work>,
  before: StoredTodo,
  after: StoredTodo,
  entry: EntryContent,
) {
  const saved = only(await commit(work, [{ before, after, entries: [entry] }]));
  return toEntry(only(saved.entryRows), work.actor);
}

/** Only those who can see the to-do can be mentioned: by id, or as `@` and their name. */
async function mentionedIn(
  work: Acting<Work>,
  todo: StoredTodo,
  { text, mentions = [] }: TodoComment,
) {
  if (mentions.length === 0 && !/[@＠]/.test(text)) return [];
  const people = await getUsers(work, await viewerIdsOf(work, todo));
  const named = [...findMentions(text, people), ...mentions];
  return people.map(({ id }) => id).filter((id) => named.includes(id));
}

export async function addComment(work: Acting<Work>, todoId: string, comment: TodoComment) {
  const todo = await todoForUpdate(work, todoId);
  const mentions = await mentionedIn(work, todo, comment);
  const after = {
    ...followedBy(todo, [work.actor.id, ...mentions]),
    commentCount: todo.commentCount + 1,
  };
  return post(work, todo, after, { kind: 'comment', text: comment.text.trim(), mentions });
}

export async function removeComment(work: Acting<Work>, todoId: string, id: string) {
  const before = await todoForUpdate(work, todoId);
  const row = await work.db
    .deleteFrom('todoEntries')
    .where((entry) => entry.and({ id, todoId }))
    .returningAll()
    .executeTakeFirst();
  const entry = row && toEntry(row, work.actor);
  if (entry?.kind !== 'comment') throw notFound('comment');
  if (entry.authorId !== work.actor.id) throw forbidden('You can delete only your own comments.');
  const after = { ...before, commentCount: before.commentCount - 1 };
  await commit(work, [{ before, after, entries: [] }]);
  return entry;
}

const filled = (part?: string | null) => part?.trim() || null;

export async function addProgress(work: Acting<Work>, todoId: string, update: ProgressInput) {
  const todo = await todoForUpdate(work, todoId);
  const blockedBy = filled(update.blockedBy);
  const progress = { done: filled(update.done), next: filled(update.next), blockedBy };
  return post(work, todo, { ...todo, blockedBy }, { kind: 'progress', ...progress });
}
