import { ask } from './steps';

export async function* reviewingApprovals({ manager, worker }) {
  yield ask(worker, 'GET /approvals');
  yield ask(manager, 'GET /approvals#waiting', { query: { view: 'waiting' } });
  yield ask(manager, 'GET /approvals#decided', { query: { view: 'decided' } });
  yield ask(manager, 'GET /approvals/waiting');
}

export async function* askingForApproval({ hr, manager, worker, photoId }) {
  const body = {
    attachmentIds: [photoId],
    title: 'A standing desk',
    body: 'For my back',
    approverIds: [manager.id, hr.id],
  };
  const { id } = yield ask(worker, 'POST /approvals', { body });
  yield ask(worker, 'PATCH /approvals/:id', { id, body });
  yield ask(worker, 'POST /approvals/:id/submit', { id });
  yield ask(manager, 'GET /approvals/:id', { id });
  yield ask(manager, 'POST /approvals/:id/decision', {
    id,
    body: { decision: 'approved', comment: 'Fine' },
  });

  const draft = async () => (await worker.post('/approvals', body)).id;
  yield ask(worker, 'DELETE /approvals/:id', { id: await draft() });
  const submitted = await worker.post(`/approvals/${await draft()}/submit`);
  yield ask(worker, 'POST /approvals/:id/withdraw', { id: submitted.id });
}
