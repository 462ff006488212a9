import type {
  AccountName,
  Challenge,
  ChallengePassword,
  CodeAttempt,
  CodeRequest,
  Credentials,
  EnrollRequest,
  LinkAndPassword,
  LinkPreview,
  PasswordChange,
  SentCode,
  SignedIn,
  SignInAnswer,
} from '@groupware/core/auth';
import { queryOptions } from '@tanstack/react-query';
import { vault } from '../helpers/vault';
import { http, replacingToken } from './client';
import { useConnection } from './connection';
import { NOT_KEPT } from './paged';

const DEVICE_KEY = 'device-token';

/** Kept through sign-out: it opens nothing, and spares this device others' wrong passwords. */
export const rememberDevice = (deviceToken: string) => vault.write(DEVICE_KEY, deviceToken);

export async function submitPassword(credentials: Credentials) {
  const deviceToken = (await vault.read(DEVICE_KEY)) ?? undefined;
  return http.post<SignInAnswer>('/auth/sign-in', { ...credentials, deviceToken });
}

/** For a call that, made while signed in, may replace the session: its token is used at once. */
const adoptingToken = <Answer extends SignInAnswer>(call: Promise<Answer>) =>
  replacingToken(
    call.then(async (answer) => {
      if ('token' in answer && useConnection.getState().token) {
        useConnection.setState({ token: answer.token });
        await rememberDevice(answer.deviceToken);
      }
      return answer;
    }),
  );

export const submitCode = (attempt: CodeAttempt) =>
  adoptingToken(http.post<SignedIn>('/auth/mfa/verify', attempt));

export const reauthenticate = (proof: { password: string }) =>
  adoptingToken(http.post<SignInAnswer>('/auth/reauthenticate', proof));

export const changePassword = (change: PasswordChange) =>
  adoptingToken(http.post<SignedIn>('/auth/password/change', change));

export const sendCode = (request: CodeRequest) => http.post<SentCode>('/auth/mfa/send', request);

export const resumeChallenge = (challengeId: string) =>
  http.post<Challenge>('/auth/mfa/status', { challengeId });

export const proposePassword = (details: ChallengePassword) =>
  http.post<Challenge>('/auth/mfa/password', details);

export const startEnrollment = (details: EnrollRequest) =>
  http.post<Challenge>('/auth/mfa/enroll', details);

export const enrollByLink = (details: LinkAndPassword) =>
  http.post<Challenge>('/auth/mfa/link', details);

export const forgotPassword = (account: AccountName) =>
  http.post<{ mailSetUp: boolean }>('/auth/password/forgot', account);

export const resetPassword = (details: LinkAndPassword) =>
  http.post('/auth/password/reset', details);

export const requestEmailChange = (details: { email: string }, key: string) =>
  http.post('/auth/email/change', details, key);

export const confirmEmail = (token: string) => http.post('/auth/email/confirm', { token });

export const linkPreviewQuery = (token: string) =>
  queryOptions({
    queryKey: ['linkPreview', token],
    queryFn: () => http.post<LinkPreview>('/auth/links/preview', { token }),
    staleTime: 'static',
    ...NOT_KEPT,
  });

export const endOwnSession = () => http.post('/auth/sign-out');
