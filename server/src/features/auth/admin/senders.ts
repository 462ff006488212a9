import { isSentMethod } from '@groupware/core/auth';
import { HOUR } from '@groupware/core/time';
import { countHits } from '../../../platform/counters';
import { bit } from '../../../platform/database';
import { notFound, refused, tooFast } from '../../../platform/errors';
import type { Acting, Scope, Work } from '../../../platform/work';
import { getWorkspace } from '../../workspace';
import { obstructed } from '../factors/availability';
import { requireE164 } from '../factors/destinations';
import { chargeDailyCaps, refundDailyCaps } from '../factors/sendLimits';
import { changeSender, deliver, hasSender } from '../messages/delivery';
import { logChange } from '../messages/securityLog';
import type { Visit } from '../visit';
import { securitySummary } from './overview';

const TESTS_PER_HOUR = 20;

function senderNamed({ actor: { workspaceId } }: Acting<Scope>, method: string) {
  if (!isSentMethod(method)) throw notFound('sender');
  return { workspaceId, method };
}

/** Switches codes by this method on or off. Invites, resets and notices are mailed either way. */
export async function switchSender(work: Visit<Acting<Work>>, name: string, allowed: boolean) {
  const { workspaceId, method } = senderNamed(work, name);
  await changeSender(work, { workspaceId, method }, { allowed: bit(allowed) });
  await logChange(work, { workspaceId }, allowed ? 'method_on' : 'method_off', { method });
  return securitySummary(work);
}

/** Sends to the admin's own address, or to the number given. */
export async function sendTest(scope: Acting<Scope>, name: string, mobile: string | undefined) {
  const { actor } = scope;
  const sender = senderNamed(scope, name);
  if (!hasSender(scope, sender.method)) throw obstructed(sender.method, 'not_set_up');
  const to =
    sender.method === 'sms'
      ? requireE164(mobile ?? actor.mobile ?? '', await getWorkspace(scope, actor.workspaceId))
      : actor.email;
  const { count, expiresAt } = await countHits(scope, `test-send:${actor.id}`, HOUR);
  if (count > TESTS_PER_HOUR) throw tooFast(expiresAt - scope.now);

  const text = 'This is a test from Groupware. Sending works.';
  const message = { ...sender, to, subject: 'A test from Groupware', text };
  const refusal = await chargeDailyCaps(scope, message);
  if (refusal) throw refusal;
  const failure = await deliver(scope, message);
  if (failure) {
    await refundDailyCaps(scope, message);
    throw refused('send_failed', `We could not send it: ${failure.reason}`);
  }
  await changeSender(scope, sender, { lastError: null, lastErrorAt: null });
  return { destination: to };
}
