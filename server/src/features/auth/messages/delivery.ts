import type { SentMethod } from '@groupware/core/auth';
import { excerpt } from '@groupware/core/text';
import { isRefusedForGood } from '../../../platform/senders/mail';
import type { Scope } from '../../../platform/work';
import type { SenderRow } from '../tables';

export interface Message {
  workspaceId: string;
  method: SentMethod;
  to: string;
  subject: string;
  text: string;
}

export const hasSender = ({ platform: { senders } }: Scope, method: SentMethod) =>
  Boolean(method === 'sms' ? senders.sms : senders.mail);

export interface Failure {
  reason: string;
  /** Another try cannot help. */
  isFinal: boolean;
}

/** Hands a message to its sender, and gives the failure if there is one. */
export async function deliver(scope: Scope, message: Message): Promise<Failure | undefined> {
  try {
    await send(scope, message);
    return undefined;
  } catch (error) {
    const reason = withoutSecrets(error instanceof Error ? error.message : String(error));
    await reportFailure(scope, message, reason);
    return { reason, isFinal: isRefusedForGood(error) };
  }
}

/** To the log for the operator, and to the Security screen for the admin. */
export async function reportFailure(scope: Scope, message: Message, reason: string) {
  scope.platform.log.warn({ method: message.method, reason }, 'A message could not be sent');
  await changeSender(scope, message, { lastError: reason, lastErrorAt: scope.now });
}

function send({ platform: { senders } }: Scope, { method, to, subject, text }: Message) {
  if (method === 'sms' && senders.sms) return senders.sms.send(to, text);
  if (method === 'email' && senders.mail) {
    const headers = { 'Auto-Submitted': 'auto-generated' };
    return senders.mail.send({ to: { name: '', address: to }, subject, text, headers });
  }
  throw new Error('This sender is not set up');
}

/** A mail server's refusal can quote the message, with its code or link. */
const withoutSecrets = (reason: string) => excerpt(reason.replace(/[\w-]{20,}|\d{6,}/g, '…'), 300);

export async function changeSender(
  { db }: Scope,
  { workspaceId, method }: Pick<SenderRow, 'workspaceId' | 'method'>,
  changes: Partial<SenderRow>,
) {
  await db
    .insertInto('senders')
    .values({ workspaceId, method, allowed: 1, ...changes })
    .onConflict((existing) => existing.columns(['workspaceId', 'method']).doUpdateSet(changes))
    .execute();
}

export const sendersOf = ({ db }: Scope, workspaceId: string) =>
  db.selectFrom('senders').selectAll().where('workspaceId', '=', workspaceId).execute();
