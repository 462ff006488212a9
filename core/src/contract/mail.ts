import type { Count, Page } from '../api';
import {
  addressLookupSchema,
  draftChangesSchema,
  draftSchema,
  mailChangesSchema,
  mailQuerySchema,
  newMailSchema,
} from '../mail';
import type { AddressHolder, MailMessage } from '../mail';
import { DONE, replyOf } from './route';
import type { RouteSpecs } from './route';

export const mailRoutes = {
  'GET /mail': {
    summary: 'One folder of my mail, newest first; by default the inbox',
    query: mailQuerySchema,
    reply: replyOf<Page<MailMessage>>(),
  },
  'GET /mail/unread': { summary: 'How much unread mail my inbox holds', reply: replyOf<Count>() },
  'POST /mail': {
    summary: 'Send a mail',
    body: newMailSchema,
    creates: true,
    reply: replyOf<MailMessage>(),
  },
  'POST /mail/addresses': {
    summary: 'Say which addresses are those of colleagues, present or former; changes nothing',
    body: addressLookupSchema,
    reply: replyOf<{ colleagues: AddressHolder[] }>(),
  },
  'POST /mail/drafts': {
    summary: 'Save a draft',
    body: draftSchema,
    creates: true,
    reply: replyOf<MailMessage>(),
  },
  'PUT /mail/drafts/:id': {
    summary: 'Replace a draft',
    body: draftChangesSchema,
    reply: replyOf<MailMessage>(),
  },
  'GET /mail/:id': { summary: 'One mail', reply: replyOf<MailMessage>() },
  'PATCH /mail/:id': {
    summary: 'Mark a mail read or unread',
    body: mailChangesSchema,
    reply: replyOf<MailMessage>(),
  },
  'DELETE /mail/:id': { summary: 'Move a mail to the trash', reply: replyOf<MailMessage>() },
  'POST /mail/:id/resend': {
    summary: 'Send my mail again to the addresses that it may not have reached',
    reply: replyOf<MailMessage>(),
  },
  'POST /mail/:id/restore': {
    summary: 'Take a mail out of the trash',
    reply: replyOf<MailMessage>(),
  },
  'DELETE /mail/trash/:id': { summary: 'Delete my copy of a trashed mail for good', reply: DONE },
} satisfies RouteSpecs;
