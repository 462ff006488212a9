import { ask } from './steps';

export async function* reviewingTodos({ manager, worker, todo, day }) {
  const { nextCursor } = yield ask(worker, 'GET /todos');
  yield ask(worker, 'GET /todos#next page', { query: { cursor: nextCursor } });
  yield ask(worker, 'GET /todos#done', { query: { status: 'done' } });
  yield ask(worker, 'GET /todos#trash', { query: { view: 'trash' } });
  yield ask(worker, 'GET /todos#common word', { query: { q: 'client' } });
  yield ask(worker, 'GET /todos#no match', { query: { q: 'nothing' } });
  yield ask(manager, 'GET /todos#given', { query: { view: 'assigned' } });
  yield ask(manager, 'GET /todos#requests', { query: { view: 'requests' } });
  yield ask(worker, 'GET /todos#one day', { query: { dueFrom: day(1), dueTo: day(1) } });
  yield ask(manager, 'POST /todos/warnings', {
    body: { days: [day(1)], assigneeIds: [worker.id] },
  });
  yield ask(manager, 'POST /todos/plan-warnings', {
    body: { plans: [{ assigneeId: worker.id, due: day(1), dueTime: '09:00' }] },
  });
  yield ask(worker, 'GET /todos/counts');
  yield ask(worker, 'GET /todos/labels');
  yield ask(worker, 'GET /todos/reminders');
  yield ask(manager, 'GET /todos/workloads');
  yield ask(worker, 'GET /todos/:id', { id: todo.id });
  yield ask(worker, 'GET /todos/:id/source', { id: todo.id });
  yield ask(worker, 'GET /todos/:id/history', { id: todo.id });
}

export async function* doingATodo({ worker, photoId, post, day }) {
  const { id, title, steps } = yield ask(worker, 'POST /todos', {
    body: {
      title: 'Send the weekly report',
      notes: 'To the whole team',
      due: day(1),
      dueTime: '09:30',
      timeZone: 'Europe/Berlin',
      priority: 'high',
      labels: ['office'],
      steps: [{ title: 'Collect figures' }],
      attachmentIds: [photoId],
      repeat: { rule: 'FREQ=WEEKLY;BYDAY=MO', from: 'due', nonWorkingDay: 'after' },
      remindBeforeMin: 10,
      source: { kind: 'post', id: post.id },
    },
  });
  const stepId = steps[0].id;
  yield ask(worker, 'POST /todos/:id/steps', { id, body: { title: 'Proofread' } });
  yield ask(worker, 'PATCH /todos/:id/steps/:stepId', {
    id,
    stepId,
    body: { done: true, position: 1 },
  });
  yield ask(worker, 'DELETE /todos/:id/steps/:stepId', { id, stepId });
  yield ask(worker, 'PATCH /todos/:id', {
    id,
    body: { title: 'Send it', due: day(2), expected: { title } },
  });
  yield ask(worker, 'PATCH /todos/:id#finish', { id, body: { status: 'done' } });
  yield ask(worker, 'PATCH /todos/:id#reopen', { id, body: { status: 'open' } });
  yield ask(worker, 'DELETE /todos/:id', { id });
  yield ask(worker, 'POST /todos/:id/restore', { id });
}

export async function* delegating({ manager, worker, day }) {
  yield ask(manager, 'POST /todos/quick-add', {
    body: { text: `Book the room every friday at 3pm @${worker.name} #office !high` },
  });
  yield ask(manager, 'POST /todos/batch', {
    body: { todos: [{ title: 'Order pens', assigneeId: worker.id }, { title: 'Order ink' }] },
  });
  const { id } = yield ask(manager, 'POST /todos#give', {
    body: { title: 'Order chairs', assigneeId: worker.id, due: day(1) },
  });
  const comment = yield ask(worker, 'POST /todos/:id/comments', {
    id,
    body: { text: 'How many, @Lena?', mentions: [manager.id] },
  });
  yield ask(worker, 'DELETE /todos/:id/comments/:commentId', { id, commentId: comment.id });
  yield ask(worker, 'POST /todos/:id/progress', {
    id,
    body: { done: 'Asked around', blockedBy: 'Budget' },
  });
  const body = { due: day(5), reason: 'The supplier is closed' };
  const first = yield ask(worker, 'POST /todos/:id/extensions', { id, body });
  yield ask(worker, 'DELETE /todos/:id/extensions/:extensionId', { id, extensionId: first.id });
  const second = await worker.post(`/todos/${id}/extensions`, body);
  yield ask(manager, 'POST /todos/:id/extensions/:extensionId/decision', {
    id,
    extensionId: second.id,
    body: { decision: 'approved' },
  });
  yield ask(worker, 'POST /todos/:id/hand-back', { id, body: { reason: 'Tom has the contract' } });
}

export async function* movingIn({ worker, colleague, day, serial }) {
  const rows = Array.from({ length: 20 }, () => `Call client ${serial('client')},${day(-1)},high`);
  yield ask(colleague, 'POST /todos/import', {
    query: { name: 'list.csv' },
    body: Buffer.from(['Title,Due,Priority', ...rows].join('\n')),
  });
  const { items } = yield ask(colleague, 'POST /todos/move-overdue');
  const ids = items.map(({ id }) => id);
  const { undo } = yield ask(colleague, 'POST /todos/bulk#move', {
    body: { ids, action: 'move', due: day(3) },
  });
  yield ask(colleague, 'POST /todos/undo', { body: { token: undo } });
  yield ask(colleague, 'POST /todos/bulk#delete', { body: { ids, action: 'delete' } });
  yield ask(colleague, 'DELETE /todos/trash');
  yield ask(worker, 'GET /todos/export', { query: { format: 'csv' } });
  yield ask(worker, 'GET /todos/export#ics', { query: { format: 'ics' } });
}
