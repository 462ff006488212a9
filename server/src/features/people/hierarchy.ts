import type { Role, User } from '@groupware/core/people';
import type { Scope } from '../../platform/work';
import { activeUsers, getUser, getUsers, usersWithRole } from './directory';

/** The two longest-standing holders of a role: whoever asks, one of them is someone else. */
const seniorsOf = ({ db }: Scope, workspaceId: string, role: Role) =>
  activeUsers(db)
    .where((user) => user.and({ workspaceId, role }))
    .orderBy('id')
    .limit(2)
    .execute();

/**
 * Gives a look-up of who decides for each of these colleagues, or in their place: their manager;
 * with none, another HR person; then another admin. Nobody, for the only admin of a workspace
 * without HR.
 */
export async function loadStandIns(scope: Scope, users: User[]) {
  const managerIds = users.flatMap(({ managerId }) => managerId ?? []);
  const present = await getUsers(scope, managerIds, activeUsers);
  const managers = new Map<string | null, User>(present.map((manager) => [manager.id, manager]));
  const { workspaceId } = users.find(({ managerId }) => !managers.has(managerId)) ?? {};
  const staff = workspaceId
    ? [
        ...(await seniorsOf(scope, workspaceId, 'hr')),
        ...(await seniorsOf(scope, workspaceId, 'admin')),
      ]
    : [];
  return (user: User): User | undefined =>
    managers.get(user.managerId) ?? staff.find(({ id }) => id !== user.id);
}

export const findStandIn = async (scope: Scope, user: User) =>
  (await loadStandIns(scope, [user]))(user);

/** Ask under the workspace's lock, or two admins could each leave the job to the other. */
export const isLastAdmin = async (scope: Scope, { id, role, workspaceId }: User) =>
  role === 'admin' && (await seniorsOf(scope, workspaceId, role)).every((admin) => admin.id === id);

/** The ids of someone and of everyone above them. None of these may report to that person. */
export async function chainOfCommand(scope: Scope, userId: string) {
  const chain = new Set<string>();
  let id: string | null = userId;
  while (id && !chain.has(id)) {
    chain.add(id);
    id = (await getUser(scope, id)).managerId;
  }
  return chain;
}

/** Whom to try in turn: someone, those above them, HR, and then the admins. */
export async function lineOfSuccession(scope: Scope, workspaceId: string, firstId: string) {
  const chain = [...(await chainOfCommand(scope, firstId))];
  const present = new Set((await getUsers(scope, chain, activeUsers)).map(({ id }) => id));
  const staff = [
    ...(await usersWithRole(scope, workspaceId, 'hr')),
    ...(await usersWithRole(scope, workspaceId, 'admin')),
  ];
  return [...chain.filter((id) => present.has(id)), ...staff.map(({ id }) => id)];
}
