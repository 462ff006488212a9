import type { FileReport } from '../imports';
import type { Day } from '../time';

/** An import holds the workspace's lock until its last row is written. */
export const MAX_STAFF_ROWS = 2000;

/** What a staff sheet can say of someone. Amounts are in minor units. */
export interface StaffValues {
  name?: string;
  /** Its path, such as `Sales / Support`. */
  department?: string;
  position?: string;
  duties?: string;
  manager?: string;
  mobile?: string;
  extension?: string;
  hiredOn?: Day;
  /** These two are days, in the current year. */
  leaveGranted?: number;
  leaveUsed?: number;
  baseMonthly?: number;
  hourlyOvertimeRate?: number;
  /** From 0 to 1. */
  deductionRate?: number;
}
export type StaffField = keyof StaffValues;

export const PAY_FIELDS = ['baseMonthly', 'hourlyOvertimeRate', 'deductionRate'] as const;

export const STAFF_FIELDS: readonly StaffField[] = [
  ...(['name', 'department', 'position', 'duties', 'manager', 'mobile', 'extension'] as const),
  ...(['hiredOn', 'leaveGranted', 'leaveUsed', ...PAY_FIELDS] as const),
];

/** Someone whom an import invites or changes. */
export interface StaffChange {
  row: number;
  email: string;
  name: string | null;
  isNew: boolean;
  /** The values that change, as they are and as they will be. A manager is named. */
  before: StaffValues;
  after: StaffValues;
}

export interface StaffImportResult extends FileReport {
  /** How many are invited; in a preview, would be. */
  added: number;
  /** How many colleagues and open invites change. */
  updated: number;
  changes: StaffChange[];
  /** The paths of the departments that are created. */
  newDepartments: string[];
  /** False on a server without mail, where the admin passes each link on. */
  mailed: boolean;
}
