import type { RoomAlerts } from '@groupware/core/chat';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { roomForUpdate } from './access';
import type { StoredRoom } from './tables';

/** In a larger room only mentions ring, until a member chooses otherwise. */
const MAX_MEMBERS_RUNG = 30;

export const defaultAlerts = ({ memberIds }: Pick<StoredRoom, 'memberIds'>): RoomAlerts =>
  memberIds.length > MAX_MEMBERS_RUNG ? 'mentions' : 'all';

export const alertsIn = (room: Pick<StoredRoom, 'memberIds'> & { alerts: RoomAlerts | null }) =>
  room.alerts ?? defaultAlerts(room);

/** What each member has chosen, for those who have. */
export async function chosenAlerts({ db }: Scope, roomId: string) {
  const chosen = await db
    .selectFrom('roomMembers')
    .select(['userId', 'alerts'])
    .where('roomId', '=', roomId)
    .where('alerts', 'is not', null)
    .execute();
  return new Map(chosen.map(({ userId, alerts }) => [userId, alerts]));
}

export async function chooseAlerts(work: Acting<Work>, roomId: string, alerts: RoomAlerts) {
  const userId = work.actor.id;
  await roomForUpdate(work, roomId);
  await work.db
    .updateTable('roomMembers')
    .set({ alerts })
    .where((member) => member.and({ roomId, userId }))
    .execute();
  markStale(work, [userId], 'rooms');
}
