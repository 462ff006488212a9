import { ask } from './steps';

export async function* runningAProject({ manager, worker, colleague, day }) {
  const { id } = yield ask(manager, 'POST /todo-lists', {
    body: { name: 'Spring launch', memberIds: [worker.id] },
  });
  yield ask(worker, 'POST /todo-lists/:id/members', { id, body: { memberIds: [colleague.id] } });
  const { id: sectionId } = yield ask(worker, 'POST /todo-lists/:id/sections', {
    id,
    body: { name: 'Print' },
  });
  yield ask(worker, 'PATCH /todo-lists/:id/sections/:sectionId', {
    id,
    sectionId,
    body: { name: 'Printing', position: 0 },
  });
  const first = yield ask(manager, 'POST /todos#in a list', {
    body: { title: 'Order the posters', listId: id, sectionId, due: day(2) },
  });
  const second = await manager.post('/todos', { title: 'Book the hall' });
  yield ask(manager, 'GET /todos/:id/sight', { id: second.id, query: { listId: id } });
  yield ask(manager, 'PATCH /todos/:id#into a list', { id: second.id, body: { listId: id } });
  yield ask(worker, 'POST /todos/:id/place', {
    id: second.id,
    body: { sectionId, afterId: first.id },
  });
  yield ask(colleague, 'POST /todos/:id/take', { id: first.id });
  yield ask(worker, 'POST /todos/:id/follow', { id: first.id });
  yield ask(worker, 'DELETE /todos/:id/follow', { id: first.id });

  yield ask(worker, 'GET /todo-lists');
  yield ask(worker, 'GET /todo-lists/:id', { id });
  yield ask(worker, 'GET /todos#list', { query: { listId: id } });
  yield ask(worker, 'GET /todos#list by person', { query: { listId: id, order: 'person' } });
  yield ask(worker, 'GET /todos#everywhere', { query: { view: 'all', q: 'posters' } });

  yield ask(manager, 'DELETE /todo-lists/:id/members/:userId', { id, userId: colleague.id });
  yield ask(worker, 'DELETE /todo-lists/:id/sections/:sectionId', { id, sectionId });
  const copy = yield ask(manager, 'POST /todo-lists/:id/copy', {
    id,
    body: { name: 'Autumn launch', startOn: day(180) },
  });
  yield ask(manager, 'PATCH /todo-lists/:id', { id, body: { name: 'Launch', archived: true } });
  yield ask(manager, 'DELETE /todo-lists/:id', { id });
  yield ask(manager, 'POST /todo-lists/:id/restore', { id });
  for (const list of [id, copy.id]) await manager.delete(`/todo-lists/${list}`);
}

export async function* reviewingInARoom({ worker, room, day }) {
  const { id } = yield ask(worker, 'POST /todo-lists#of a room', {
    body: { name: 'Sales', roomId: room.id },
  });
  await worker.post('/todos', { title: 'Call the printer', listId: id, due: day(-1) });
  yield ask(worker, 'GET /todo-lists#of a room', { query: { roomId: room.id } });
  yield ask(worker, 'GET /todo-lists/:id/review', { id });
  yield ask(worker, 'POST /todo-lists/:id/review', { id });
  await worker.delete(`/todo-lists/${id}`);
}
