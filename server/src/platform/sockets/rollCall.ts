import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@groupware/core/time';
import { defineSignal } from '../events';
import { newId } from '../ids';
import { transact } from '../work';
import type { Scope } from '../work';

interface Roll {
  id: string;
  userIds: string[];
}

const ANSWER_WAIT_MS = SECOND;

const called = defineSignal<Roll>('rollCall.called');
const answered = defineSignal<Roll>('rollCall.answered');

const answersByRoll = new Map<string, string[]>();

const connectedHere = ({ platform }: Scope, userIds: string[]) =>
  userIds.filter((id) => platform.sockets.isConnected(id));

/**
 * Those who hold a socket on any process. The others are asked, since a record of who is connected
 * would cost a write a connection and outlive a crash. Never call it inside a transaction.
 */
export async function connectedAnywhere(scope: Scope, userIds: string[]) {
  const { platform } = scope;
  const connected = connectedHere(scope, userIds);
  if (platform.settings.databaseUrl && connected.length < userIds.length) {
    const id = newId();
    answersByRoll.set(id, connected);
    await transact(platform, (work) => Promise.resolve(work.broadcast(called, { id, userIds })))
      .then(() => sleep(ANSWER_WAIT_MS))
      .finally(() => answersByRoll.delete(id));
  }
  return new Set(connected);
}

export const rollCallReceivers = [
  called.on(async (scope, { id, userIds }) => {
    const answer = { id, userIds: connectedHere(scope, userIds) };
    if (answer.userIds.length === 0) return;
    await transact(scope.platform, (work) => Promise.resolve(work.broadcast(answered, answer)));
  }),
  answered.on((_, { id, userIds }) => answersByRoll.get(id)?.push(...userIds)),
];
