import { randomInt } from 'node:crypto';
import type { SentCode, SentMethod } from '@groupware/core/auth';
import { CODE_LENGTH } from '@groupware/core/auth';
import { MINUTE } from '@groupware/core/time';
import type { ApiError } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Scope, Work } from '../../../platform/work';
import { deliver } from '../messages/delivery';
import type { Message } from '../messages/delivery';
import type { ChallengeRow, FactorRow, SentCodeRow } from '../tables';
import { commit } from '../visit';
import { destinationOf, masked } from './destinations';
import type { Verdict } from './factors';
import {
  chargeDailyCaps,
  refundDailyCaps,
  RESEND_MS,
  secondsUntil,
  SEND_WINDOW_MS,
  sendLimit,
} from './sendLimits';

const CODE_MS = 5 * MINUTE;
/** For this long, a code of ours that comes too late costs no try. */
const STRAY_MS = 30 * MINUTE;

export type SentFactor = FactorRow & { method: SentMethod };

/** A code that is stored and counted, but has not left yet. */
export interface ReservedCode {
  row: SentCodeRow;
  message: Message;
}

export const newCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

// The destination is part of it, so that a code sent to one number never proves another.
const hashCode = (scope: Scope, factor: FactorRow, code: string) =>
  scope.platform.secrets.sign('code', factor.userId, destinationOf(scope, factor), code);

const hashDestination = (scope: Scope, factor: FactorRow) =>
  scope.platform.secrets.sign('destination', factor.userId, destinationOf(scope, factor));

const hashDigits = (scope: Scope, userId: string, code: string) =>
  scope.platform.secrets.sign('digits', userId, code);

/** False for a code that went to a number which has since been corrected. */
const wentTo = (scope: Scope, factor: FactorRow, { method, destinationHash }: SentCodeRow) =>
  method === factor.method &&
  (destinationHash === null || destinationHash === hashDestination(scope, factor));

async function historyOf({ db, now }: Scope, { userId, idHash, expiresAt }: ChallengeRow) {
  const all = await db
    .selectFrom('sentCodes')
    .selectAll()
    .where('userId', '=', userId)
    .where('sentAt', '>', now - SEND_WINDOW_MS)
    .orderBy('sentAt')
    .execute();
  const recent = all.filter(({ fate }) => fate !== 'failed');
  const own = recent.filter(({ challengeHash }) => challengeHash === idHash);
  const challengeEndsAt = Math.max(expiresAt, ...own.map(({ sentAt }) => sentAt + CODE_MS));
  return { all, recent, own, challengeEndsAt };
}

/** A challenge lasts until its last code expires, if that is later than its own time. */
export const hasEnded = async (scope: Scope, challenge: ChallengeRow) =>
  challenge.expiresAt <= scope.now &&
  (await historyOf(scope, challenge)).challengeEndsAt <= scope.now;

/**
 * Call it with the account's row locked, so that the limits are exact. With a `sessionId` the code
 * counts toward that session's limits, which a guesser cannot use up.
 */
export async function reserveCode(
  work: Work,
  { workspaceId, sessionId }: { workspaceId: string; sessionId: string | null },
  challenge: ChallengeRow,
  factor: SentFactor,
): Promise<ReservedCode | ApiError> {
  const { userId, method } = factor;
  const code = newCode();
  // Phones offer a code for autofill most reliably when it comes first and is the only number.
  const subject = `${code} is your Groupware code`;
  const text = `${subject}.\nIt works for five minutes. Never share it.`;
  const message = { workspaceId, method, to: destinationOf(work, factor), subject, text };
  const history = await historyOf(work, challenge);
  const last = history.own.findLast((sent) => wentTo(work, factor, sent));
  const recent = history.recent.filter((sent) => sent.sessionId === sessionId);
  const refusal =
    sendLimit(work.now, { ...history, recent }, last) ??
    (await chargeDailyCaps(work, message, sessionId));
  if (refusal) return refusal;

  const row: SentCodeRow = {
    id: newId(),
    userId,
    method,
    challengeHash: challenge.idHash,
    codeHash: hashCode(work, factor, code),
    destinationHash: hashDestination(work, factor),
    digitsHash: hashDigits(work, userId, code),
    used: 0,
    fate: 'sent',
    sessionId,
    sentAt: work.now,
  };
  await work.db.insertInto('sentCodes').values(row).execute();
  return { row, message };
}

/** Gives nothing if the sender fails. The code is then withdrawn, and counts toward no limit. */
export async function deliverCode(scope: Scope, { row, message }: ReservedCode) {
  if (!(await deliver(scope, message)))
    return toSentCode(row, message.to, scope.platform.clock.now());
  await commit(scope, async (work) => {
    await work.db
      .updateTable('sentCodes')
      .set({ fate: 'failed' })
      .where('id', '=', row.id)
      .execute();
    await refundDailyCaps(work, message, row.sessionId);
  });
  return undefined;
}

const toSentCode = ({ method, sentAt }: SentCodeRow, to: string, now: number): SentCode => ({
  method,
  destination: masked(to),
  expiresInSeconds: secondsUntil(sentAt + CODE_MS, now),
  resendInSeconds: secondsUntil(sentAt + RESEND_MS, now),
});

export async function lastSentCode(scope: Scope, challenge: ChallengeRow, offered: FactorRow[]) {
  const last = (await historyOf(scope, challenge)).own.at(-1);
  const factor = last && offered.find((candidate) => wentTo(scope, candidate, last));
  return last && factor && toSentCode(last, destinationOf(scope, factor), scope.now);
}

export async function spendSentCode(
  work: Work,
  challenge: ChallengeRow,
  factor: FactorRow,
  code: string,
): Promise<Verdict> {
  const codeHash = hashCode(work, factor, code);
  const { all } = await historyOf(work, challenge);
  const match = all.findLast(
    (sent) => sent.codeHash === codeHash && sent.challengeHash === challenge.idHash,
  );
  if (!match) return 'wrong';
  if (match.fate !== 'sent' || match.sentAt + CODE_MS <= work.now) return 'expired';
  await work.db
    .updateTable('sentCodes')
    .set({ used: 1 })
    .where((sent) => sent.and({ userId: factor.userId, challengeHash: challenge.idHash }))
    .execute();
  return 'right';
}

/**
 * Our own code for another sign-in, or one whose sending seemed to fail, is no guess, wherever it
 * went. It is refused, and then works nowhere.
 */
export async function spendStrayCode(
  work: Work,
  challenge: ChallengeRow,
  code: string,
): Promise<Verdict> {
  const digitsHash = hashDigits(work, challenge.userId, code);
  const strays = (await historyOf(work, challenge)).all.filter(
    (sent) =>
      sent.digitsHash === digitsHash &&
      (sent.challengeHash !== challenge.idHash || sent.fate !== 'sent'),
  );
  if (strays.some(({ used }) => used)) return 'used';
  const stray = strays.findLast(({ sentAt }) => sentAt + STRAY_MS > work.now);
  if (!stray) return 'wrong';
  await work.db
    .updateTable('sentCodes')
    .set({ fate: 'killed' })
    .where((sent) => sent.and({ id: stray.id, fate: 'sent' }))
    .execute();
  return 'expired';
}
