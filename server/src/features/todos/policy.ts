// Who may see and change a to-do or a list. Each rule stands here as a predicate and, where a query
// needs it, as a condition beside that predicate. No other file restates one.
import type { ListPermissions, TodoPermissions, TodoStatus, TodoView } from '@groupware/core/todos';
import { sql } from 'kysely';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Tables } from '../../platform/database';
import { forbidden, refused } from '../../platform/errors';
import type { StoredList } from './lists/tables';
import type { ListFacts, StoredTodo } from './storage/record';
import { PERSONAL } from './storage/rows';

export type Condition = (todo: ExpressionBuilder<Tables, 'todos'>) => Expression<SqlBool>;
export type Permission = keyof TodoPermissions;
export type ListPermission = keyof ListPermissions;

type People = Pick<StoredTodo, 'creatorId' | 'assigneeId'>;
type Caller = { id: string };

// Seeing a to-do

/** A to-do's creator and its assignee. */
export const peopleOf = ({ creatorId, assigneeId }: People) => [
  ...new Set([creatorId, assigneeId ?? creatorId]),
];

/** Whom a to-do is shared with: its list, whose id stands for the members, or else its people. */
export const audiencesOf = (todo: People & Pick<StoredTodo, 'listId'>) =>
  todo.listId ? [todo.listId] : peopleOf(todo);

/** A to-do's creator and its list's owner answer for it. */
const isInCharge = (todo: StoredTodo, userId: string) =>
  todo.creatorId === userId || todo.list?.ownerId === userId;

/**
 * A to-do exists for its audience; in the trash, only for those in charge of it. `listIds` are
 * lists that the person is a member of, and must have the to-do's if it is one.
 */
export const isVisibleTo = (todo: StoredTodo, userId: string, listIds: string[]) =>
  audiencesOf(todo).some((id) => id === userId || listIds.includes(id)) &&
  (todo.deletedAt === null || isInCharge(todo, userId));

/** For someone who is known to be a member of the to-do's list, if it has one. */
export const isSeenByMember = (todo: StoredTodo, userId: string) =>
  isVisibleTo(todo, userId, todo.listId ? [todo.listId] : []);

const inListOf = (userId: string, condition: Expression<SqlBool>) => sql<SqlBool>`exists (
  select 1 from "todoListMembers" as member join "todoLists" as list on list.id = member."listId"
  where member."listId" = todos."listId" and member."userId" = ${userId}
    and list."deletedAt" is null and ${condition})`;

/** A `case`, so that neither database tries to find rows by it. */
export function visibleTo(userId: string) {
  const isKept = sql<SqlBool>`(todos.state <> 'trash' or todos."creatorId" = ${userId})`;
  return sql<SqlBool>`case
    when todos.state = 'staged' then false
    when todos."listId" is null then ${userId} in (todos."creatorId", todos."assigneeId") and ${isKept}
    else ${inListOf(userId, sql`(${isKept} or list."ownerId" = ${userId})`)}
  end`;
}

/** In no list, or in an active one of theirs: an archived list stays out of every tab. */
export const inPlayFor = (userId: string) =>
  sql<SqlBool>`case when todos."listId" is null then true
    else ${inListOf(userId, sql`list."archivedAt" is null`)} end`;

/** Those of a person's views that hold a to-do. Of one in a list, ask only for its members. */
export function viewsOf(todo: StoredTodo, userId: string): TodoView[] {
  if (!isSeenByMember(todo, userId)) return [];
  const isCreator = todo.creatorId === userId;
  if (todo.deletedAt !== null) return isCreator && !isArchived(todo.list) ? ['trash'] : [];
  if (isArchived(todo.list)) return ['all'];
  if (todo.assigneeId === userId) return ['mine', 'all'];
  if (!isCreator || todo.assigneeId === null) return ['all'];
  return permissionsOf(todo, userId).decide ? ['assigned', 'requests', 'all'] : ['assigned', 'all'];
}

/** The to-dos in one of a person's tabs. Each is a range of one index. */
export const inView =
  (userId: string, view: Exclude<TodoView, 'all'>, status: TodoStatus = 'open'): Condition =>
  (todo) => {
    const given = todo.and({ creatorId: userId, state: status }).and('groupKey', '<>', PERSONAL);
    const ranges = {
      mine: todo.and({ assigneeId: userId, state: status }),
      assigned: given,
      requests: given.and('extension', 'is not', null),
      trash: todo.and({ creatorId: userId, state: 'trash' }),
    };
    return ranges[view].and(inPlayFor(userId));
  };

/** All that a person can see outside the trash, found through the indexes by their lists' ids. */
export const inSightOf =
  (userId: string, listIds: string[]): Condition =>
  (todo) =>
    todo
      .or([
        todo('assigneeId', '=', userId),
        todo('creatorId', '=', userId),
        ...(listIds.length > 0 ? [todo('listId', 'in', listIds)] : []),
      ])
      .and('state', 'in', ['open', 'done'])
      .and(visibleTo(userId));

// Changing a to-do

const isArchived = (list: ListFacts | null) => list !== null && list.archivedAt !== null;

/** Of a to-do in a list, ask only for its members. */
export function permissionsOf(todo: StoredTodo, userId: string): TodoPermissions {
  const isListed = todo.listId !== null;
  const isWritable = isSeenByMember(todo, userId) && !isArchived(todo.list);
  const work = isWritable && todo.deletedAt === null;
  const edit = work && isInCharge(todo, userId);
  const isOpen = work && todo.status === 'open';
  const isTheirs = isOpen && todo.assigneeId === userId;
  return {
    edit,
    revise: edit || (work && isListed),
    work,
    handBack: isTheirs && (isListed || !edit),
    askForTime: isTheirs && !edit && todo.due !== null && todo.extension === null,
    decide: isOpen && edit && todo.extension !== null,
    restore: isWritable && todo.deletedAt !== null,
    take: isOpen && todo.assigneeId === null,
    place: work && isListed,
    follow: work && isListed,
    relist: work && todo.creatorId === userId,
  };
}

const archived = () =>
  refused('list_archived', 'This list is archived, so nothing in it can change.');

function refusalOf(todo: StoredTodo, permission: Permission) {
  if (isArchived(todo.list)) return archived();
  switch (permission) {
    case 'place':
    case 'follow':
      return refused('not_in_list', 'This to-do is not in a list.');
    case 'take':
    case 'handBack':
      if (todo.status === 'done') return refused('already_done', 'This to-do is already done.');
      return forbidden('Only someone who was given this to-do can do that.');
    case 'edit':
      if (todo.list) return forbidden('Only this to-do’s creator or the list’s owner can do that.');
  }
  return forbidden('Only this to-do’s creator can do that.');
}

export function requireAllowed(caller: Caller, todo: StoredTodo, ...needs: Permission[]) {
  const can = permissionsOf(todo, caller.id);
  const lacking = needs.find((permission) => !can[permission]);
  if (lacking) throw refusalOf(todo, lacking);
}

/** Requests for more time are for an assignee who cannot move the day themselves. */
export function requireRequester(caller: Caller, todo: StoredTodo) {
  if (isInCharge(todo, caller.id)) throw forbidden('You can change this to-do’s day yourself.');
  if (todo.assigneeId !== caller.id) throw forbidden('Only this to-do’s assignee can do that.');
}

// Lists

/** A list exists for its members; once deleted, for its owner alone. Naming it saves a search. */
export const listVisibleTo = (userId: string, listId?: string) => sql<SqlBool>`id in (
  select "listId" from "todoListMembers"
  where "userId" = ${userId} ${listId === undefined ? sql`` : sql`and "listId" = ${listId}`}
) and ("deletedAt" is null or "ownerId" = ${userId})`;

/** Ask only for its members. */
export function listPermissionsOf(list: StoredList, userId: string): ListPermissions {
  const isOwner = list.ownerId === userId;
  const isKept = list.deletedAt === null;
  const work = isKept && !isArchived(list);
  const choosesMembers = isKept && list.roomId === null;
  return {
    work,
    rename: work && isOwner,
    manage: isKept && isOwner,
    addMembers: choosesMembers && work,
    removeMembers: choosesMembers && isOwner,
    leave: choosesMembers,
    postReview: work && list.roomId !== null,
    restore: !isKept && isOwner,
  };
}

const OF_MEMBERS: ListPermission[] = ['addMembers', 'removeMembers', 'leave'];

export function requireListAllowed(caller: Caller, list: StoredList, needs: ListPermission) {
  if (listPermissionsOf(list, caller.id)[needs]) return;
  if (list.roomId !== null && OF_MEMBERS.includes(needs)) {
    throw refused('follows_room', 'This list has the people of its room. Change them there.');
  }
  if (needs === 'postReview' && list.roomId === null)
    throw refused('no_room', 'This list has no room.');
  const isForOwner = needs === 'manage' || needs === 'removeMembers' || !isArchived(list);
  throw isForOwner ? forbidden('Only this list’s owner can do that.') : archived();
}
