import type {
  LinkPurpose,
  LogCategory,
  MfaMethod,
  Origin,
  SecurityEvent,
  SentMethod,
  SignOutReason,
} from '@groupware/core/auth';
import type { Bit } from '../../platform/database';

export interface AccountRow {
  userId: string;
  passwordHash: string;
  /** The one counter of wrong codes, whatever the method, challenge or device. */
  wrongCodes: number;
  lockedUntil: number | null;
  /** These two go on across locks and unlocks, until a right code or an admin's reset. */
  wrongInARow: number;
  locksInARow: number;
  /** Someone who knew the password kept guessing codes. */
  needsNewPassword: Bit;
  /** An admin has removed the factors, and the password alone must not enrol new ones. */
  needsEnrollmentLink: Bit;
  /** The password was reset by mail, so the mailbox cannot be the second factor as well. */
  emailCodesBarred: Bit;
  /** Their owner has said so of the present set. */
  recoveryCodesSaved: Bit;
  /** Shown at the next sign-in. */
  notice: string | null;
}

export interface SessionRow extends Origin {
  id: string;
  userId: string;
  tokenHash: string;
  passedSecondFactor: Bit;
  /** Across all its challenges. */
  wrongCodes: number;
  createdAt: number;
  authenticatedAt: number;
  lastSeenAt: number;
}

export interface FactorRow {
  userId: string;
  method: MfaMethod;
  /** Sealed: the authenticator's key, or the number or address that its owner proved. */
  secret: string;
  /** The authenticator's last accepted 30-second step. */
  lastStep: number;
}

export interface ChallengeRow {
  idHash: string;
  userId: string;
  purpose: 'sign_in' | 'enroll';
  /** The factor being enrolled, which is inactive until a code confirms it. */
  pendingMethod: MfaMethod | null;
  pendingSecret: string | null;
  /** Sealed. Once shown, it stays the same while other methods are tried. */
  authenticatorKey: string | null;
  /** Counted only for a first, voluntary factor. */
  wrongCodes: number;
  /** Takes effect with a right code. */
  newPasswordHash: string | null;
  /** The session that opened it, which a right code replaces. */
  sessionId: string | null;
  /** The password came from a device that has not signed in with it before. */
  onNewDevice: Bit;
  expiresAt: number;
}

/** Outlives its challenge, for the hourly limit and to tell a used code from a wrong one. */
export interface SentCodeRow {
  id: string;
  userId: string;
  challengeHash: string;
  method: SentMethod;
  codeHash: string;
  /** Of its number or address, and of its digits alone; null for a code that an earlier release sent. */
  destinationHash: string | null;
  digitsHash: string | null;
  used: Bit;
  /** One that `failed` may still arrive. One is `killed` when it is entered for another sign-in. */
  fate: 'sent' | 'failed' | 'killed';
  /** The session whose own sends it counts toward; null for the user's. */
  sessionId: string | null;
  sentAt: number;
}

export interface LinkRow {
  tokenHash: string;
  userId: string;
  purpose: LinkPurpose;
  /** Null when it was handed over by an admin. */
  mailedTo: string | null;
  /** The admin who handed it over; null if it was mailed, or the operator did. */
  issuedById: string | null;
  expiresAt: number;
}

export interface SenderRow {
  workspaceId: string;
  method: SentMethod;
  allowed: Bit;
  lastError: string | null;
  lastErrorAt: number | null;
}

export interface SecurityEventRow extends Omit<SecurityEvent, 'user' | 'by' | 'at'> {
  workspaceId: string;
  category: LogCategory;
  userId: string | null;
  byId: string | null;
  at: number;
  /** Null for what is kept for good. */
  expiresAt: number | null;
}

declare module '../../platform/database' {
  interface Tables {
    accounts: AccountRow;
    sessions: SessionRow;
    factors: FactorRow;
    challenges: ChallengeRow;
    sentCodes: SentCodeRow;
    accountLinks: LinkRow;
    senders: SenderRow;
    securityEvents: SecurityEventRow;
    recoveryCodes: { userId: string; codeHash: string; used: Bit };
    endedSessions: { tokenHash: string; reason: SignOutReason; expiresAt: number };
    socketTickets: { ticketHash: string; sessionId: string; expiresAt: number };
    wrongPasswords: { key: string; count: number; lastAt: number };
  }
}
