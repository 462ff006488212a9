import type { Actor, Work } from '../../platform/work';
import { inviteRevoked } from '../onboarding';
import { findDepartment, getUser, userJoined } from '../people';
import { applyDetails } from './applying';
import { forgetLines, settleLines } from './reportingLines';
import type { Details } from './tables';

const takeProfile = ({ db }: Work, workspaceId: string, email: string) =>
  db
    .deleteFrom('awaitedProfiles')
    .where((profile) => profile.and({ workspaceId, email }))
    .returningAll()
    .executeTakeFirst();

/** The import was allowed when it was made, whatever has become of its maker since. */
const asImporter = async (work: Work, importerId: string): Promise<Actor> => ({
  ...(await getUser(work, importerId)),
  role: 'admin',
  sessionId: '',
  authenticatedAt: 0,
});

/** Gives someone who joins what a sheet said of them, their manager, and their reports. */
export const welcome = userJoined.on(async (work, { user }) => {
  const { workspaceId, email } = user;
  const awaited = await takeProfile(work, workspaceId, email);
  if (awaited) {
    const { departmentId, ...details } = JSON.parse(awaited.details) as Details;
    // A later invite may name a department of its own, and the sheet's may be gone.
    const department =
      !user.departmentId && departmentId && (await findDepartment(work, departmentId));
    await applyDetails(
      { ...work, actor: await asImporter(work, awaited.importerId) },
      user.id,
      department ? { ...details, departmentId } : details,
      awaited.leaveYear,
    );
  }
  const lines = await work.db
    .selectFrom('awaitedManagers')
    .selectAll()
    .where((line) =>
      line.or([line.and({ workspaceId, email }), line.and({ workspaceId, managerEmail: email })]),
    )
    .execute();
  await settleLines(work, workspaceId, lines);
});

export const forgetRevoked = inviteRevoked.on(async (work, { workspaceId, email }) => {
  await takeProfile(work, workspaceId, email);
  await forgetLines(work, { workspaceId, email });
  await forgetLines(work, { workspaceId, managerEmail: email });
});
