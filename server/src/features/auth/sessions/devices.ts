import type { PageQuery } from '@groupware/core/api';
import type { Device } from '@groupware/core/auth';
import { toInstant } from '@groupware/core/time';
import { mapPage, NEWEST_FIRST, paginate } from '../../../platform/database/paging';
import { notFound } from '../../../platform/errors';
import { markStale } from '../../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../../platform/work';
import { signedOutEverywhere } from '../revocation';
import { commit } from '../visit';
import { endSession, endSessions, isLive, liveAt } from './sessions';

export async function listDevices(scope: Acting<Scope>, page: PageQuery) {
  const sessions = scope.db
    .selectFrom('sessions')
    .select(['id', 'device', 'address', 'createdAt', 'lastSeenAt'])
    .where('userId', '=', scope.actor.id)
    .where(isLive(liveAt(scope.now)));
  return mapPage(await paginate(scope, sessions, NEWEST_FIRST, page), (row): Device => ({
    ...row,
    current: row.id === scope.actor.sessionId,
    createdAt: toInstant(row.createdAt),
    lastSeenAt: toInstant(row.lastSeenAt),
  }));
}

export async function endDevice(work: Acting<Work>, id: string) {
  const userId = work.actor.id;
  if (!(await endSessions(work, 'ended', (session) => session.and({ id, userId })))) {
    throw notFound('device');
  }
  markStale(work, [userId], 'account');
}

/** For a device that has signed out and kept only this hash. Any hash gets the same answer. */
export async function endDeviceByHash(scope: Scope, hexHash: string) {
  const session = await scope.db
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('tokenHash', '=', Buffer.from(hexHash, 'hex').toString('base64url'))
    .executeTakeFirst();
  if (!session) return;
  await commit(scope, async (work) => {
    await endSession(work, session.id);
    markStale(work, [session.userId], 'account');
  });
}

export async function endOtherDevices(work: Acting<Work>) {
  const { id, sessionId } = work.actor;
  await endSessions(work, 'ended', (session) =>
    session('userId', '=', id).and('id', '!=', sessionId),
  );
  await work.emit(signedOutEverywhere, { userId: id });
}
