import type { User } from '@groupware/core/people';
import type { Work } from '../../platform/work';
import { activeUsers, getUser } from './directory';
import { chainOfCommand, findStandIn } from './hierarchy';
import { changeUser, userExited, userReturned } from './users';

/** Whose manager an exit changed, and to whom, so that it can be undone. */
export type Handover = { reportId: string; managerId: string | null }[];

const setExitedAt = ({ db }: Work, id: string, exitedAt: number | null) =>
  db.updateTable('users').set({ exitedAt }).where('id', '=', id).execute();

/** The caller holds the workspace's lock, and has checked that this is not the last admin. */
export async function exitUser(work: Work, user: User): Promise<Handover> {
  const successor = await findStandIn(work, user);
  if (!successor) throw new Error('A workspace always keeps an admin');
  await setExitedAt(work, user.id, work.now);
  await changeUser(work, user.id, { status: 'offline' });

  const aboveSuccessor = await chainOfCommand(work, successor.id);
  const reports = await activeUsers(work.db).where('managerId', '=', user.id).execute();
  const handover = reports.map(({ id }) => ({
    reportId: id,
    managerId: aboveSuccessor.has(id) ? null : successor.id,
  }));
  for (const { reportId, managerId } of handover) await changeUser(work, reportId, { managerId });
  await work.emit(userExited, { user, successorId: successor.id });
  return handover;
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
  for (const moved of handover) {
    const report = await getUser(work, moved.reportId);
    if (report.managerId === moved.managerId && !above.has(report.id)) {
      await changeUser(work, report.id, { managerId: id });
    }
  }
  await work.emit(userReturned, { user });
}
