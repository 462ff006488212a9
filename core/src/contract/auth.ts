import { pageQuerySchema } from '../api';
import type { Page } from '../api';
import {
  accountNameSchema,
  challengeIdSchema,
  challengePasswordSchema,
  emailChangeSchema,
  enrollmentLinkSchema,
  enrollSchema,
  lockTokenSchema,
  passwordChangeSchema,
  passwordResetSchema,
  reauthenticateSchema,
  sendSchema,
  signInSchema,
  tokenHashSchema,
  tokenSchema,
  verifySchema,
} from '../auth';
import type {
  Challenge,
  Device,
  LinkPreview,
  OwnFactors,
  SecurityEvent,
  SentCode,
  SignedIn,
  SignInAnswer,
} from '../auth';
import type { User } from '../people';
import { DONE, replyOf } from './route';
import type { RouteSpecs } from './route';

export const authRoutes = {
  'POST /auth/mfa/enroll': {
    summary: 'Start a new factor, with a fresh token or an enrolling challenge',
    public: true,
    body: enrollSchema,
    reply: replyOf<Challenge>(),
  },
  'GET /auth/factors': { summary: 'My factors, and which I can add', reply: replyOf<OwnFactors>() },
  'POST /auth/factors/:method/prefer': {
    summary: 'Start sign-in with this factor',
    fresh: true,
    reply: replyOf<User>(),
  },
  'DELETE /auth/factors/:method': {
    summary: 'Remove one of my factors',
    fresh: true,
    reply: replyOf<User>(),
  },
  'POST /auth/recovery-codes': {
    summary: 'Replace my recovery codes',
    fresh: true,
    reply: replyOf<{ recoveryCodes: string[] }>(),
  },
  'POST /auth/recovery-codes/saved': {
    summary: 'Say that I have saved my recovery codes',
    reply: DONE,
  },
  'POST /auth/links/preview': {
    summary: 'Read a reset, enrolment or e-mail link without using it up',
    public: true,
    body: tokenSchema,
    reply: replyOf<LinkPreview>(),
  },
  'POST /auth/email/change': {
    summary: 'Mail a link to my new sign-in address',
    fresh: true,
    body: emailChangeSchema,
    reply: DONE,
  },
  'POST /auth/email/confirm': {
    summary: 'Move to the address that this link was sent to',
    public: true,
    body: tokenSchema,
    reply: DONE,
  },
  'POST /auth/password/change': {
    summary: 'Change my password; gives the token to use from then on',
    fresh: true,
    body: passwordChangeSchema,
    reply: replyOf<SignedIn>(),
  },
  'POST /auth/password/forgot': {
    summary: 'Mail a reset link, if there is such an account',
    public: true,
    body: accountNameSchema,
    reply: replyOf<{ mailSetUp: boolean }>(),
  },
  'POST /auth/password/reset': {
    summary: 'Choose a new password with a reset link',
    public: true,
    body: passwordResetSchema,
    reply: DONE,
  },
  'POST /auth/sign-out': { summary: 'End this session', reply: DONE },
  'POST /auth/sign-out-by-hash': {
    summary: 'End the session of a token that the device no longer has, if it is still live',
    public: true,
    body: tokenHashSchema,
    reply: DONE,
  },
  'POST /auth/socket-ticket': {
    summary: 'A one-use token for `/ws`',
    reply: replyOf<{ ticket: string }>(),
  },
  'GET /auth/devices': {
    summary: 'Where I am signed in, newest first',
    query: pageQuerySchema,
    reply: replyOf<Page<Device>>(),
  },
  'DELETE /auth/devices': { summary: 'Sign out all my other devices', fresh: true, reply: DONE },
  'DELETE /auth/devices/:id': { summary: 'Sign out one of my devices', fresh: true, reply: DONE },
  'GET /auth/activity': {
    summary: 'Sign-in attempts on my account and changes to it',
    query: pageQuerySchema,
    reply: replyOf<Page<SecurityEvent>>(),
  },
  'POST /auth/sign-in': {
    summary: 'Trade a password for a session or a challenge',
    public: true,
    body: signInSchema,
    reply: replyOf<SignInAnswer>(),
  },
  'POST /auth/reauthenticate': {
    summary: 'Sign in again, for a session that replaces this one',
    body: reauthenticateSchema,
    reply: replyOf<SignInAnswer>(),
  },
  'POST /auth/mfa/link': {
    summary: 'Trade an admin’s enrolment link and the password for an enrolling challenge',
    public: true,
    body: enrollmentLinkSchema,
    reply: replyOf<Challenge>(),
  },
  'POST /auth/mfa/status': {
    summary: 'A challenge as it stands; sends nothing',
    public: true,
    body: challengeIdSchema,
    reply: replyOf<Challenge>(),
  },
  'POST /auth/lock/status': {
    summary: 'Whether a lock still stands, or an admin has ended it',
    public: true,
    body: lockTokenSchema,
    reply: replyOf<{ locked: boolean }>(),
  },
  'POST /auth/mfa/send': {
    summary: 'Send a code by SMS or e-mail',
    public: true,
    body: sendSchema,
    reply: replyOf<SentCode>(),
  },
  'POST /auth/mfa/password': {
    summary: 'Put a new password on a challenge that needs one',
    public: true,
    body: challengePasswordSchema,
    reply: replyOf<Challenge>(),
  },
  'POST /auth/mfa/verify': {
    summary: 'Trade a challenge and its code for a session',
    public: true,
    body: verifySchema,
    reply: replyOf<SignedIn>(),
  },
} satisfies RouteSpecs;
