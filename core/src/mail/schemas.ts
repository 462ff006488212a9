import type { InferType } from 'yup';
import { pageFields } from '../api';
import { attachmentIds } from '../files';
import { choice, email, flag, id, listOf, shape, text } from '../validation';
import { MAIL_FOLDERS } from './records';

const MAX_RECIPIENTS = 100;
export const MAX_SUBJECT_LENGTH = 500;
export const MAX_BODY_LENGTH = 50_000;

const contentFields = {
  subject: text(MAX_SUBJECT_LENGTH),
  body: text(MAX_BODY_LENGTH),
  attachmentIds: attachmentIds(),
};

const unfinishedAddresses = () => listOf(text(254).required(), MAX_RECIPIENTS);
const addresses = () => listOf(email().required(), MAX_RECIPIENTS);

export const draftSchema = shape({
  ...contentFields,
  to: unfinishedAddresses(),
  cc: unfinishedAddresses(),
});
export type MailDraft = InferType<typeof draftSchema>;

/** The saved draft as it was last seen. If it has changed since, the answer is 409. */
const expected = draftSchema.optional();

export const draftChangesSchema = draftSchema.shape({ expected });
export type MailDraftChanges = InferType<typeof draftChangesSchema>;

export const newMailSchema = shape({
  ...contentFields,
  to: addresses().min(1, 'Add someone to send it to.').required(),
  cc: addresses(),
  /** The saved draft that this mail takes the place of. */
  draftId: id(),
  expected,
});
export type NewMail = InferType<typeof newMailSchema>;

export const addressLookupSchema = shape({ addresses: unfinishedAddresses().required() });

export const mailChangesSchema = shape({ read: flag().required() });

export const mailQuerySchema = shape({ ...pageFields, folder: choice(MAIL_FOLDERS) });
export type MailQuery = InferType<typeof mailQuerySchema>;
