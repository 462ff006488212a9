import { ask } from './steps';

export async function* readingMail({ worker }) {
  yield ask(worker, 'GET /mail');
  yield ask(worker, 'GET /mail#sent', { query: { folder: 'sent' } });
  yield ask(worker, 'GET /mail/unread');
}

export async function* writingMail({ manager, worker, colleague, photoId }) {
  const body = {
    to: [colleague.email],
    cc: [manager.email],
    subject: 'Our stand',
    body: 'See the photo.',
    attachmentIds: [photoId],
  };
  yield ask(worker, 'POST /mail/addresses', { body: { addresses: body.to } });
  const draft = yield ask(worker, 'POST /mail/drafts', { body });
  yield ask(worker, 'PUT /mail/drafts/:id', { id: draft.id, body });
  const { id } = yield ask(worker, 'POST /mail', { body: { ...body, draftId: draft.id } });
  yield ask(worker, 'POST /mail/:id/resend', { id });
  yield ask(colleague, 'GET /mail/:id', { id });
  yield ask(colleague, 'PATCH /mail/:id', { id, body: { read: true } });
  yield ask(colleague, 'DELETE /mail/:id', { id });
  yield ask(colleague, 'POST /mail/:id/restore', { id });
  await colleague.delete(`/mail/${id}`);
  yield ask(colleague, 'DELETE /mail/trash/:id', { id });
}
