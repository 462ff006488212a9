import type { User } from '@groupware/core/people';
import type { Day } from '@groupware/core/time';
import type { EntryContent, Todo } from '@groupware/core/todos';
import type { ExportQuery } from '@groupware/core/todos/transfer';
import { wallClock } from '../../../platform/clock';
import { inBatches } from '../../../platform/database';
import type { Acting, Scope } from '../../../platform/work';
import { getUsers, loadNames } from '../../people';
import { visibleTo } from '../policy';
import { fromRow } from '../storage/rows';
import { selectTodos } from '../storage/stored';
import { presentTodos } from '../views/presenting';

/** Few, since each may hold 20,000 characters of notes. */
const BATCH_SIZE = 50;

export interface ExportedTodo extends Omit<Todo, 'assignee'> {
  /** The day that its repeat counts from. */
  anchor?: Day;
  // These three are for a full export.
  assignee?: Pick<User, 'name' | 'email'>;
  section?: string;
  /** Oldest first, each with its author and day. */
  comments: string[];
}

/** In the order given, the trash included. */
async function loadVisible({ db, actor }: Acting<Scope>, ids: string[]) {
  if (ids.length === 0) return [];
  const rows = await selectTodos(db).where('id', 'in', ids).where(visibleTo(actor.id)).execute();
  const byId = new Map(rows.map((row) => [row.id, fromRow(row)]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** Those that the caller still has, in a list or in the trash. */
export const heldAmong = async (scope: Acting<Scope>, ids: string[]) =>
  new Set((await loadVisible(scope, ids)).map(({ id }) => id));

/** The open and done to-dos that are the caller's to do; in full, also those that they gave. */
export class TodoExport {
  readonly isFull: boolean;

  constructor(
    readonly scope: Acting<Scope>,
    query: ExportQuery,
  ) {
    this.isFull = query.full === 'true';
  }

  /**
   * The open ones in list order, then the done ones. The order is settled first, so a to-do that is
   * moved or finished meanwhile is neither missed nor given twice.
   */
  async *batches(): AsyncGenerator<ExportedTodo[]> {
    const listed = await this.rows()
      .select('id')
      .orderBy('state', 'desc')
      .orderBy('sortKey')
      .orderBy('id')
      .execute();
    const allIds = listed.map(({ id }) => id);
    for (const ids of inBatches(allIds, BATCH_SIZE)) yield await this.load(ids);
  }

  /** The first and last moment at which one is due, for each time zone. */
  dueSpans() {
    return this.rows()
      .where('dueAt', 'is not', null)
      .select(({ fn }) => [
        'timeZone',
        fn.min<number>('dueAt').as('from'),
        fn.max<number>('dueAt').as('to'),
      ])
      .groupBy('timeZone')
      .orderBy('timeZone')
      .execute();
  }

  private rows() {
    const { db, actor } = this.scope;
    return db
      .selectFrom('todos')
      .where((todo) =>
        todo.or({ assigneeId: actor.id, ...(this.isFull && { creatorId: actor.id }) }),
      )
      .where('state', 'in', ['open', 'done'])
      .where(visibleTo(actor.id));
  }

  private async load(ids: string[]) {
    const { scope, isFull } = this;
    const stored = (await loadVisible(scope, ids)).filter(({ deletedAt }) => deletedAt === null);
    const shared = isFull ? stored : [];
    const assignees = await getUsers(
      scope,
      shared.flatMap(({ assigneeId }) => assigneeId ?? []),
    );
    const comments = await commentsOn(
      scope,
      shared.flatMap(({ id, commentCount }) => (commentCount > 0 ? id : [])),
    );
    return (await presentTodos(scope, stored)).map((todo, index) => ({
      ...todo,
      anchor: stored[index]?.series?.anchor,
      assignee: assignees.find(({ id }) => id === todo.assigneeId),
      comments: comments.get(todo.id) ?? [],
    }));
  }
}

async function commentsOn(scope: Acting<Scope>, ids: string[]) {
  const comments = new Map<string, string[]>(ids.map((id) => [id, []]));
  if (ids.length === 0) return comments;
  const rows = await scope.db
    .selectFrom('todoEntries')
    .select(['todoId', 'authorId', 'content', 'createdAt'])
    .where('todoId', 'in', ids)
    .orderBy('id')
    .execute();
  const nameOf = await loadNames(
    scope,
    rows.map(({ authorId }) => authorId),
  );
  for (const { todoId, authorId, content, createdAt } of rows) {
    const entry = JSON.parse(content) as EntryContent;
    if (entry.kind !== 'comment') continue;
    const { day } = wallClock(createdAt, scope.actor.timeZone);
    comments.get(todoId)?.push(`${nameOf(authorId).name}, ${day}: ${entry.text}`);
  }
  return comments;
}
