import { canonical } from '@groupware/core/text';
import { HOUR } from '@groupware/core/time';
import { countHits } from '../../../platform/counters';
import { invalidField, tooFast } from '../../../platform/errors';
import { defineEvent } from '../../../platform/events';
import type { Acting, Work } from '../../../platform/work';
import { changeUser, everyUser } from '../../people';
import { lockWorkspace } from '../../workspace';
import { ownAccountForUpdate } from '../accounts';
import { obstructed } from '../factors/availability';
import { moveEmailCodes } from '../factors/enrollment';
import { hasSender } from '../messages/delivery';
import { tellOwner } from '../messages/notifications';
import { logChange } from '../messages/securityLog';
import type { Visit } from '../visit';
import { linkForUpdate, mailLink, voidLinks } from './links';

const REQUESTS_PER_HOUR = 5;

/** Someone wants to sign in with this address. A feature that has promised it to another refuses. */
export const addressClaimed = defineEvent<{ workspaceId: string; email: string }>(
  'address.claimed',
);

async function requireFreeAddress(work: Work, workspaceId: string, email: string) {
  const holder = everyUser(work.db).where((user) => user.and({ workspaceId, email }));
  if (await holder.executeTakeFirst()) {
    throw invalidField('email', 'This address already belongs to an account in this workspace.');
  }
  await work.emit(addressClaimed, { workspaceId, email });
}

/** Nothing changes until the link that goes to the new address is used. */
export async function requestEmailChange(work: Acting<Work>, typed: string) {
  const { actor } = work;
  const email = canonical(typed);
  if (!hasSender(work, 'email')) throw obstructed('email', 'not_set_up');
  await ownAccountForUpdate(work);
  await requireFreeAddress(work, actor.workspaceId, email);
  const { count, expiresAt } = await countHits(work, `email-change:${actor.id}`, HOUR);
  if (count > REQUESTS_PER_HOUR) throw tooFast(expiresAt - work.now);
  await voidLinks(work, actor.id, 'email');
  await mailLink(work, actor, 'email', {
    to: email,
    subject: 'Confirm your new Groupware address',
    request: 'Open this link to sign in with this address from now on.',
  });
}

export async function confirmEmailChange(work: Visit<Work>, token: string) {
  const { link, user } = await linkForUpdate(work, token, 'email');
  const email = link.mailedTo ?? user.email;
  await lockWorkspace(work, user.workspaceId);
  await requireFreeAddress(work, user.workspaceId, email);
  // A reset link in the old mailbox must not outlive the move.
  await voidLinks(work, user.id, 'email', 'password');
  await changeUser(work, user.id, { email });
  await moveEmailCodes(work, user, email);
  await logChange(work, user, 'email_changed');
  await tellOwner(work, user, {
    kind: 'email_changed',
    title: 'Your sign-in e-mail was changed',
    body: `You now sign in as ${email}. If this was not you, tell your administrator.`,
  });
}
