import type { RoomMeeting } from '@groupware/core/meetings';
import type { Acting, Scope } from '../../platform/work';
import { findRoom, lastLineSeq } from '../chat';
import { loadNames } from '../people';
import { seatsIn } from './seats';

export async function readMeeting(scope: Acting<Scope>, roomId: string): Promise<RoomMeeting> {
  // Read before the seats, so that a meeting which starts in between is not called ended.
  const { lastSeq } = await findRoom(scope, roomId);
  const seats = (await seatsIn(scope, roomId)).filter(({ expiresAt }) => expiresAt > scope.now);
  if (seats.length === 0) return { participants: [], endedUpToSeq: lastSeq };
  const userIds = seats.map(({ userId }) => userId);
  const startSeq = (await lastLineSeq(scope, roomId, 'meeting')) ?? 1;
  return { participants: userIds.map(await loadNames(scope, userIds)), endedUpToSeq: startSeq - 1 };
}
