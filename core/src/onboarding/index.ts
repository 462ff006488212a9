import type { InferType } from 'yup';
import { newPassword } from '../auth';
import type { Role } from '../people';
import { personName, ROLES } from '../people';
import type { Instant } from '../time';
import { choice, email, id, listOf, shape, timeZone } from '../validation';
import { companyName, countryCode, currencyCode } from '../workspace';

export const newWorkspaceSchema = shape({
  companyName: companyName().required(),
  name: personName().required(),
  email: email().required(),
  password: newPassword(),
  timeZone: timeZone(),
  country: countryCode().nullable(),
  currency: currencyCode().nullable(),
});
export type NewWorkspace = InferType<typeof newWorkspaceSchema>;

export interface Invite {
  id: string;
  email: string;
  role: Role;
  departmentId: string | null;
  status: 'pending' | 'accepted' | 'expired';
  expiresAt: Instant;
  /** Null once it can no longer be used; for HR or an admin, also without a fresh sign-in. */
  link: string | null;
}

export interface SentInvites {
  items: Invite[];
  /** False on a server without mail, where the admin passes each link on. */
  mailed: boolean;
}

export const newInvitesSchema = shape({
  emails: listOf(email().required(), 200).min(1).required(),
  departmentId: id().nullable(),
  role: choice(ROLES),
});
export type NewInvites = InferType<typeof newInvitesSchema>;

/** What the invite page shows before it is accepted. */
export interface InvitePreview {
  email: string;
  companyName: string;
  workspaceCode: string;
}

export const acceptInviteSchema = shape({
  token: id().required(),
  name: personName().required(),
  password: newPassword(),
});
export type InviteAcceptance = InferType<typeof acceptInviteSchema>;
