import type {
  Challenge,
  CodeRequest,
  SentCode,
  SignedIn,
  SignInAnswer,
} from '@groupware/core/auth';
import { isSentMethod } from '@groupware/core/auth';
import { ApiError, refused } from '../../../platform/errors';
import type { Scope, Work } from '../../../platform/work';
import { getWorkspace } from '../../workspace';
import { otpauthUri } from '../factors/authenticatorCodes';
import { enrollmentOptions } from '../factors/availability';
import { deliverCode, lastSentCode, reserveCode } from '../factors/sentCodes';
import type { ReservedCode } from '../factors/sentCodes';
import { commit } from '../visit';
import { challengeForUpdate, offeredFactor } from './challenges';
import type { HeldChallenge } from './challenges';
import { isRecoveryOnly } from './lockout';

export async function describeChallenge(scope: Scope, held: HeldChallenge): Promise<Challenge> {
  const { challengeId, challenge, account, user, offered, enrolled } = held;
  const methods = offered.map(({ method }) => method);
  const enrolling = challenge.purpose === 'enroll';
  return {
    mfaRequired: true,
    challengeId,
    methods: enrolling ? [] : methods,
    preferred: methods.find((method) => method === user.mfaMethod) ?? methods[0] ?? null,
    attemptsLeft: held.tries.left,
    enrollmentRequired: enrolling,
    newPasswordRequired: Boolean(account.needsNewPassword && !challenge.newPasswordHash),
    recoveryOnly: isRecoveryOnly(account),
    emailCodesBarred:
      account.emailCodesBarred === 1 && enrolled.some(({ method }) => method === 'email'),
    ...(enrolling && (await describeEnrollment(scope, held))),
  };
}

async function describeEnrollment(scope: Scope, held: HeldChallenge) {
  const workspace = await getWorkspace(scope, held.user.workspaceId);
  const authenticator = held.offered.find(({ method }) => method === 'totp');
  const secret = authenticator && scope.platform.secrets.open(authenticator.secret);
  return {
    options: await enrollmentOptions(scope, held, workspace),
    requiredBy: workspace.mfaRequired && held.enrolled.length === 0 ? workspace.name : undefined,
    isFirstFactor: held.enrolled.length === 0,
    otpauthUri: secret && otpauthUri(secret, workspace.name, held.user.email),
  };
}

/** A challenge as it stands now, for an app that was closed meanwhile. It sends nothing. */
export async function resumeChallenge(work: Work, challengeId: string): Promise<Challenge> {
  const held = await challengeForUpdate(work, challengeId);
  const sent = await lastSentCode(work, held.challenge, held.offered);
  return { ...(await describeChallenge(work, held)), sent };
}

async function reserveFor(work: Work, held: HeldChallenge, method: CodeRequest['method']) {
  const factor = await offeredFactor(work, held, method);
  return reserveCode(
    work,
    {
      workspaceId: held.user.workspaceId,
      sessionId: held.tries.of === 'session' ? held.tries.sessionId : null,
    },
    held.challenge,
    factor,
  );
}

async function send(scope: Scope, code: ReservedCode | ApiError, { methods }: Challenge) {
  if (code instanceof ApiError) return code;
  const sent = await deliverCode(scope, code);
  if (sent) return sent;
  return refused('send_failed', 'We could not send the code. Try again, or use another method.', {
    methods: methods.filter((method) => method !== code.row.method),
  });
}

/**
 * Runs a step that ends in a session or a challenge. If the challenge starts with SMS or e-mail,
 * its code is reserved in the same commit and sent after it; a failure still gives the challenge.
 */
export function answerWithCode<Context extends Scope>(
  scope: Context,
  step: (work: Context & Work) => Promise<HeldChallenge>,
): Promise<Challenge>;
export function answerWithCode<Context extends Scope>(
  scope: Context,
  step: (work: Context & Work) => Promise<SignedIn | HeldChallenge>,
): Promise<SignInAnswer>;
export async function answerWithCode<Context extends Scope>(
  scope: Context,
  step: (work: Context & Work) => Promise<SignedIn | HeldChallenge>,
): Promise<SignInAnswer> {
  const { answer, code } = await commit(scope, async (work) => {
    const outcome = await step(work);
    if ('token' in outcome) return { answer: outcome };
    const answer = await describeChallenge(work, outcome);
    if (!isSentMethod(answer.preferred)) return { answer };
    return { answer, code: await reserveFor(work, outcome, answer.preferred) };
  });
  if (!code) return answer;
  const sent = await send(scope, code, answer);
  return sent instanceof ApiError ? { ...answer, sendError: sent.body } : { ...answer, sent };
}

export async function sendCode(scope: Scope, request: CodeRequest): Promise<SentCode> {
  const { challenge, code } = await commit(scope, async (work) => {
    const held = await challengeForUpdate(work, request.challengeId);
    const code = await reserveFor(work, held, request.method);
    return { challenge: await describeChallenge(work, held), code };
  });
  const sent = await send(scope, code, challenge);
  if (sent instanceof ApiError) throw sent;
  return sent;
}
