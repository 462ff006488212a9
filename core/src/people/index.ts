import type { InferType } from 'yup';
import { pageFields } from '../api';
import type { MfaMethod } from '../mfaMethods';
import type { TimeOfDay } from '../time';
import { isTimeOfDay } from '../time';
import { choice, filledText, flag, id, shape, text, textThat, timeZone } from '../validation';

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

export interface Profile extends Person {
  hasLeft: boolean;
}

/** What people see of themselves. */
export interface User extends Person {
  workspaceId: string;
  mfaMethod: MfaMethod | 'none';
  quietFrom: TimeOfDay | null;
  quietTo: TimeOfDay | null;
  timeZone: string;
}

export interface OwnProfile extends User {
  /** They get a mail about what waits for them while no app of theirs is open. */
  missedMail: boolean;
}

export interface Department {
  id: string;
  workspaceId: string;
  name: string;
  parentId: string | null;
}

export interface DepartmentListing extends Department {
  /** Its own people, without those of the departments under it. */
  headcount: number;
}

export const personName = () => filledText(100);

export const positionTitle = () => text(100);

const mobileNumber = () =>
  textThat(
    (number) => number.trim() === '' || /^\s*\(?\+?([\s()./-]*\d){3,}[\s)]*$/.test(number),
    'Enter a phone number, such as +44 7700 900123.',
    30,
  );

export const quietTime = () =>
  textThat((time) => isTimeOfDay(time) && time.endsWith('0'), 'Choose a time in 10-minute steps.');

export const ownProfileSchema = shape({
  name: personName(),
  status: choice(USER_STATUSES),
  mobile: mobileNumber().nullable(),
  quietFrom: quietTime().nullable(),
  quietTo: quietTime().nullable(),
  timeZone: timeZone(),
  missedMail: flag(),
});
export type OwnProfileChanges = InferType<typeof ownProfileSchema>;

export const personChangesSchema = shape({
  name: personName(),
  mobile: mobileNumber().nullable(),
  extension: text(20).nullable(),
  departmentId: id().nullable(),
  position: positionTitle().nullable(),
  duties: text(500).nullable(),
  managerId: id().nullable(),
  role: choice(ROLES),
});
export type PersonChanges = InferType<typeof personChangesSchema>;

export const SEARCH_FIELDS = ['name', 'department', 'duties', 'mobile', 'extension'] as const;
export type SearchField = (typeof SEARCH_FIELDS)[number];

export const peopleQuerySchema = shape({
  ...pageFields,
  q: text(100),
  /** Narrows `q` to one field. */
  field: choice(SEARCH_FIELDS),
  departmentId: id(),
  managerId: id(),
  /** `former` lists those who have left, for HR and admins. */
  view: choice(['present', 'former']),
});
export type PeopleQuery = InferType<typeof peopleQuerySchema>;

export const departmentChangesSchema = shape({ name: filledText(100), parentId: id().nullable() });
export type DepartmentChanges = InferType<typeof departmentChangesSchema>;

export const newDepartmentSchema = shape({
  name: filledText(100).required(),
  parentId: id().nullable(),
});
export type NewDepartment = InferType<typeof newDepartmentSchema>;

declare module '../api' {
  interface ServerEvents {
    /** Lets open lists change a status in place, without fetching again. */
    'person.status': Pick<Person, 'id' | 'status'>;
  }
}
