import { toInstant } from '@groupware/core/time';
import type { TodoOrder, TodoQuery } from '@groupware/core/todos';
import { isNewestFirst, orderOf, TODO_STATUSES } from '@groupware/core/todos';
import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import { containsWords } from '../../../platform/database';
import { paginate } from '../../../platform/database/paging';
import type { Acting, Scope } from '../../../platform/work';
import { trashCutoff } from '../editing/trash';
import { findList, myLists } from '../lists/stored';
import { inPlayFor, inSightOf, inView, visibleTo } from '../policy';
import { fromRow, labelKey, PERSONAL, UNGROUPED } from '../storage/rows';
import { selectTodos } from '../storage/stored';
import { presentTodos } from './presenting';

/** The columns of each order. An index has them, but for a search of everything. */
const ORDERS: Record<TodoOrder, string[]> = {
  hand: ['sectionRank', 'orderKey', 'id'],
  person: ['personKey', 'sortKey', 'id'],
  day: ['sortKey', 'id'],
  closed: ['sortKey', 'id'],
  age: ['status', 'id'],
};
/** What someone gave others is in the creator's index, which has its own key for the person. */
const GIVEN_BY_PERSON = ['groupKey', 'sortKey', 'id'];

/** The view's to-dos, bounded so that an index gives them in order. */
async function selectView(scope: Acting<Scope>, query: TodoQuery) {
  const { view, listId, status = 'open', cursor } = query;
  const me = scope.actor.id;
  let todos = selectTodos(scope.db).select(['groupKey', 'personKey', 'sortKey']);
  if (view === 'trash') todos = todos.where('sortKey', '>', toInstant(trashCutoff(scope.now)));
  if (view === 'all' && query.status) todos = todos.where('status', '=', status);

  if (listId) {
    todos = todos.where('listId', '=', (await findList(scope, listId)).id);
    if (view === undefined) return todos.where('state', '=', status);
    if (view === 'all') return todos.where('state', 'in', TODO_STATUSES);
    if (view === 'trash')
      return todos.where('state', '=', 'trash').where(visibleTo(me)).where(inPlayFor(me));
  }
  if (view === 'all') {
    return todos.where(
      inSightOf(
        me,
        (await myLists(scope)).map(({ id }) => id),
      ),
    );
  }

  todos = todos.where(inView(me, view ?? 'mine', status));
  if (view === undefined || view === 'mine') return todos;
  if (orderOf(query) === 'closed') return todos.where('groupKey', '=', UNGROUPED);
  // A cursor is already past the personal ones, and SQLite would seek by this bound instead.
  return cursor ? todos : todos.where('groupKey', '>', PERSONAL);
}

function hasLabel(label: string) {
  const key = labelKey(label.trim());
  return sql<SqlBool>`replace("labelKeys", ${key}, '') <> "labelKeys"`;
}

/** An open to-do's sort key is its day where the assignee is, then a space, so the index serves. */
function isDueWithin({ dueFrom = '0', dueTo = '9999', ...query }: TodoQuery) {
  const day = isNewestFirst(query)
    ? sql`case state when 'open' then "sortKey" else due end`
    : sql.ref('sortKey');
  return sql<SqlBool>`${day} between ${dueFrom} and ${`${dueTo}~`}`;
}

export async function listTodos(scope: Acting<Scope>, query: TodoQuery) {
  const { q, label, priority, assigneeId, personId } = query;
  let todos = await selectView(scope, query);
  if (assigneeId) todos = todos.where('assigneeId', '=', assigneeId);
  if (personId)
    todos = todos.where((todo) => todo.or({ creatorId: personId, assigneeId: personId }));
  if (priority) todos = todos.where('priority', '=', priority);
  if (label) todos = todos.where(hasLabel(label));
  if (query.dueFrom ?? query.dueTo) todos = todos.where(isDueWithin(query));
  if (q) todos = todos.where(containsWords('searchText', q));

  const order = orderOf(query);
  const by = order === 'person' && query.view ? GIVEN_BY_PERSON : ORDERS[order];
  const direction = isNewestFirst(query) ? 'desc' : 'asc';
  const page = await paginate(scope, todos, { by, direction }, query);
  return { ...page, items: await presentTodos(scope, page.items.map(fromRow)) };
}
