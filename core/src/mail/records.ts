import type { StoredFile } from '../files';
import type { Instant } from '../time';

export const MAIL_FOLDERS = ['inbox', 'sent', 'draft', 'trash'] as const;
export type MailFolder = (typeof MAIL_FOLDERS)[number];

/** A colleague, or a former one, who has or had an address. */
export interface AddressHolder {
  address: string;
  name: string;
  /** Their address now. Null once they have left. */
  current: string | null;
}

/** Why a mail may not have reached an outside address. */
export interface DeliveryProblem {
  address: string;
  reason: string;
}

/** The sender and every recipient know a mail by the same id. */
export interface MailMessage {
  id: string;
  folder: MailFolder;
  from: string;
  fromName: string;
  to: string[];
  cc: string[];
  /** Whose the addresses above are. The rest are outside ones. */
  colleagues: AddressHolder[];
  subject: string;
  body: string;
  attachmentIds: string[];
  attachments: StoredFile[];
  read: boolean;
  sentAt: Instant | null;
  /** When it was sent, or last saved as a draft. */
  updatedAt: Instant;
  /** For the sender: outside addresses that it has yet to reach, and those that it never will. */
  pending: string[];
  undelivered: string[];
  /** For the sender: the mail server was given it for these, and never said whether it took it. */
  unconfirmed: string[];
  problems: DeliveryProblem[];
}
