import { toInstant } from '@groupware/core/time';
import type { TodoQuery } from '@groupware/core/todos';
import { isByPerson, isNewestFirst } from '@groupware/core/todos';
import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import { containsWords } from '../../../platform/database';
import { paginate } from '../../../platform/database/paging';
import type { Acting, Scope } from '../../../platform/work';
import { trashCutoff } from '../editing/trash';
import { inView } from '../policy';
import { fromRow, labelKey, PERSONAL, UNGROUPED } from '../storage/rows';
import { selectTodos } from '../storage/stored';
import { presentTodos } from './presenting';

/** The view's to-dos, bounded so that the index gives them in order. */
function selectView({ db, actor, now }: Acting<Scope>, query: TodoQuery) {
  const { view = 'mine', status = 'open', cursor } = query;
  const todos = selectTodos(db)
    .select(['groupKey', 'sortKey'])
    .where(inView(actor.id, view, status));
  if (view === 'mine') return todos;
  // A cursor is already past the personal ones, and SQLite would seek by this bound instead.
  if (!isNewestFirst(query)) return cursor ? todos : todos.where('groupKey', '>', PERSONAL);
  const closed = todos.where('groupKey', '=', UNGROUPED);
  return view === 'trash' ? closed.where('sortKey', '>', toInstant(trashCutoff(now))) : closed;
}

function hasLabel(label: string) {
  const key = labelKey(label.trim());
  return sql<SqlBool>`replace("labelKeys", ${key}, '') <> "labelKeys"`;
}

/** An open to-do's sort key is its day where the assignee is, then a space, so the index serves. */
function isDueWithin({ dueFrom = '0', dueTo = '9999', ...query }: TodoQuery) {
  const day = sql.ref(isNewestFirst(query) ? 'due' : 'sortKey');
  return sql<SqlBool>`${day} between ${dueFrom} and ${`${dueTo}~`}`;
}

export async function listTodos(scope: Acting<Scope>, query: TodoQuery) {
  const { q, label, priority, assigneeId, personId } = query;
  let todos = selectView(scope, query);
  if (assigneeId) todos = todos.where('assigneeId', '=', assigneeId);
  if (personId)
    todos = todos.where((todo) => todo.or({ creatorId: personId, assigneeId: personId }));
  if (priority) todos = todos.where('priority', '=', priority);
  if (label) todos = todos.where(hasLabel(label));
  if (query.dueFrom ?? query.dueTo) todos = todos.where(isDueWithin(query));
  if (q) todos = todos.where(containsWords('searchText', q));

  const by = isByPerson(query) ? ['groupKey', 'sortKey', 'id'] : ['sortKey', 'id'];
  const direction = isNewestFirst(query) ? 'desc' : 'asc';
  const page = await paginate(scope, todos, { by, direction }, query);
  return { ...page, items: await presentTodos(scope, page.items.map(fromRow)) };
}
