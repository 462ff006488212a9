import type { MfaMethod } from '@groupware/core/auth';
import type { User } from '@groupware/core/people';
import type { Work } from '../../../platform/work';
import type { Visit } from '../visit';
import { tellOwner } from './notifications';
import { logChange } from './securityLog';

// What someone who had taken over an account would do, so its owner hears of each.

const CHANGE_PASSWORD = 'change your password now and tell your administrator';

const FACTOR_NAMES: Record<MfaMethod, string> = {
  totp: 'authenticator',
  sms: 'SMS',
  email: 'e-mail',
};

function warn(work: Visit<Work>, user: User, kind: string, title: string, advice: string) {
  const { device, address } = work.origin;
  const body = `From ${device} (${address}). If this was not you, ${advice}.`;
  return tellOwner(work, user, { kind, title, body });
}

export async function announcePassword(
  work: Visit<Work>,
  user: User,
  how: 'password_changed' | 'password_reset',
) {
  await logChange(work, user, how);
  const advice = 'tell your administrator at once';
  // A link may set the same password again.
  const title = `Your password was ${how === 'password_reset' ? 'reset' : 'changed'}`;
  await warn(work, user, 'password_changed', title, advice);
}

export async function announceFactor(
  work: Visit<Work>,
  user: User,
  method: MfaMethod,
  deed: 'added' | 'replaced' | 'removed',
) {
  await logChange(work, user, deed === 'removed' ? 'factor_removed' : 'factor_added', { method });
  const title = `Second factor ${deed}: ${FACTOR_NAMES[method]}`;
  await warn(work, user, `factor_${deed}`, title, CHANGE_PASSWORD);
}

export function announceRecoveryCode(work: Visit<Work>, user: User, left: number) {
  const title = `A recovery code was used for your account (${left} left)`;
  return warn(work, user, 'recovery_code_used', title, CHANGE_PASSWORD);
}

export const announceNewDevice = (work: Visit<Work>, user: User) =>
  warn(work, user, 'new_device', 'A new device signed in to your account', CHANGE_PASSWORD);
