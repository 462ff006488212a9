import type { User } from '@groupware/core/people';
import type { Day } from '@groupware/core/time';
import type { EntryContent, Todo } from '@groupware/core/todos';
import type { ExportQuery } from '@groupware/core/todos/transfer';
import { wallClock } from '../../../platform/clock';
import { inBatches } from '../../../platform/database';
import type { Acting, Scope } from '../../../platform/work';
import { getUsers, loadNames } from '../../people';
import { findList } from '../lists/stored';
import type { StoredList } from '../lists/tables';
import { peopleOf, visibleTo } from '../policy';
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

/** Those that a list, or with none the caller, still has, even in the trash. */
export async function heldAmong(scope: Acting<Scope>, ids: string[], listId?: string) {
  const held = (await loadVisible(scope, ids)).filter((todo) =>
    listId ? todo.listId === listId : peopleOf(todo).includes(scope.actor.id),
  );
  return new Set(held.map(({ id }) => id));
}

/**
 * The open and done to-dos of a list, or else those that are the caller's to do and, in full, those
 * that they gave.
 */
export class TodoExport {
  private constructor(
    readonly scope: Acting<Scope>,
    readonly isFull: boolean,
    private readonly list?: StoredList,
  ) {}

  static async open(scope: Acting<Scope>, { full, listId }: ExportQuery) {
    if (listId) return new TodoExport(scope, true, await findList(scope, listId));
    return new TodoExport(scope, full === 'true');
  }

  /**
   * In a list's own order, or else the open ones by day and then the done ones. The order is settled
   * first, so a to-do that is moved or finished meanwhile is neither missed nor given twice.
   */
  async *batches(): AsyncGenerator<ExportedTodo[]> {
    const ordered = this.list
      ? this.rows().orderBy('sectionRank').orderBy('orderKey')
      : this.rows().orderBy('state', 'desc').orderBy('sortKey');
    const listed = await ordered.select('id').orderBy('id').execute();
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
    const mine = { assigneeId: actor.id, ...(this.isFull && { creatorId: actor.id }) };
    return db
      .selectFrom('todos')
      .where((todo) => todo.or(this.list ? { listId: this.list.id } : mine))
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
      section: this.list?.sections.find(({ id }) => id === todo.sectionId)?.name,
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
