import type { InferType } from 'yup';
import { pageFields } from '../api';
import type { MfaMethod } from '../auth';
import type { TimeOfDay } from '../time';
import { isTimeOfDay } from '../time';
import { choice, filledText, id, shape, text, textThat, timeZone } from '../validation';

export const ROLES = ['employee', 'manager', 'hr', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** The roles that maintain employees. */
export const STAFF_ROLES = ['hr', 'admin'] as const;
export const isStaff = (role: Role) => STAFF_ROLES.some((staff) => staff === role);

export const USER_STATUSES = ['available', 'busy', 'away', 'offline'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

export interface PersonRef {
  id: string;
  name: string;
}

/** What colleagues see of someone. */
export interface Person extends PersonRef {
  email: string;
  mobile: string | null;
  extension: string | null;
  departmentId: string | null;
  position: string | null;
  duties: string | null;
  role: Role;
  status: UserStatus;
  managerId: string | null;
}

/** What people see of themselves. */
export interface User extends Person {
  workspaceId: string;
  mfaMethod: MfaMethod | 'none';
  quietFrom: TimeOfDay | null;
  quietTo: TimeOfDay | null;
  timeZone: string;
}

export interface Department {
  id: string;
  workspaceId: string;
  name: string;
  parentId: string | null;
}

export const personName = () => filledText(100);

const quietTime = () =>
  textThat((time) => isTimeOfDay(time) && time.endsWith('0'), 'Choose a time in 10-minute steps.');

export const ownProfileSchema = shape({
  name: personName(),
  status: choice(USER_STATUSES),
  quietFrom: quietTime().nullable(),
  quietTo: quietTime().nullable(),
  timeZone: timeZone(),
});
export type OwnProfileChanges = InferType<typeof ownProfileSchema>;

export const peopleQuerySchema = shape({ ...pageFields, q: text(100), departmentId: id() });
export type PeopleQuery = InferType<typeof peopleQuerySchema>;

export const newDepartmentSchema = shape({
  name: filledText(100).required(),
  parentId: id().nullable(),
});
export type NewDepartment = InferType<typeof newDepartmentSchema>;
