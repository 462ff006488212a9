import { PASSWORD, tokenOf } from '../Company';
import { ask, unique } from './steps';

export async function* starting({ guest, admin, worker }) {
  yield ask(guest, 'GET /health');
  yield ask(guest, 'GET /about');
  yield ask(guest, 'GET /openapi.json');
  yield ask(guest, 'GET /signup');
  yield ask(guest, 'POST /workspaces', {
    body: {
      companyName: 'Dune Labs',
      name: 'Ivo Novak',
      email: 'ivo@example.test',
      password: PASSWORD,
      timeZone: 'Asia/Seoul',
      currency: 'KRW',
    },
  });
  yield ask(worker, 'GET /me');
  yield ask(worker, 'PATCH /me', {
    body: { status: 'busy', quietFrom: '22:00', quietTo: '07:00' },
  });
  yield ask(worker, 'GET /workspace');
  yield ask(admin, 'PATCH /workspace', {
    body: {
      payDay: 25,
      workingDays: [1, 2, 3, 4, 5],
      workSites: [{ name: 'Head office', lat: 52.5, lng: 13.4, radius: 200 }],
    },
  });
}

export async function* inviting({ guest, admin, department, newAddress }) {
  const emails = [newAddress(), newAddress()];
  const {
    items: [first, second],
  } = yield ask(admin, 'POST /invites', {
    body: { emails, departmentId: department.id, role: 'employee' },
  });
  yield ask(admin, 'GET /invites');
  yield ask(admin, 'GET /invites/:id/link', { id: first.id });
  yield ask(admin, 'DELETE /invites/:id', { id: second.id });
  const token = tokenOf((yield ask(admin, 'POST /invites/:id/resend', { id: first.id })).link);
  yield ask(guest, 'POST /invites/preview', { body: { token } });
  yield ask(guest, 'POST /invites/accept', {
    body: { token, name: 'Mia Berg', password: PASSWORD },
  });
}

export async function* importingStaff({ admin, manager, department, newAddress }) {
  const row = ['Noor Aziz', newAddress(), department.name, manager.email, '2024-05-13'];
  yield ask(admin, 'POST /people/import', {
    query: { name: 'staff.csv' },
    body: Buffer.from(`Name,E-mail,Department,Manager,Hire date\n${row.join()}`),
  });
  yield ask(admin, 'GET /invites/links');
}

export async function* lookingUp({ hr, manager, worker, department }) {
  yield ask(worker, 'GET /people');
  yield ask(worker, 'GET /people#common word', { query: { q: 'a' } });
  yield ask(worker, 'GET /people#one match', { query: { q: 'okafor' } });
  yield ask(worker, 'GET /people#no match', { query: { q: 'nobody' } });
  yield ask(worker, 'GET /people#number', { query: { q: '555 01', field: 'mobile' } });
  yield ask(worker, 'GET /people#department', { query: { departmentId: department.id } });
  yield ask(worker, 'GET /people#reports', { query: { managerId: manager.id } });
  yield ask(hr, 'GET /people#former', { query: { view: 'former' } });
  yield ask(worker, 'GET /people/:id', { id: manager.id });
  yield ask(worker, 'GET /departments');
}

export async function* reorganising({ admin, hr, manager, department, newcomer }) {
  const team = yield ask(hr, 'POST /departments', {
    body: { name: unique('Export'), parentId: department.id },
  });
  yield ask(hr, 'PATCH /departments/:id', {
    id: team.id,
    body: { name: unique('Overseas'), parentId: null },
  });
  yield ask(hr, 'DELETE /departments/:id', { id: team.id });
  const { id } = await newcomer();
  yield ask(hr, 'PATCH /people/:id', {
    id,
    body: {
      position: 'Buyer',
      mobile: '+49 151 5550123',
      managerId: manager.id,
      departmentId: department.id,
    },
  });
  yield ask(admin, 'PATCH /people/:id#role', { id, body: { role: 'manager' } });
}

export async function* appointing({ hr, worker, department, newcomer, day }) {
  const { id: userId } = await newcomer();
  const promotion = yield ask(hr, 'POST /appointments', {
    body: {
      userId,
      kind: 'promotion',
      effective: day(30),
      newPosition: 'Lead',
      newDepartmentId: department.id,
      newManagerId: worker.id,
    },
  });
  yield ask(worker, 'GET /appointments');
  yield ask(hr, 'GET /appointments#all', { query: { view: 'all' } });
  yield ask(hr, 'POST /appointments/:id/cancel', { id: promotion.id });
  yield ask(hr, 'GET /people/:id/handover', { id: userId });
  const exit = yield ask(hr, 'POST /appointments#exit', {
    body: { userId, kind: 'exit', effective: day() },
  });
  yield ask(hr, 'POST /appointments/:id/reverse', { id: exit.id });
}

export async function* catchingUp({ manager, worker, todo }) {
  await manager.post(`/todos/${todo.id}/comments`, { text: 'How is it going?' });
  const { items } = yield ask(worker, 'GET /notifications');
  yield ask(worker, 'GET /notifications/unread');
  yield ask(worker, 'POST /notifications/:id/read', { id: items[0].id });
  yield ask(worker, 'POST /notifications/read#about one record', {
    query: { refId: items[0].refId },
  });
  yield ask(worker, 'POST /notifications/read');
}
