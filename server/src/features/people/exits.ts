import type { User } from '@groupware/core/people';
import type { Scope, Work } from '../../platform/work';
import { activeUsers, getUser, getUsers } from './directory';
import { chainOfCommand, findStandIn } from './hierarchy';
import { changeManagers, changeUser, userExited, userReturned } from './users';

/** Whose manager an exit changed, and to whom, so that it can be undone. */
export type Handover = { reportId: string; managerId: string | null }[];

const setExitedAt = ({ db }: Work, id: string, exitedAt: number | null) =>
  db.updateTable('users').set({ exitedAt }).where('id', '=', id).execute();

/** Who would succeed someone, and whom each of their reports would get as a manager. */
export async function planExit(scope: Scope, user: User) {
  const successor = await findStandIn(scope, user);
  if (!successor) return { moves: [] };
  const aboveSuccessor = await chainOfCommand(scope, successor.id);
  const reports = await activeUsers(scope.db).where('managerId', '=', user.id).execute();
  const moves = reports.map(({ id }) => ({
    id,
    managerId: aboveSuccessor.has(id) ? null : successor.id,
  }));
  return { successor, moves };
}

/** The caller holds the workspace's lock, and has checked that this is not the last admin. */
export async function exitUser(work: Work, user: User): Promise<Handover> {
  const { successor, moves } = await planExit(work, user);
  if (!successor) throw new Error('A workspace always keeps an admin');
  await setExitedAt(work, user.id, work.now);
  await changeUser(work, user.id, { status: 'offline' });
  await changeManagers(work, user.workspaceId, moves);
  await work.emit(userExited, { user, successorId: successor.id });
  return moves.map(({ id, managerId }) => ({ reportId: id, managerId }));
}

/** Lets a leaver back in, with those former reports whom nobody has moved since. */
export async function reinstateUser(work: Work, id: string, handover: Handover = []) {
  const { managerId } = await getUser(work, id);
  const manager = managerId
    ? await activeUsers(work.db).where('id', '=', managerId).executeTakeFirst()
    : undefined;
  await setExitedAt(work, id, null);
  const user = await changeUser(work, id, { status: 'available', managerId: manager?.id ?? null });

  const above = await chainOfCommand(work, id);
  const handedTo = new Map(handover.map((moved) => [moved.reportId, moved.managerId]));
  const moves = (await getUsers(work, handedTo.keys()))
    .filter((report) => report.managerId === handedTo.get(report.id) && !above.has(report.id))
    .map((report) => ({ id: report.id, managerId: id }));
  await changeManagers(work, user.workspaceId, moves);
  await work.emit(userReturned, { user });
}
