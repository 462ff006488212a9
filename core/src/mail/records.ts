import type { StoredFile } from '../files';
import type { Instant } from '../time';

export const MAIL_FOLDERS = ['inbox', 'sent', 'draft', 'trash'] as const;
export type MailFolder = (typeof MAIL_FOLDERS)[number];

/** The sender and every recipient know a mail by the same id. */
export interface MailMessage {
  id: string;
  folder: MailFolder;
  from: string;
  fromName: string;
  to: string[];
  cc: string[];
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
}
