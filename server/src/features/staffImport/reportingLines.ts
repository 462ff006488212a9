import { inBatches } from '../../platform/database';
import { asInserted } from '../../platform/database/updates';
import type { Acting, Work } from '../../platform/work';
import { activeUsers, chainOfCommand, changeUser, userChanged } from '../people';
import type { AwaitedManager } from './tables';

type Line = Omit<AwaitedManager, 'workspaceId'>;

/** Sets each manager now if both people have joined, and otherwise when the second one does. */
export async function awaitManagers(work: Acting<Work>, lines: Line[]) {
  const { workspaceId } = work.actor;
  for (const batch of inBatches(lines)) {
    await work.db
      .insertInto('awaitedManagers')
      .values(batch.map((line) => ({ ...line, workspaceId })))
      .onConflict((earlier) =>
        earlier.columns(['workspaceId', 'email']).doUpdateSet(asInserted(['managerEmail'])),
      )
      .execute();
  }
  await settleLines(work, workspaceId, lines);
}

/** Sets those whose two people are both present. Needs the workspace's lock. */
export async function settleLines(work: Work, workspaceId: string, lines: Line[]) {
  const ids = new Map<string, string>();
  for (const emails of inBatches(
    lines.flatMap(({ email, managerEmail }) => [email, managerEmail]),
  )) {
    const present = activeUsers(work.db).where('workspaceId', '=', workspaceId);
    for (const { id, email } of await present.where('email', 'in', emails).execute())
      ids.set(email, id);
  }
  let waiting = lines.flatMap(({ email, managerEmail }) => {
    const [id, managerId] = [ids.get(email), ids.get(managerEmail)];
    return id && managerId ? { email, id, managerId } : [];
  });

  // Where two people swap places, one line is a loop until the other has been set.
  for (let before = Infinity; waiting.length > 0 && waiting.length < before;) {
    const looping: typeof waiting = [];
    for (const line of waiting) {
      if ((await chainOfCommand(work, line.managerId)).has(line.id)) looping.push(line);
      else {
        await changeUser(work, line.id, { managerId: line.managerId });
        await forgetLines(work, { workspaceId, email: line.email });
      }
    }
    [before, waiting] = [waiting.length, looping];
  }
}

export const forgetLines = (
  { db }: Work,
  which: Partial<AwaitedManager> & { workspaceId: string },
) =>
  db
    .deleteFrom('awaitedManagers')
    .where((line) => line.and(which))
    .execute();

/** A manager who is set by hand replaces the awaited one, and a line follows a change of address. */
export const followProfile = userChanged.on(async (work, { before, after }) => {
  const { workspaceId, email } = before;
  if (after.managerId !== before.managerId) await forgetLines(work, { workspaceId, email });
  if (after.email === email) return;
  await forgetLines(work, { workspaceId, email: after.email });
  for (const end of ['email', 'managerEmail'] as const) {
    await work.db
      .updateTable('awaitedManagers')
      .set(end, after.email)
      .where((line) => line.and({ workspaceId, [end]: email }))
      .execute();
  }
});
