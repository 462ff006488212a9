import type { EnrollmentOptions, MfaMethod, Obstacle } from '@groupware/core/auth';
import { isSentMethod, SENT_METHODS } from '@groupware/core/auth';
import type { User } from '@groupware/core/people';
import { isStaff } from '@groupware/core/people';
import type { Workspace } from '@groupware/core/workspace';
import { invalidField } from '../../../platform/errors';
import type { Scope } from '../../../platform/work';
import { hasSender, sendersOf } from '../messages/delivery';
import type { Holder } from '../passwords/proof';
import type { FactorRow } from '../tables';
import { toE164 } from './destinations';
import { factorsOf } from './factors';

const METHOD_NAMES = { sms: 'SMS', email: 'E-mail', totp: 'The authenticator' };

const EXPLANATIONS: Record<Obstacle, string> = {
  not_set_up: 'is not set up on this server.',
  switched_off: 'has been switched off by your administrator.',
  after_mailed_reset: 'cannot be used right after a password reset by e-mail.',
  no_number: 'needs your mobile number on file, with its country code. Ask HR to add it.',
};

export const obstructed = (method: MfaMethod, obstacle: Obstacle) =>
  invalidField('method', `${METHOD_NAMES[method]} ${EXPLANATIONS[obstacle]}`, obstacle);

type Obstacles = EnrollmentOptions['obstacles'];

export async function senderObstacles(scope: Scope, workspaceId: string) {
  const senders = await sendersOf(scope, workspaceId);
  const obstacles: Obstacles = {};
  for (const { method, allowed } of senders) if (!allowed) obstacles[method] = 'switched_off';
  for (const method of SENT_METHODS)
    if (!hasSender(scope, method)) obstacles[method] = 'not_set_up';
  return obstacles;
}

export async function obstaclesFor(scope: Scope, { user, account }: Holder) {
  const obstacles = await senderObstacles(scope, user.workspaceId);
  if (account.emailCodesBarred) obstacles.email ??= 'after_mailed_reset';
  return obstacles;
}

/** Whether, of these enrolled methods, only e-mail can be used. */
export const leavesOnlyEmail = (methods: MfaMethod[], obstacles: Obstacles) =>
  methods.filter((method) => !obstacles[method]).join() === 'email';

/** After a mailed reset one mailbox cannot be both factors, so such a user needs a recovery code. */
export async function hasOnlyEmailCodes(scope: Scope, { id, workspaceId }: User) {
  const methods = (await factorsOf(scope, id)).map(({ method }) => method);
  return leavesOnlyEmail(methods, await senderObstacles(scope, workspaceId));
}

/** Those that are allowed and set up on this server. */
export async function usableFactors(scope: Scope, holder: Holder, factors: FactorRow[]) {
  if (!factors.some(({ method }) => isSentMethod(method))) return factors;
  const obstacles = await obstaclesFor(scope, holder);
  return factors.filter(({ method }) => !obstacles[method]);
}

export const numberOnFile = ({ mobile }: User, workspace: Workspace) =>
  mobile ? toE164(mobile, workspace) : undefined;

export async function enrollmentOptions(
  scope: Scope,
  holder: Holder,
  workspace: Workspace,
): Promise<EnrollmentOptions> {
  const obstacles = await obstaclesFor(scope, holder);
  const onFile = numberOnFile(holder.user, workspace);
  // HR and admins keep the file, so they need not first put their own number in it.
  const anyMobile = workspace.ownMobileEditable || (!onFile && isStaff(holder.user.role));
  if (!anyMobile && !onFile) obstacles.sms ??= 'no_number';
  return { obstacles, anyMobile };
}
