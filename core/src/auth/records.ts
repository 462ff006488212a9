import type { ErrorBody } from '../api';
import type { MfaMethod, SentMethod } from '../mfaMethods';
import type { User } from '../people';
import type { Instant } from '../time';
import type { Workspace } from '../workspace';

export interface SignedIn {
  token: string;
  user: User;
  workspace: Workspace;
  /** Sent with later sign-ins, it keeps this device clear of others' wrong passwords. */
  deviceToken: string;
  /** Present once, when a first factor is confirmed. */
  recoveryCodes?: string[];
  /** The factor may be lost, so the app leads on to replacing it. */
  usedRecoveryCode?: boolean;
  /** Present once, after an admin's reset: what was reset, and by whom. */
  notice?: string;
}

/**
 * Why a session ended that its device did not end: `reason` in a `session_invalid`. A device hears
 * `replaced` if the answer with its next token was lost.
 */
export type SignOutReason = 'policy' | 'ended' | 'password' | 'reset' | 'expired' | 'replaced';

/** Times are durations, so that a wrong clock on the phone does no harm. */
export interface SentCode {
  method: SentMethod;
  /** Masked. */
  destination: string;
  expiresInSeconds: number;
  resendInSeconds: number;
}

/** Why a method cannot be used or enrolled just now. */
export type Obstacle = 'not_set_up' | 'switched_off' | 'after_mailed_reset' | 'no_number';

export interface EnrollmentOptions {
  obstacles: Partial<Record<MfaMethod, Obstacle>>;
  /** Otherwise SMS codes can only go to the number on file. */
  anyMobile: boolean;
}

export interface Challenge {
  mfaRequired: true;
  challengeId: string;
  /** Enrolled, allowed and set up on this server. A recovery code works besides. */
  methods: MfaMethod[];
  /** On an enrolling challenge, the method that is being set up. */
  preferred: MfaMethod | null;
  attemptsLeft: number;
  enrollmentRequired: boolean;
  /** No code is taken until a new password has been put on the challenge. */
  newPasswordRequired: boolean;
  /** After too many wrong codes in a row, only a recovery code is taken. */
  recoveryOnly: boolean;
  /** The password was just reset by mail, so the mailbox cannot be the second factor as well. */
  emailCodesBarred: boolean;
  options?: EnrollmentOptions;
  /** On an enrolling challenge: the user has no factor yet. */
  isFirstFactor?: boolean;
  /** The company whose policy asks for this enrolment. */
  requiredBy?: string;
  otpauthUri?: string;
  sent?: SentCode;
  sendError?: ErrorBody;
}

export type SignInAnswer = SignedIn | Challenge;

/** What a 423 adds to the error body. */
export interface LockDetails {
  retryAfterSeconds: number;
  lockedUntil: Instant;
  /** For `POST /auth/lock/status`, and good for nothing else. */
  lockToken: string;
}

export interface Factor {
  method: MfaMethod;
  /** Masked. */
  destination: string | null;
}

export interface OwnFactors extends EnrollmentOptions {
  factors: Factor[];
  preferred: MfaMethod | null;
  recoveryCodesLeft: number;
  recoveryCodesSaved: boolean;
}

export type LinkPurpose = 'password' | 'enroll' | 'email';

/** What a link's page shows before the link is used. */
export interface LinkPreview {
  purpose: LinkPurpose;
  email: string;
  workspaceCode: string;
  /** The sign-in after this reset will take a recovery code. */
  needsRecoveryCode: boolean;
}

export interface IssuedLink {
  link: string;
  expiresAt: Instant;
}
