import type {
  AccountName,
  ChallengePassword,
  CodeAttempt,
  CodeRequest,
  Credentials,
  EnrollRequest,
  LinkAndPassword,
  PasswordChange,
  SignInAnswer,
} from '@groupware/core/auth';
import { queryOptions } from '@tanstack/react-query';
import { vault } from '../helpers/vault';
import { call } from './client';
import { useConnection } from './connection';
import { requireWholeToken } from './linkToken';
import { adoptToken, replacingToken } from './tokenChange';

const DEVICE_KEY = 'device-token';

/** Kept through sign-out: it opens nothing, and spares this device others' wrong passwords. */
export const rememberDevice = (deviceToken: string) => vault.write(DEVICE_KEY, deviceToken);

export async function submitPassword(credentials: Credentials) {
  const deviceToken = (await vault.read(DEVICE_KEY)) ?? undefined;
  return call('POST /auth/sign-in', { body: { ...credentials, deviceToken } });
}

/** For a call that, made while signed in, may replace the session: its token is used at once. */
const adoptingToken = <Answer extends SignInAnswer>(pending: Promise<Answer>) =>
  replacingToken(
    pending.then(async (answer) => {
      const { token } = useConnection.getState();
      if ('token' in answer && token) {
        adoptToken(token, answer.token);
        await rememberDevice(answer.deviceToken);
      }
      return answer;
    }),
  );

export const submitCode = (attempt: CodeAttempt) =>
  adoptingToken(call('POST /auth/mfa/verify', { body: attempt }));

export const reauthenticate = (proof: { password: string }) =>
  adoptingToken(call('POST /auth/reauthenticate', { body: proof }));

export const changePassword = (change: PasswordChange) =>
  adoptingToken(call('POST /auth/password/change', { body: change }));

export const sendCode = (request: CodeRequest) => call('POST /auth/mfa/send', { body: request });

export const resumeChallenge = (challengeId: string) =>
  call('POST /auth/mfa/status', { body: { challengeId } });

export const proposePassword = (details: ChallengePassword) =>
  call('POST /auth/mfa/password', { body: details });

export const startEnrollment = (details: EnrollRequest) =>
  call('POST /auth/mfa/enroll', { body: details });

export const enrollByLink = (details: LinkAndPassword) =>
  call('POST /auth/mfa/link', { body: details });

export const forgotPassword = (account: AccountName) =>
  call('POST /auth/password/forgot', { body: account });

export const resetPassword = (details: LinkAndPassword) =>
  call('POST /auth/password/reset', { body: details });

export const requestEmailChange = (details: { email: string }, idempotencyKey: string) =>
  call('POST /auth/email/change', { body: details, idempotencyKey });

export const confirmEmail = (token: string) =>
  call('POST /auth/email/confirm', { body: { token } });

export const linkPreviewQuery = (token: string) =>
  queryOptions({
    queryKey: ['links', 'account', token],
    queryFn: () => call('POST /auth/links/preview', { body: { token: requireWholeToken(token) } }),
    staleTime: 'static',
  });
