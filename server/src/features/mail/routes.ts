import { route, writeRoute } from '../../platform/http/route';
import { eraseCopy, markRead, restoreMail, trashMail } from './mailbox';
import { countUnread, getMail, listMail } from './reading';
import { lookUpAddresses } from './recipients';
import { saveDraft, sendAgain, sendMail } from './writing';

export const routes = [
  route('GET /mail', (scope, { query }) => listMail(scope, query)),

  route('GET /mail/unread', countUnread),

  writeRoute('POST /mail', async (work, { body }) => getMail(work, await sendMail(work, body))),

  route('POST /mail/addresses', async (scope, { body }) => ({
    colleagues: await lookUpAddresses(scope, body.addresses),
  })),

  writeRoute('POST /mail/drafts', async (work, { body }) =>
    getMail(work, (await saveDraft(work, body)).id),
  ),

  writeRoute('PUT /mail/drafts/:id', async (work, { params, body }) =>
    getMail(work, (await saveDraft(work, body, params.id)).id),
  ),

  route('GET /mail/:id', (scope, { params }) => getMail(scope, params.id)),

  writeRoute('PATCH /mail/:id', async (work, { params, body }) =>
    getMail(work, (await markRead(work, params.id, body.read)).mailId),
  ),

  writeRoute('DELETE /mail/:id', async (work, { params }) =>
    getMail(work, (await trashMail(work, params.id)).mailId),
  ),

  writeRoute('POST /mail/:id/resend', async (work, { params }) =>
    getMail(work, await sendAgain(work, params.id)),
  ),

  writeRoute('POST /mail/:id/restore', async (work, { params }) =>
    getMail(work, (await restoreMail(work, params.id)).mailId),
  ),

  writeRoute('DELETE /mail/trash/:id', (work, { params }) => eraseCopy(work, params.id)),
];
