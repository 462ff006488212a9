import {
  draftSchema,
  mailChangesSchema,
  mailQuerySchema,
  newMailSchema,
} from '@groupware/core/mail';
import { route, writeRoute } from '../../platform/http/route';
import { eraseCopy, markRead, restoreMail, trashMail } from './mailbox';
import { countUnread, getMail, listMail } from './reading';
import { saveDraft, sendMail } from './writing';

export const routes = [
  route(
    'GET /mail',
    {
      summary: 'One folder of my mail, newest first; by default the inbox',
      query: mailQuerySchema,
    },
    (scope, { query }) => listMail(scope, query),
  ),

  route('GET /mail/unread', { summary: 'How much unread mail my inbox holds' }, countUnread),

  writeRoute(
    'POST /mail',
    { summary: 'Send a mail', body: newMailSchema, creates: true },
    async (work, { body }) => getMail(work, await sendMail(work, body)),
  ),

  writeRoute(
    'POST /mail/drafts',
    { summary: 'Save a draft', body: draftSchema, creates: true },
    async (work, { body }) => getMail(work, (await saveDraft(work, body)).id),
  ),

  writeRoute(
    'PUT /mail/drafts/:id',
    { summary: 'Replace a draft', body: draftSchema },
    async (work, { params, body }) => getMail(work, (await saveDraft(work, body, params.id)).id),
  ),

  route('GET /mail/:id', { summary: 'One mail' }, (scope, { params }) => getMail(scope, params.id)),

  writeRoute(
    'PATCH /mail/:id',
    { summary: 'Mark a mail read or unread', body: mailChangesSchema },
    async (work, { params, body }) =>
      getMail(work, (await markRead(work, params.id, body.read)).mailId),
  ),

  writeRoute(
    'DELETE /mail/:id',
    { summary: 'Move a mail to the trash' },
    async (work, { params }) => getMail(work, (await trashMail(work, params.id)).mailId),
  ),

  writeRoute(
    'POST /mail/:id/restore',
    { summary: 'Take a mail out of the trash' },
    async (work, { params }) => getMail(work, (await restoreMail(work, params.id)).mailId),
  ),

  writeRoute(
    'DELETE /mail/trash/:id',
    { summary: 'Delete my copy of a trashed mail for good' },
    (work, { params }) => eraseCopy(work, params.id),
  ),
];
