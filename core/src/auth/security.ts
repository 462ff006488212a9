import type { MfaMethod, ProofMethod, SentMethod } from '../mfaMethods';
import type { PersonRef, Role } from '../people';
import type { Instant } from '../time';

/** Where a request came from. */
export interface Origin {
  /** Such as "Safari, iOS". */
  device: string;
  address: string;
}

export interface Device extends Origin {
  id: string;
  current: boolean;
  createdAt: Instant;
  lastSeenAt: Instant;
}

export type AttemptKind = 'signed_in' | 'wrong_password' | 'wrong_code' | 'link_not_sent';

/** Changes to someone's work records. They are for the audit log, and never hold an amount. */
export const RECORD_CHANGE_KINDS = [
  'name_changed',
  'exit_recorded',
  'exit_cancelled',
  'exit_reversed',
  'attendance_corrected',
  'attendance_removed',
  'balance_changed',
  'leave_settings_changed',
  'pay_changed',
  'break_changed',
  'payslip_changed',
  'payslip_discarded',
  'payslip_reopened',
  'payroll_published',
] as const;
export type RecordChangeKind = (typeof RECORD_CHANGE_KINDS)[number];

export type ChangeKind =
  | RecordChangeKind
  | 'locked'
  | 'recovery_only'
  | 'unlocked'
  | 'factor_added'
  | 'factor_removed'
  | 'factors_reset'
  | 'recovery_codes_replaced'
  | 'password_changed'
  | 'password_reset'
  | 'password_link_issued'
  | 'email_changed'
  | 'signed_out'
  | 'role_changed'
  | 'exited'
  | 'invite_issued'
  | 'invite_revoked'
  | 'factor_announced'
  | 'factor_required'
  | 'factor_optional'
  | 'method_on'
  | 'method_off'
  | 'own_mobile_on'
  | 'own_mobile_off';

export const LOG_CATEGORIES = ['change', 'attempt'] as const;
export type LogCategory = (typeof LOG_CATEGORIES)[number];

export interface SecurityEvent {
  id: string;
  kind: AttemptKind | ChangeKind;
  /** Whose account it concerns; null for a change to the workspace. */
  user: PersonRef | null;
  /** Who made the change; null for an attempt, and for what the server or its operator did. */
  by: PersonRef | null;
  method: ProofMethod | null;
  role: Role | null;
  /** The address that an invite or a link was for. */
  email: string | null;
  /** The day, month or year of a changed record, or someone's former name. */
  detail: string | null;
  device: string | null;
  address: string | null;
  at: Instant;
}

/** How far a queued mail has got. `sent` means that the SMTP server took it. */
export interface MailProgress {
  state: 'waiting' | 'sent' | 'failed';
  /** Why the last try failed. */
  reason: string | null;
}

export interface SenderState {
  method: SentMethod;
  setUp: boolean;
  allowed: boolean;
  peopleEnrolled: number;
  lastError: { message: string; at: Instant } | null;
}

export interface SecuritySummary {
  peopleWithoutFactor: number;
  senders: SenderState[];
}

/** What an admin sees of a colleague's sign-in. */
export interface AccountState extends PersonRef {
  email: string;
  methods: MfaMethod[];
  lockedUntil: Instant | null;
  recoveryOnly: boolean;
  /** A mailed reset has barred the only method that they could use, until their next sign-in. */
  emailCodesBarred: boolean;
  /** Reset by an admin, and not yet enrolled again. */
  awaitsEnrollment: boolean;
}

export const ACCOUNT_FILTERS = ['locked', 'without_factor'] as const;
export type AccountFilter = (typeof ACCOUNT_FILTERS)[number];
