import type {
  CodeAttempt,
  Credentials,
  Challenge,
  EnrollRequest,
  SecuritySummary,
  SignedIn,
  SignInAnswer,
} from '@groupware/core/auth';
import { queryOptions } from '@tanstack/react-query';
import { http, replacingToken } from './client';
import { useConnection } from './connection';
import { NOT_KEPT } from './paged';

export const submitPassword = (credentials: Credentials) =>
  http.post<SignInAnswer>('/auth/sign-in', credentials);

/** Confirming a factor while signed in replaces the token, so the new one is used at once. */
export const submitCode = (attempt: CodeAttempt) =>
  replacingToken(
    http.post<SignedIn>('/auth/mfa/verify', attempt).then((signedIn) => {
      if (useConnection.getState().token) useConnection.setState({ token: signedIn.token });
      return signedIn;
    }),
  );

export const startEnrollment = (details: EnrollRequest) =>
  http.post<Challenge>('/auth/mfa/enroll', details);

export const endOwnSession = () => http.post('/auth/sign-out');

export const securityQuery = queryOptions({
  queryKey: ['security'],
  queryFn: () => http.get<SecuritySummary>('/security'),
  ...NOT_KEPT,
});
