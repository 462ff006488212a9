import type { Kysely } from 'kysely';
import type { OldTables, Sentences } from './oldTables';

export const countIn = ({ title }: Sentences) => Number(/ (\d+) to-dos\b/.exec(title)?.[1] ?? 1);

/** The records that still exist of those that a batch of notifications may have come from. */
export async function loadTraces(db: Kysely<OldTables>, rows: Sentences[]) {
  // The blank keeps a list from being empty, which PostgreSQL refuses.
  const refIds = ['', ...rows.map(({ refId }) => refId)];
  const personOf = <Table extends 'messages' | 'mails' | 'approvals' | 'leaveRequests'>(
    table: Table,
    column: string & keyof OldTables[Table],
  ) =>
    db
      .selectFrom(table as 'mails')
      .select(['id', `${column as 'senderId'} as personId`])
      .where('id', 'in', refIds);
  const people = await personOf('messages', 'senderId')
    .unionAll(personOf('mails', 'senderId'))
    .unionAll(personOf('approvals', 'authorId'))
    .unionAll(personOf('leaveRequests', 'userId'))
    .execute();

  const writing = ['id', 'authorId', 'createdAt', 'editedAt', 'mentions'] as const;
  const writings = await db
    .selectFrom('posts')
    .select([...writing, 'id as refId', 'body as text'])
    .where('id', 'in', refIds)
    .unionAll(
      db
        .selectFrom('postComments')
        .select([...writing, 'postId as refId', 'text'])
        .where('postId', 'in', refIds),
    )
    .orderBy('id')
    .execute();

  const entries = await db
    .selectFrom('todoEntries')
    .select(['id', 'todoId as refId', 'authorId', 'content', 'createdAt'])
    .where('todoId', 'in', refIds)
    .orderBy('id')
    .execute();

  const listed = new Map<string, string[]>();
  for (const row of rows.filter((each) => each.link === '/todos' && countIn(each) > 1)) {
    listed.set(row.id, await todosListedIn(db, row));
  }

  return {
    personIds: new Map(people.map(({ id, personId }) => [id, personId])),
    writings,
    entries,
    listed,
  };
}

export type Traces = Awaited<ReturnType<typeof loadTraces>>;

/** News of many to-dos kept the first one's id, and only the titles of the next few. */
async function todosListedIn(db: Kysely<OldTables>, { userId, refId, body }: Sentences) {
  const titles = body.split(', ');
  const todos = await db
    .selectFrom('todos')
    .select(['id', 'title'])
    .where((todo) => todo.or({ creatorId: userId, assigneeId: userId }))
    .where('title', 'in', titles)
    .execute();
  const ids = titles.slice(1).flatMap((title) => todos.find((t) => t.title === title)?.id ?? []);
  return [...new Set([refId, ...ids])];
}
