import type { User } from '../people';
import type { Instant } from '../time';
import type { Workspace } from '../workspace';

export const MFA_METHODS = ['sms', 'email', 'totp'] as const;
export type MfaMethod = (typeof MFA_METHODS)[number];
export type ProofMethod = MfaMethod | 'recovery';

export interface SignedIn {
  token: string;
  user: User;
  workspace: Workspace;
  /** Present once, when a first factor is confirmed. */
  recoveryCodes?: string[];
}

export interface Challenge {
  mfaRequired: true;
  challengeId: string;
  methods: MfaMethod[];
  preferred: MfaMethod | null;
  attemptsLeft: number;
  enrollmentRequired: boolean;
}

export type SignInAnswer = SignedIn | Challenge;

export interface Enrollment {
  challengeId: string;
  otpauthUri?: string;
}

/** What a 423 adds to the error body. */
export interface LockDetails {
  retryAfterSeconds: number;
  lockedUntil: Instant;
}

export interface SecuritySummary {
  peopleWithoutFactor: number;
}
