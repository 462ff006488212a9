import { describe, expect, test } from 'vitest';
import { approvedAbsences } from '../../src/features/leave';
import { scopeOf } from '../../src/platform/work';
import { atOnce, refusal, sharedServer } from '../support';
import { approvedLeave, decision, leaveOn, newTeam, noticesOf, statusesOf } from './team';

// Each test starts on Monday 1 March 2027.
const server = await sharedServer();

const ask = (member, ...leave) => member.send('POST', '/leave/requests', leaveOn(...leave));
const request = async (member, ...leave) => member.post('/leave/requests', leaveOn(...leave));
const cancel = (member, { id }) => member.send('POST', `/leave/requests/${id}/cancel`);
const balancePath = ({ id }, year = 2027) => `/leave/balances/${id}/${year}`;
const usedBy = async (member, year) => (await member.get(balancePath(member, year))).used;
const waitingFor = (member) => member.list('/leave/requests?view=waiting');

describe('balances', () => {
  test('check 5: with 9.5 of 10 days used, one more is refused with what is left', async () => {
    const { hr, omar } = await newTeam(server);
    await hr.patch(balancePath(omar), { granted: 10, used: 9.5 });
    const message = 'The 2027 leave balance has 0.5 days left, and this request needs 1.';
    expect(await ask(omar, '2027-03-10')).toMatchObject(refusal(422, 'balance', { message }));
    expect(await omar.list('/leave/requests')).toEqual([]);
    expect(await ask(omar, '2027-03-10', '2027-03-10', { halfDay: true })).toMatchObject({
      status: 201,
      body: { days: 0.5, state: 'pending' },
    });
  });

  test('a new yearly grant reaches all whose grant was not set by hand, from this year on', async () => {
    const { hr, manager, omar, colleague } = await newTeam(server);
    expect(await omar.get(balancePath(omar))).toEqual({
      userId: omar.id,
      year: 2027,
      granted: 15,
      used: 0,
    });
    await hr.patch(balancePath(omar), { used: 2 });
    await hr.patch(balancePath(colleague), { granted: 15 });
    await approvedLeave(manager, hr, leaveOn('2026-12-31', '2027-01-01'));
    await hr.patch('/leave/settings', { yearlyGrant: 20 });
    expect(await hr.get(balancePath(colleague))).toMatchObject({ granted: 15 });
    expect(await hr.get(balancePath(manager))).toMatchObject({ granted: 20, used: 1 });
    expect(await hr.get(balancePath(manager, 2026))).toMatchObject({ granted: 15, used: 1 });
    expect(await omar.get(balancePath(omar))).toMatchObject({ granted: 20, used: 2 });
    expect(await omar.get(balancePath(omar, 2028))).toMatchObject({ granted: 20, used: 0 });
    expect(await omar.send('GET', balancePath(omar, '1e9'))).toMatchObject(refusal(422));
  });

  test('approval adds the days, cancelling returns them, and rejecting takes none', async () => {
    const { hr, manager, omar } = await newTeam(server);
    await hr.patch(balancePath(omar), { granted: 3.3, used: 0.3 });
    const leave = await request(omar, '2027-03-10', '2027-03-12', { type: 'sick' });
    await decision(manager, await request(omar, '2027-03-15'), 'rejected');
    expect(await usedBy(omar)).toBe(0.3);
    await decision(manager, leave);
    expect(await usedBy(omar)).toBe(3.3);
    expect(statusesOf(await atOnce(3, () => cancel(omar, leave)))).toEqual([200, 409, 409]);
    expect(await usedBy(omar)).toBe(0.3);
  });

  test('unpaid leave does not draw on the balance', async () => {
    const { hr, omar } = await newTeam(server);
    await hr.patch(balancePath(omar), { granted: 1, used: 2 });
    await approvedLeave(omar, hr, leaveOn('2027-03-10', '2027-03-11', { type: 'unpaid' }));
    expect(await usedBy(omar)).toBe(2);
    expect((await ask(omar, '2027-03-12', '2027-03-12', { type: 'other' })).status).toBe(422);
  });

  test('HR chooses the types that draw, and cancelling returns just what was taken', async () => {
    const { hr, omar } = await newTeam(server);
    const sick = (day) => leaveOn(day, day, { type: 'sick' });
    await hr.patch(balancePath(omar), { granted: 1 });
    const drawn = await approvedLeave(omar, hr, sick('2027-03-09'));
    expect((await omar.send('POST', '/leave/requests', sick('2027-03-10'))).status).toBe(422);

    expect(await hr.patch('/leave/settings', { drawsOnBalance: ['annual'] })).toEqual({
      yearlyGrant: 15,
      drawsOnBalance: ['annual'],
    });
    const free = await approvedLeave(omar, hr, sick('2027-03-10'));
    await cancel(omar, free);
    expect(await usedBy(omar)).toBe(1);
    await cancel(omar, drawn);
    expect(await usedBy(omar)).toBe(0);
  });

  test('leave over New Year draws on each year', async () => {
    const { hr, omar } = await newTeam(server);
    await hr.patch(balancePath(omar, 2028), { granted: 1 });
    expect(await ask(omar, '2027-12-29', '2028-01-04')).toMatchObject(
      refusal(422, 'balance', { year: 2028, left: 1 }),
    );
    const leave = await approvedLeave(omar, hr, leaveOn('2027-12-29', '2028-01-03'));
    expect([leave.days, await usedBy(omar), await usedBy(omar, 2028)]).toEqual([4, 3, 1]);
    await cancel(omar, leave);
    expect([await usedBy(omar), await usedBy(omar, 2028)]).toEqual([0, 0]);
  });

  test('approving one request many times at once counts once', async () => {
    const { hr, manager, omar } = await newTeam(server);
    const leave = await request(omar, '2027-03-10', '2027-03-11');
    const answers = await atOnce(4, (index) => decision(index % 2 ? hr : manager, leave));
    expect(statusesOf(answers)).toEqual([200, 409, 409, 409]);
    expect(await usedBy(omar)).toBe(2);
    expect(await noticesOf(omar, 'leave')).toHaveLength(1);
  });

  test('requests approved at once never overdraw the balance', async () => {
    const { hr, omar } = await newTeam(server);
    await hr.patch(balancePath(omar), { granted: 2 });
    const requests = await atOnce(4, (index) => request(omar, `2027-03-1${index + 5}`));
    const answers = await atOnce(4, (index) => decision(hr, requests[index]));
    expect(statusesOf(answers)).toEqual([200, 200, 422, 422]);
    expect(await usedBy(omar)).toBe(2);
    expect(await hr.list('/leave/requests?view=pending')).toHaveLength(2);
  });
});

describe('days', () => {
  test('weekends and holidays are free, as they stand at approval', async () => {
    const { hr, omar } = await newTeam(server);
    const holiday = (date) => hr.post('/holidays', { date, name: 'Works outing' });
    await holiday('2027-03-11');
    const leave = await request(omar, '2027-03-10', '2027-03-16');
    expect(leave.days).toBe(4);
    await holiday('2027-03-12');
    expect((await decision(hr, leave)).body.days).toBe(3);
    await holiday('2027-03-15');
    await cancel(omar, leave);
    expect(await usedBy(omar)).toBe(0);
    expect(await ask(omar, '2027-03-11', '2027-03-15')).toMatchObject(
      refusal(422, 'no_working_day'),
    );
  });

  test('a morning and an afternoon share a day, and nothing else does', async () => {
    const { hr, omar } = await newTeam(server);
    const half = (which, halfDay = true) => ['2027-03-10', '2027-03-10', { halfDay, half: which }];
    expect(await ask(omar, ...half('morning', false))).toMatchObject(refusal(422, 'invalid'));
    await approvedLeave(omar, hr, leaveOn(...half('morning')));
    expect(await ask(omar, ...half('morning'))).toMatchObject(refusal(422, 'overlap'));
    expect(await ask(omar, '2027-03-10')).toMatchObject(refusal(422, 'overlap'));
    await approvedLeave(omar, hr, leaveOn(...half('afternoon')));
    expect(await ask(omar, ...half(null))).toMatchObject(refusal(422, 'overlap'));
    expect(await usedBy(omar)).toBe(1);
  });

  test('a pending request can be withdrawn on its day, and after it', async () => {
    const { omar } = await newTeam(server);
    for (const day of ['2027-03-01', '2027-02-26']) {
      expect((await cancel(omar, await request(omar, day))).body.state).toBe('cancelled');
    }
  });

  test('a holiday inside approved leave gives the day back, and the person is told', async () => {
    const { hr, omar } = await newTeam(server);
    await hr.post('/holidays', { date: '2027-03-08', name: 'Known before' });
    const { id } = await approvedLeave(omar, hr, leaveOn('2027-03-08', '2027-03-12'));
    const cost = async () => [(await omar.get(`/leave/requests/${id}`)).days, await usedBy(omar)];
    await hr.post('/holidays', { date: '2027-03-10', name: 'Works outing' });
    expect(await cost()).toEqual([3, 3]);
    expect((await noticesOf(omar, 'leave'))[0]).toMatchObject({
      title: 'A holiday falls in your leave, so you get 1 day back',
      link: `/leave/requests/${id}`,
    });

    await hr.patch('/holidays/2027-03-10', { date: '2027-03-11' });
    expect(await cost()).toEqual([3, 3]);
    await hr.delete('/holidays/2027-03-11');
    expect(await cost()).toEqual([4, 4]);
    // Never more than the four days that were approved.
    await hr.delete('/holidays/2027-03-08');
    expect(await cost()).toEqual([4, 4]);
    expect(await noticesOf(omar, 'leave_recounted')).toHaveLength(2);
  });

  test('a region’s holiday is given back too', async () => {
    const { admin, hr, omar } = await newTeam(server, { country: 'GB' });
    await approvedLeave(omar, hr, leaveOn('2027-08-30', '2027-09-03'));
    await admin.patch('/workspace', { region: 'ENG' });
    expect(await usedBy(omar)).toBe(4);
  });

  test('an exit cuts leave at the last working day, and its reversal puts it back', async () => {
    const { hr, omar } = await newTeam(server);
    await approvedLeave(omar, hr, leaveOn('2027-03-03', '2027-03-09'));
    await approvedLeave(omar, hr, leaveOn('2027-03-15', '2027-03-16'));
    await request(omar, '2027-03-22');
    const standing = async () => [
      (await hr.get(balancePath(omar))).used,
      ...(await hr.list(`/leave/requests?userId=${omar.id}`)).map(
        ({ end, days, state }) => `${end} ${days} ${state}`,
      ),
    ];
    const before = await standing();
    const exit = { userId: omar.id, kind: 'exit', effective: '2027-03-05' };
    const { id } = await hr.post('/appointments', exit);
    expect(await standing()).toEqual(before);

    server.clock.set('2027-03-05T00:00:00Z');
    await server.runJobs();
    expect(await standing()).toEqual([
      2,
      '2027-03-22 1 cancelled',
      '2027-03-16 2 cancelled',
      '2027-03-04 2 approved',
    ]);
    await hr.post(`/appointments/${id}/reverse`);
    expect(await standing()).toEqual(before);
  });

  test('everyone sees who is off, and never the type or the reason', async () => {
    const { hr, manager, omar, colleague } = await newTeam(server);
    await approvedLeave(omar, hr, leaveOn('2027-03-08', '2027-03-10', { type: 'sick' }));
    await approvedLeave(omar, hr, leaveOn('2027-03-15'));
    await request(manager, '2027-03-10');
    expect(await colleague.list('/leave/away?from=2027-03-10&to=2027-03-14')).toEqual([
      { user: { id: omar.id, name: 'Omar Haddad' }, start: '2027-03-08', end: '2027-03-10' },
    ]);
  });

  test('impossible ranges are refused at the last day', async () => {
    const { admin } = await server.company();
    for (const leave of [
      ['2027-03-10', '2027-03-09'],
      ['2027-03-10', '2027-03-11', { halfDay: true }],
      ['2027-03-10', '2999-01-01'],
      ['2027-02-26', '2027-02-30'],
    ]) {
      expect(Object.keys((await ask(admin, ...leave)).body.fields)).toEqual(['end']);
    }
  });

  test('overlapping requests are refused, even at once, until the first is out of the way', async () => {
    const { admin } = await server.company();
    const answers = await atOnce(4, (index) => ask(admin, `2027-03-1${index}`, '2027-03-15'));
    expect(statusesOf(answers)).toEqual([201, 422, 422, 422]);
    expect(await ask(admin, '2027-03-15', '2027-03-17')).toMatchObject(refusal(422, 'overlap'));
    await cancel(admin, answers.find(({ status }) => status === 201).body);
    expect((await ask(admin, '2027-03-15', '2027-03-17')).status).toBe(201);
  });

  test('the requester may cancel until the first day begins in the workspace; then only HR', async () => {
    const { hr, manager, omar } = await newTeam(server, { timeZone: 'Asia/Seoul' });
    const leave = await approvedLeave(omar, manager, leaveOn('2027-03-02'));
    expect(await cancel(manager, leave)).toMatchObject(refusal(403));
    server.clock.set('2027-03-01T14:59:00Z');
    expect((await omar.get(`/leave/requests/${leave.id}`)).can.cancel).toBe(true);
    server.clock.set('2027-03-01T15:00:00Z');
    expect(await cancel(omar, leave)).toMatchObject(refusal(403));
    expect((await cancel(hr, leave)).body.state).toBe('cancelled');
    expect(await usedBy(omar)).toBe(0);
    expect((await noticesOf(manager, 'leave'))[0].kind).toBe('leave_cancelled');
  });

  test('other features learn only the days of approved leave', async () => {
    const { hr, omar } = await newTeam(server);
    await approvedLeave(omar, hr, leaveOn('2027-03-10', '2027-03-12', { type: 'sick' }));
    await approvedLeave(omar, hr, leaveOn('2027-03-22'));
    await request(omar, '2027-03-15');
    expect(
      await approvedAbsences(scopeOf(server.platform), [omar.id], '2027-03-12', '2027-03-21'),
    ).toEqual([{ userId: omar.id, start: '2027-03-10', end: '2027-03-12' }]);
  });
});

describe('who decides', () => {
  test('the manager; with none, another HR person; then an admin; never oneself', async () => {
    const { admin, hr, manager, omar, colleague } = await newTeam(server);
    for (const [requester, approver] of [
      [omar, manager],
      [colleague, hr],
      [hr, admin],
      [admin, hr],
    ]) {
      const leave = await request(requester, '2027-03-10');
      expect(leave).toMatchObject({ approverId: approver.id, can: { decide: false } });
      expect(await decision(requester, leave)).toMatchObject(refusal(403));
      expect(await approver.get('/leave/waiting')).toEqual({ count: 1 });
      expect((await decision(approver, leave)).body.state).toBe('approved');
    }
  });

  test('a lone admin decides their own, but only while nobody else could', async () => {
    const company = await server.company();
    const { admin } = company;
    expect((await approvedLeave(admin, admin, leaveOn('2027-03-09'))).state).toBe('approved');
    const leave = await request(admin, '2027-03-10');
    const hr = await company.hire('Hana Ito', { role: 'hr' });
    expect(await decision(admin, leave)).toMatchObject(refusal(403));
    expect(await waitingFor(hr)).toMatchObject([{ id: leave.id }]);

    const exit = { userId: hr.id, kind: 'exit', effective: '2027-03-01' };
    const { id } = await admin.post('/appointments', exit);
    expect(await waitingFor(admin)).toMatchObject([{ can: { decide: true } }]);
    await admin.post(`/appointments/${id}/reverse`);
    expect(await decision(admin, leave)).toMatchObject(refusal(403));
  });

  test('a pending request follows a new manager, and passes on from a leaver', async () => {
    const { hr, manager, omar, colleague } = await newTeam(server);
    const leave = await request(omar, '2027-03-10');
    await hr.patch(`/people/${colleague.id}`, { managerId: manager.id });
    await hr.patch(`/people/${omar.id}`, { managerId: colleague.id });
    expect(await decision(manager, leave)).toMatchObject(refusal(404));
    expect(await waitingFor(manager)).toEqual([]);
    expect(await noticesOf(colleague, 'leave')).toMatchObject([{ refId: leave.id }]);

    await hr.post('/appointments', { userId: colleague.id, kind: 'exit', effective: '2027-03-01' });
    expect(await waitingFor(manager)).toMatchObject([{ id: leave.id, can: { decide: true } }]);
  });

  test('reasons and balances are for the person, their manager, HR and admins', async () => {
    const { admin, hr, manager, omar, colleague } = await newTeam(server);
    const stranger = (await server.company()).admin;
    const leave = await request(omar, '2027-03-10', '2027-03-12', { type: 'sick' });
    const one = `/leave/requests/${leave.id}`;
    const read = (member) =>
      Promise.all(
        [one, `/leave/requests?userId=${omar.id}`, balancePath(omar)].map((path) =>
          member.send('GET', path),
        ),
      );
    for (const member of [omar, manager, hr, admin]) {
      expect(statusesOf(await read(member))).toEqual([200, 200, 200]);
    }
    for (const member of [colleague, stranger]) {
      const writes = [await decision(member, leave), await cancel(member, leave)];
      expect(statusesOf([...(await read(member)), ...writes])).toEqual([404, 404, 404, 404, 404]);
    }
    expect((await manager.send('GET', '/leave/requests?view=pending')).status).toBe(403);
    expect((await manager.send('PATCH', balancePath(omar), { granted: 99 })).status).toBe(403);
    expect((await stranger.send('PATCH', balancePath(omar), { granted: 99 })).status).toBe(404);

    const [notice] = await noticesOf(manager, 'leave');
    expect(notice).toMatchObject({ title: 'Omar Haddad asks for leave', link: one });
    expect(notice.body).toMatch(/^10\W+12 Mar 2027$/);
  });
});
