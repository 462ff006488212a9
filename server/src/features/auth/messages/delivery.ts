import type { SentMethod } from '@groupware/core/auth';
import { excerpt } from '@groupware/core/text';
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

/** Hands a message to its sender. Gives the reason if that fails, and keeps it for the admin. */
export async function deliver(scope: Scope, message: Message): Promise<string | undefined> {
  try {
    await send(scope, message);
    return undefined;
  } catch (error) {
    const reason = withoutSecrets(error instanceof Error ? error.message : String(error));
    scope.platform.log.warn({ method: message.method, reason }, 'A message could not be sent');
    await changeSender(scope, message, { lastError: reason, lastErrorAt: scope.now });
    return reason;
  }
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
