import type { InferType } from 'yup';
import { mailbox } from '../addresses';
import type { MailProgress } from '../auth';
import { newPassword } from '../auth';
import type { PersonRef, Role } from '../people';
import { personName, ROLES } from '../people';
import type { Instant } from '../time';
import { choice, email, flag, id, listOf, shape, text, timeZone } from '../validation';
import { companyName, countryCode, currencyCode } from '../workspace';

export interface SignupState {
  open: boolean;
  /** Creating the workspace takes the code that the server prints at its start. */
  needsSetupCode: boolean;
}

export const newWorkspaceSchema = shape({
  companyName: companyName().required(),
  name: personName().required(),
  email: email().required(),
  password: newPassword(),
  timeZone: timeZone(),
  country: countryCode().nullable(),
  currency: currencyCode().nullable(),
  setupCode: text(100),
});
export type NewWorkspace = InferType<typeof newWorkspaceSchema>;

export interface Invite {
  id: string;
  email: string;
  /** As a staff sheet gave it. */
  name: string | null;
  role: Role;
  departmentId: string | null;
  status: 'pending' | 'accepted' | 'expired';
  expiresAt: Instant;
  /** Null once it can no longer be used; for HR or an admin, also without a fresh sign-in. */
  link: string | null;
  /** Null for an invite from before issuers were recorded. */
  issuedBy: PersonRef | null;
  /** Null where no mail was queued, or none is on record. */
  mail: MailProgress | null;
}

export interface SentInvites {
  items: Invite[];
  /** Their mail is queued. False on a server without mail, where the admin passes each link on. */
  mailed: boolean;
}

export const newInvitesSchema = shape({
  emails: listOf(mailbox().required(), 200).min(1).required(),
  departmentId: id().nullable(),
  role: choice(ROLES),
  /** Refuses with `invite_pending`, instead of replacing a link that still works. */
  keepPending: flag(),
});
export type NewInvites = InferType<typeof newInvitesSchema>;

/** What the invite page shows before it is accepted. */
export interface InvitePreview {
  email: string;
  /** As a staff sheet gave it. */
  name: string | null;
  companyName: string;
  workspaceCode: string;
}

export const acceptInviteSchema = shape({
  token: id().required(),
  name: personName().required(),
  password: newPassword(),
});
export type InviteAcceptance = InferType<typeof acceptInviteSchema>;
