import { TODO_LIMITS, TODO_STATUSES } from '@groupware/core/todos';
import { toInstant } from '@groupware/core/time';
import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import { containsWords } from '../../../platform/database';
import { rangeOf } from '../../../platform/searchable';
import type { Searchable } from '../../../platform/searchable';
import { myLists } from '../lists/stored';
import { inView, visibleTo } from '../policy';
import type { Condition } from '../policy';
import { findTodos } from '../storage/stored';

export const searchableTodos: Searchable = {
  async ranges(scope, search) {
    const me = scope.actor.id;
    const todos = scope.db.selectFrom('todos').select(['id', 'createdAt as at']);
    const matches = sql<SqlBool>`${containsWords('searchText', search)} and ${visibleTo(me)}`;
    const range = (condition: Condition, by = ['sortKey', 'id']) =>
      rangeOf(todos.where(condition), { by, matches, longestText: TODO_LIMITS.notes });
    const lists = await myLists(scope);
    return TODO_STATUSES.flatMap((state) => [
      range(inView(me, 'mine', state)),
      range(inView(me, 'assigned', state), ['groupKey', 'sortKey', 'id']),
      ...lists.map(({ id }) => range((todo) => todo.and({ listId: id, state }))),
    ]);
  },

  async describe(scope, ids) {
    return (await findTodos(scope, ids)).map(({ id, title, notes, labels, createdAt }) => ({
      id,
      title,
      text: [notes, ...labels.map((label) => `#${label}`)].join(' '),
      link: `/todos/${id}`,
      when: toInstant(createdAt),
    }));
  },
};
