import type { PersonRef } from '../people';
import type { Day, Instant } from '../time';

export const LEAVE_TYPES = ['annual', 'sick', 'unpaid', 'other'] as const;
export type LeaveType = (typeof LEAVE_TYPES)[number];

export const HALVES = ['morning', 'afternoon'] as const;
export type Half = (typeof HALVES)[number];

export type LeaveState = 'pending' | 'approved' | 'rejected' | 'cancelled';

/** Both days are included. */
export interface DayRange {
  start: Day;
  end: Day;
}

export interface LeaveRequest extends DayRange {
  id: string;
  userId: string;
  user: PersonRef;
  type: LeaveType;
  halfDay: boolean;
  /** Which half, if a half day says so. */
  half: Half | null;
  days: number;
  reason: string;
  state: LeaveState;
  /** Whom it waits for; once it is decided, who decided it. */
  approverId: string;
  approver: PersonRef;
  /** What the approver wrote with the decision. */
  comment: string;
  createdAt: Instant;
  can: { decide: boolean; cancel: boolean };
}

export interface LeaveBalance {
  userId: string;
  year: number;
  granted: number;
  used: number;
}

export interface LeaveSettings {
  yearlyGrant: number;
  /** The types whose days come off the balance. */
  drawsOnBalance: LeaveType[];
}

/** All that colleagues learn of someone's approved leave. */
export interface Absence extends DayRange {
  user: PersonRef;
  half?: Half;
}
