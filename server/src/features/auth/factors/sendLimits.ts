import { plural } from '@groupware/core/text';
import { DAY, HOUR, MINUTE, SECOND } from '@groupware/core/time';
import { countHits } from '../../../platform/counters';
import { ApiError } from '../../../platform/errors';
import type { Scope } from '../../../platform/work';
import type { Message } from '../messages/delivery';
import type { SentCodeRow } from '../tables';

export const RESEND_MS = 30 * SECOND;
export const SEND_WINDOW_MS = HOUR;
const SENDS_PER_CHALLENGE = 3;
const SENDS_PER_WINDOW = 10;

export const secondsUntil = (moment: number, now: number) =>
  Math.max(0, Math.ceil((moment - now) / SECOND));

const limitReached = (message: string, until: number, now: number) =>
  new ApiError(429, 'too_fast', message, {
    retryAfterSeconds: Math.max(1, secondsUntil(until, now)),
  });

interface History {
  /** The user's codes of the last hour, oldest first. */
  recent: SentCodeRow[];
  /** Those of them that were sent for this challenge. */
  own: SentCodeRow[];
  challengeEndsAt: number;
}

/** The refusal for one more code, if any limit is in its way. `last` went to the same place. */
export function sendLimit(now: number, history: History, last: SentCodeRow | undefined) {
  const { recent, own, challengeEndsAt } = history;
  const blocking = recent.at(-SENDS_PER_WINDOW);
  if (blocking) {
    const until = blocking.sentAt + SEND_WINDOW_MS;
    const wait = plural(Math.ceil((until - now) / MINUTE), 'minute');
    const message = `Too many codes were sent in the last hour. Try again in ${wait}, or use an authenticator or a recovery code.`;
    return limitReached(message, until, now);
  }
  if (own.length >= SENDS_PER_CHALLENGE) {
    const message = 'No more codes can be sent for this sign-in. Use one of them, or start again.';
    return limitReached(message, challengeEndsAt, now);
  }
  if (!last || last.sentAt + RESEND_MS <= now) return undefined;
  const message = 'A code was just sent. Wait a moment before you ask for another.';
  return limitReached(message, Math.min(last.sentAt, now) + RESEND_MS, now);
}

function dailyCaps(
  { platform }: Scope,
  { method, workspaceId, to }: Message,
  sessionId: string | null,
) {
  const { sms } = platform.settings;
  if (method !== 'sms' || !sms) return [];
  const number = platform.secrets.sign('number', workspaceId, to);
  return [
    { key: sessionId ? `sms:${number}:signed-in` : `sms:${number}`, cap: sms.dailyPerNumber },
    { key: `sms:${workspaceId}`, cap: sms.dailyPerWorkspace },
  ];
}

/** Counts a text against its number's and its workspace's day, or gives the refusal. */
export async function chargeDailyCaps(
  scope: Scope,
  message: Message,
  sessionId: string | null = null,
) {
  let blockedUntil = 0;
  for (const { key, cap } of dailyCaps(scope, message, sessionId)) {
    const { count, expiresAt } = await countHits(scope, key, DAY);
    if (count > cap) blockedUntil = Math.max(blockedUntil, expiresAt);
  }
  if (!blockedUntil) return undefined;
  await refundDailyCaps(scope, message, sessionId);
  const reason = 'The daily limit of text messages has been reached. Use another method.';
  return limitReached(reason, blockedUntil, scope.now);
}

export async function refundDailyCaps(
  scope: Scope,
  message: Message,
  sessionId: string | null = null,
) {
  for (const { key } of dailyCaps(scope, message, sessionId)) await countHits(scope, key, DAY, -1);
}
