import { expect, test } from 'vitest';
import { refusal, sharedServer } from './support';

const server = await sharedServer();

/** It is 1 March 2027. Omar manages Lena, and reports to Mia. */
async function office() {
  server.clock.set('2027-03-01T09:00:00Z');
  const company = await server.company({ timeZone: 'UTC' });
  const { admin } = company;
  const mia = await company.hire('Mia Costa');
  const omar = await company.hire('Omar Haddad');
  const lena = await company.hire('Lena Fischer');
  await admin.patch(`/people/${omar.id}`, { managerId: mia.id });
  await admin.patch(`/people/${lena.id}`, { managerId: omar.id });
  const appoint = (who, kind, effective, details) =>
    admin.send('POST', '/appointments', { userId: who.id, kind, effective, ...details });
  const managerOf = async (who) => (await admin.get(`/people/${who.id}`)).managerId;
  return { admin, mia, omar, lena, appoint, managerOf };
}

const newsOf = async (member, kind) =>
  (await member.list('/notifications')).filter((news) => news.kind === kind);

async function runJobsAt(instant) {
  server.clock.set(instant);
  await server.runJobs();
}

test('HR sees what would pass to whom, with nothing private counted, and the successor is told', async () => {
  const { admin, mia, omar, lena, appoint } = await office();
  const document = { title: 'Desk', approverIds: [omar.id] };
  await lena.post('/approvals', document);
  await lena.post(`/approvals/${(await lena.post('/approvals', document)).id}/submit`);
  await lena.post('/leave/requests', { type: 'annual', start: '2027-04-05', end: '2027-04-05' });
  await omar.post('/todos', { title: 'Dentist' });
  await omar.post('/todos', { title: 'Count stock', assigneeId: lena.id });
  expect(await admin.get(`/people/${omar.id}/handover`)).toEqual({
    successor: { id: mia.id, name: 'Mia Costa' },
    counts: { reports: 1, approvals: 1, leaveRequests: 1, givenTodos: 1 },
  });

  await appoint(omar, 'exit', '2027-03-01');
  expect(await newsOf(mia, 'new_reports')).toMatchObject([
    {
      title: 'You have 1 new report',
      body: 'They reported to Omar Haddad, who has left.',
      link: `/people/${mia.id}`,
    },
  ]);
});

test('a leaver is asked to hand over a week ahead, or at once, unless the exit is cancelled', async () => {
  const { admin, mia, omar, lena, appoint } = await office();
  await appoint(omar, 'exit', '2027-03-10');
  await appoint(lena, 'exit', '2027-03-05');
  await admin.post(`/appointments/${(await appoint(mia, 'exit', '2027-03-10')).body.id}/cancel`);
  await server.runJobs();
  expect(await newsOf(lena, 'hand_over')).toHaveLength(2);
  expect(await newsOf(omar, 'hand_over')).toEqual([]);

  await runJobsAt('2027-03-03T09:00:00Z');
  expect(await newsOf(omar, 'hand_over')).toMatchObject([{ link: '/todos' }, { link: '/drive' }]);
  expect(await newsOf(mia, 'hand_over')).toEqual([]);
});

test('a transfer sets the manager, but never a loop, a leaver or over something newer', async () => {
  const { admin, mia, omar, lena, appoint, managerOf } = await office();
  const transfer = (who, day, manager) =>
    appoint(who, 'transfer', day, { newManagerId: manager.id });
  expect(await transfer(mia, '2027-03-01', lena)).toMatchObject(refusal(422, 'manager_loop'));
  await transfer(lena, '2020-01-01', admin);
  expect(await managerOf(lena)).toBe(omar.id);
  expect((await transfer(lena, '2027-03-01', mia)).body.newManagerName).toBe('Mia Costa');
  expect(await managerOf(lena)).toBe(mia.id);

  await transfer(lena, '2027-03-02', omar);
  await transfer(omar, '2027-03-03', lena);
  await transfer(admin, '2027-03-03', lena);
  await runJobsAt('2027-03-02T09:00:00Z');
  await appoint(mia, 'transfer', '2027-03-03', { newManagerId: admin.id, newPosition: 'Lead' });
  await appoint(lena, 'exit', '2027-03-02');
  await runJobsAt('2027-03-03T09:00:00Z');
  expect([await managerOf(omar), await managerOf(admin), await managerOf(mia)]).toEqual([
    mia.id,
    null,
    admin.id,
  ]);
});
