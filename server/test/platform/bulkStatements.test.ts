import { expect, test } from 'vitest';
import { sharedServer } from '../support';
import { upload } from '../support/files';
import { statementsOf } from '../support/statements';

const server = await sharedServer();

const countOf = async (task) => (await statementsOf(task)).length;

/** Lena leads `size` people, and shares a record of every kind with each. */
async function teamOf(size) {
  const company = await server.company();
  const { admin } = company;
  const lena = await company.hire('Lena Fischer');
  const reports = [];
  for (let n = 0; n < size; n++) {
    const report = await company.hire(`Report${n}`);
    reports.push(report);
    await admin.patch(`/people/${report.id}`, { managerId: lena.id });
    await report.post('/leave/requests', {
      type: 'unpaid',
      start: '2027-04-05',
      end: '2027-04-05',
    });
    const doc = await report.post('/approvals', { title: 'Desk', approverIds: [lena.id] });
    await report.post(`/approvals/${doc.id}/submit`);
    await report.post('/todos', { title: 'Review', assigneeId: lena.id });
    await lena.post('/rooms', { memberIds: [report.id] });
    await lena.post('/rooms', { name: `Group ${n}`, memberIds: [report.id] });
    const day = { allDay: true, start: '2027-04-06', end: '2027-04-06' };
    await lena.post('/events', { title: 'One to one', ...day, attendeeIds: [report.id] });
    await lena.post('/communities', { name: `Alone ${n}` });
    const shared = await lena.post('/communities', { name: `Shared ${n}` });
    await report.post(`/communities/${shared.id}/join`);
    await lena.post(`/communities/${shared.id}/members/${report.id}/decision`, {
      decision: 'approved',
    });
  }
  return { admin, lena, reports };
}

test('an exit and its reversal take as many statements for five reports as for one', async () => {
  const counts = [];
  for (const size of [1, 5]) {
    const { admin, lena, reports } = await teamOf(size);
    const details = { userId: lena.id, kind: 'exit', effective: '2027-03-01' };
    let exit;
    const leaving = await countOf(async () => (exit = await admin.post('/appointments', details)));

    expect(await admin.list('/approvals?view=waiting')).toHaveLength(size);
    expect(await admin.list('/leave/requests?view=waiting')).toHaveLength(size);
    for (const [n, report] of reports.entries()) {
      const owned = { ownerId: report.id };
      expect(await report.get('/me')).toMatchObject({ managerId: admin.id });
      expect(await report.list('/todos')).toMatchObject([{ title: 'Review' }]);
      expect(await report.list('/rooms')).toMatchObject([
        { ...owned, name: `Group ${n}`, memberIds: [report.id] },
        { type: 'direct' },
      ]);
      expect(await report.list('/events?from=2027-04-01&to=2027-04-30')).toMatchObject([owned]);
      expect(await report.list('/communities?view=mine')).toMatchObject([
        { name: 'General', memberCount: size + 1 },
        { ...owned, name: `Shared ${n}`, memberCount: 1 },
      ]);
    }
    const inherited = (await admin.list('/communities?view=mine')).filter(
      ({ isGeneral }) => !isGeneral,
    );
    expect(inherited).toMatchObject(reports.map(() => ({ ownerId: admin.id, memberCount: 1 })));

    const returning = await countOf(() => admin.post(`/appointments/${exit.id}/reverse`));
    expect(await admin.list(`/people?managerId=${lena.id}`)).toHaveLength(size);
    counts.push({ leaving, returning });
  }
  expect(counts[1]).toEqual(counts[0]);
});

test('finishing repeats takes as many statements for five creators as for one', async () => {
  const counts = [];
  for (const size of [1, 5]) {
    const company = await server.company();
    const { admin } = company;
    const ids = [];
    for (let n = 0; n < size; n++) {
      const creator = await company.hire(`Creator${n}`);
      const details = { title: 'Report', due: '2027-03-01', repeat: { rule: 'FREQ=DAILY' } };
      const given = {
        assigneeId: admin.id,
        labels: ['daily'],
        attachmentIds: [await upload(creator)],
      };
      ids.push((await creator.post('/todos', { ...details, ...given })).id);
    }
    counts.push(await countOf(() => admin.post('/todos/bulk', { ids, action: 'finish' })));
    expect(await admin.list('/todos')).toMatchObject(
      ids.map(() => ({ due: '2027-03-02', attachmentIds: { length: 1 } })),
    );
  }
  expect(counts[1]).toBe(counts[0]);
});
