import type { User } from '@groupware/core/people';
import { canonical } from '@groupware/core/text';
import { noChangeTo, updateEach } from '../../platform/database/updates';
import { defineEvent } from '../../platform/events';
import { newId } from '../../platform/ids';
import { invalidField } from '../../platform/errors';
import { markStale, markStaleForWorkspace } from '../../platform/sockets/signals';
import type { Actor, Work } from '../../platform/work';
import { findDepartment } from './departments';
import { getUser } from './directory';
import { statusSignal } from './live';
import { searchColumns } from './search';
import { indexTexts } from './searchIndex';

export const userJoined = defineEvent<{ user: User }>('user.joined');

/** `by` is absent when the server made the change by itself. */
export const userChanged = defineEvent<{ before: User; after: User; by?: Actor }>('user.changed');

/** Many people got another manager at once. `userChanged` does not tell of it. */
export const managersChanged = defineEvent<{ workspaceId: string; userIds: string[] }>(
  'managers.changed',
);

/** `successorId` takes over what waited on them: their manager; with none, HR, then an admin. */
export const userExited = defineEvent<{ user: User; successorId: string }>('user.exited');

/** An exit was reversed, or a leaver was hired again. */
export const userReturned = defineEvent<{ user: User }>('user.returned');

type NewUser = Pick<User, 'workspaceId' | 'name' | 'email' | 'role' | 'departmentId' | 'timeZone'>;
export type UserChanges = Partial<Omit<User, 'id' | 'workspaceId'>>;

export const trimmedOrNull = (typed: string | null | undefined) => typed?.trim() || null;

const tidy = (user: User): User => ({
  ...user,
  name: user.name.trim(),
  email: canonical(user.email),
  mobile: trimmedOrNull(user.mobile),
  extension: trimmedOrNull(user.extension),
  position: trimmedOrNull(user.position),
  duties: trimmedOrNull(user.duties),
});

const searchedTexts = (user: User) => Object.values(searchColumns(user));

/** For a change that moves or renames someone. */
export function markOrgChartStale(work: Work, workspaceId: string) {
  markStaleForWorkspace(work, workspaceId, 'people', 'list');
  markStaleForWorkspace(work, workspaceId, 'departments');
}

export async function createUser(work: Work, details: NewUser): Promise<User> {
  // An invite may outlive its department.
  const department = details.departmentId && (await findDepartment(work, details.departmentId));
  const user = tidy({
    ...details,
    departmentId: department ? department.id : null,
    id: newId(),
    mobile: null,
    extension: null,
    position: null,
    duties: null,
    status: 'available',
    managerId: null,
    mfaMethod: 'none',
    quietFrom: null,
    quietTo: null,
  });
  const created = await work.db
    .insertInto('users')
    .values({ ...user, ...searchColumns(user) })
    .onConflict((taken) => taken.columns(['workspaceId', 'email']).doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw invalidField('email', 'Someone in this workspace has this e-mail address.');
  await indexTexts(work, user.id, [], searchedTexts(user));
  await work.emit(userJoined, { user });
  markOrgChartStale(work, user.workspaceId);
  // A listener may have filled in more.
  return getUser(work, user.id);
}

/** The one way in which a user's details change. The caller has checked that the change is allowed. */
export async function changeUser(work: Work & { actor?: Actor }, id: string, changes: UserChanges) {
  const row = work.db.updateTable('users').where('id', '=', id);
  // Holds the row, so that two changes at once both stand.
  await row.set(noChangeTo('status')).execute();
  const before = await getUser(work, id);
  const after = tidy({ ...before, ...changes });
  // Setting a key, even to itself, makes SQLite visit every row that refers to it.
  const { id: _, ...details } = after;
  await row.set({ ...details, ...searchColumns(after) }).execute();
  await indexTexts(work, id, searchedTexts(before), searchedTexts(after));
  await work.emit(userChanged, { before, after, by: work.actor });
  markStale(work, [id], 'me');
  const { workspaceId, status } = after;
  if (status !== before.status) work.broadcast(statusSignal, { id, workspaceId, status });
  markStaleForWorkspace(work, workspaceId, 'people', 'one', id);
  return after;
}

/** For a leaver's reports, of whom there may be thousands. */
export async function changeManagers(
  work: Work,
  workspaceId: string,
  moves: Pick<User, 'id' | 'managerId'>[],
) {
  if (moves.length === 0) return;
  await updateEach(work.db, 'users', moves);
  const userIds = moves.map(({ id }) => id);
  await work.emit(managersChanged, { workspaceId, userIds });
  markStale(work, userIds, 'me');
  markStaleForWorkspace(work, workspaceId, 'people', 'one');
}
