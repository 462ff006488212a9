import { SESSION_ENDED_CLOSE_CODE } from '@groupware/core/api';
import { describe, expect, test } from 'vitest';
import { employedIn } from '../src/features/appointments';
import { scopeOf } from '../src/platform/work';
import { refusal, sharedServer } from './support';

const server = await sharedServer();

/** It is 18:00 on 1 March 2027 in Seoul. */
async function office() {
  const company = await server.company({ timeZone: 'Asia/Seoul' });
  const { admin } = company;
  const omar = await company.hire('Omar Haddad');
  const attempt = (who, kind, effective, details) =>
    admin.send('POST', '/appointments', { userId: who.id, kind, effective, ...details });
  const appoint = (who, kind, effective, details) =>
    admin.post('/appointments', { userId: who.id, kind, effective, ...details });
  const profileOf = (who) => admin.get(`/people/${who.id}`);
  const manage = (manager, report) =>
    admin.patch(`/people/${report.id}`, { managerId: manager.id });
  return { company, admin, omar, attempt, appoint, profileOf, manage };
}

async function runJobsAt(instant) {
  server.clock.set(instant);
  await server.runJobs();
}

describe('an appointment', () => {
  test('applies at the start of its day in the workspace’s zone', async () => {
    const { admin, omar, appoint, profileOf } = await office();
    const sales = await admin.post('/departments', { name: 'Sales' });
    await appoint(omar, 'transfer', '2027-03-03', {
      newDepartmentId: sales.id,
      newPosition: 'Buyer',
    });
    expect(await admin.send('DELETE', `/departments/${sales.id}`)).toMatchObject(refusal(422));
    await runJobsAt('2027-03-02T14:59:59Z');
    expect(await profileOf(omar)).toMatchObject({ departmentId: null, position: null });
    await runJobsAt('2027-03-02T15:00:00Z');
    expect(await profileOf(omar)).toMatchObject({ departmentId: sales.id, position: 'Buyer' });
    expect(await omar.list('/appointments')).toMatchObject([
      {
        userId: omar.id,
        kind: 'transfer',
        effective: '2027-03-03',
        newDepartmentName: 'Sales',
        state: 'applied',
      },
    ]);
    expect(await omar.list('/notifications')).toMatchObject([{ kind: 'appointment' }]);
  });

  test('follows the workspace to another zone', async () => {
    const { admin, omar, appoint, profileOf } = await office();
    await appoint(omar, 'promotion', '2027-03-03', { newPosition: 'Lead' });
    await admin.patch('/workspace', { timeZone: 'America/New_York' });
    await runJobsAt('2027-03-03T04:59:00Z');
    expect((await profileOf(omar)).position).toBeNull();
    await runJobsAt('2027-03-03T05:00:00Z');
    expect((await profileOf(omar)).position).toBe('Lead');
  });

  test('applies at once if its day has begun, but never undoes a later one', async () => {
    const { admin, omar, appoint, profileOf } = await office();
    const sales = await admin.post('/departments', { name: 'Sales' });
    await appoint(omar, 'promotion', '2027-03-01', { newPosition: 'Lead' });
    await appoint(omar, 'hire', '2024-05-01', { newPosition: 'Intern', newDepartmentId: sales.id });
    expect(await profileOf(omar)).toMatchObject({ position: 'Lead', departmentId: sales.id });
    expect((await omar.list('/appointments?limit=1')).map(({ kind }) => kind)).toEqual([
      'promotion',
      'hire',
    ]);
  });

  test('never overrides a profile that was edited after its day', async () => {
    const { company, admin, appoint, profileOf } = await office();
    const [sales, design] = await Promise.all(
      ['Sales', 'Design'].map((name) => admin.post('/departments', { name })),
    );
    const lena = await company.hire('Lena Fischer', { departmentId: design.id });
    await admin.patch(`/people/${lena.id}`, { position: 'Head' });
    await appoint(lena, 'hire', '2018-01-08', { newDepartmentId: sales.id, newPosition: 'Intern' });
    await appoint(lena, 'promotion', '2019-06-01', { newPosition: 'Buyer' });
    expect(await profileOf(lena)).toMatchObject({ departmentId: design.id, position: 'Head' });

    // Recorded late, yet newer than the edit, and than each other.
    await runJobsAt('2027-03-10T00:00:00Z');
    await appoint(lena, 'promotion', '2027-03-04', { newPosition: 'Director' });
    await appoint(lena, 'promotion', '2027-03-08', { newPosition: 'Partner' });
    expect((await profileOf(lena)).position).toBe('Partner');
  });

  test('can be cancelled only before it applies', async () => {
    const { admin, omar, appoint, profileOf } = await office();
    const past = await appoint(omar, 'promotion', '2027-02-01', { newPosition: 'Lead' });
    const future = await appoint(omar, 'promotion', '2027-03-03', { newPosition: 'Head' });
    expect(await admin.send('POST', `/appointments/${past.id}/cancel`)).toMatchObject(refusal(422));
    expect(await admin.send('POST', `/appointments/${past.id}/reverse`)).toMatchObject(
      refusal(422),
    );
    expect(await admin.post(`/appointments/${future.id}/cancel`)).toMatchObject({
      state: 'cancelled',
    });
    await runJobsAt('2027-03-04T00:00:00Z');
    expect((await profileOf(omar)).position).toBe('Lead');
  });

  test('is refused with the field at fault', async () => {
    const { omar, attempt, appoint } = await office();
    const { admin: stranger } = await server.company();
    const fault = async (...details) => Object.keys((await attempt(...details)).body.fields);
    await appoint(omar, 'hire', '2027-01-04');
    expect(await fault(stranger, 'hire', '2027-03-01')).toEqual(['userId']);
    expect(await fault(omar, 'transfer', '2027-03-01')).toEqual(['newDepartmentId']);
    expect(await fault(omar, 'promotion', '2027-03-01', { newPosition: ' ' })).toEqual([
      'newPosition',
    ]);
    expect(await fault(omar, 'exit', '2027-01-04')).toEqual(['effective']);
    await appoint(omar, 'exit', '2027-04-01');
    expect(await fault(omar, 'exit', '2027-05-01')).toEqual(['userId']);
  });
});

describe('an exit', () => {
  test('ends sessions and sign-in, and takes the person out of search and pickers', async () => {
    const { company, admin, omar, appoint } = await office();
    const lena = await company.hire('Lena Fischer');
    await admin.patch(`/people/${omar.id}`, { mobile: '010-4821-7730' });
    await appoint(omar, 'exit', '2027-03-02');
    const socket = await omar.connect();
    expect((await omar.send('GET', '/me')).status).toBe(200);
    await runJobsAt('2027-03-01T15:00:00Z');
    expect(await socket.closed).toBe(SESSION_ENDED_CLOSE_CODE);
    expect(await omar.send('GET', '/me')).toMatchObject(refusal(401, 'session_invalid'));
    expect(await omar.signIn()).toMatchObject(refusal(401));
    expect(await lena.list('/people?q=omar')).toEqual([]);
    expect(await lena.get(`/people/${omar.id}`)).toMatchObject({ hasLeft: true, mobile: null });
    expect(await admin.list('/people?view=former')).toMatchObject([{ id: omar.id }]);
    expect(await admin.send('PATCH', `/people/${lena.id}`, { managerId: omar.id })).toMatchObject(
      refusal(422),
    );
  });

  test('passes reports to the manager; with none, to HR; then to an admin', async () => {
    const { company, admin, omar, appoint, profileOf, manage } = await office();
    const lena = await company.hire('Lena Fischer');
    const tom = await company.hire('Tom Okafor');
    const hana = await company.hire('Hana Sato', { role: 'hr' });
    await manage(lena, omar);
    await manage(tom, lena);
    for (const [leaver, successor] of [
      [lena, tom],
      [tom, hana],
      [hana, admin],
    ]) {
      await appoint(leaver, 'exit', '2027-03-01');
      expect((await profileOf(omar)).managerId).toBe(successor.id);
    }
  });

  test('forms no loop when the successor was under the leaver', async () => {
    const { company, omar, appoint, profileOf, manage } = await office();
    const lena = await company.hire('Lena Fischer');
    const hana = await company.hire('Hana Sato', { role: 'hr' });
    await manage(lena, omar);
    await manage(omar, hana);
    await appoint(lena, 'exit', '2027-03-01');
    expect([(await profileOf(omar)).managerId, (await profileOf(hana)).managerId]).toEqual([
      null,
      omar.id,
    ]);
  });

  test('is reversed: sign-in and the reports whom nobody has moved come back', async () => {
    const { company, admin, omar, appoint, profileOf, manage } = await office();
    const lena = await company.hire('Lena Fischer', { role: 'manager' });
    const tom = await company.hire('Tom Okafor');
    await manage(lena, omar);
    await manage(lena, tom);
    const exit = await appoint(lena, 'exit', '2027-03-01');
    await manage(omar, tom);
    expect(await admin.post(`/appointments/${exit.id}/reverse`)).toMatchObject({
      state: 'reversed',
    });
    expect(await lena.send('GET', '/me')).toMatchObject(refusal(401));
    expect((await lena.signIn()).body.user).toMatchObject({ role: 'manager', status: 'available' });
    expect([(await profileOf(omar)).managerId, (await profileOf(tom)).managerId]).toEqual([
      lena.id,
      omar.id,
    ]);
  });

  test('drops what was scheduled after it, but a later hire brings them back as an employee', async () => {
    const { company, admin, appoint, profileOf } = await office();
    const hana = await company.hire('Hana Sato', { role: 'hr' });
    await appoint(hana, 'promotion', '2027-03-03', { newPosition: 'Head' });
    const exit = await appoint(hana, 'exit', '2027-03-02');
    await appoint(hana, 'hire', '2027-03-10');
    expect(await admin.send('POST', `/appointments/${exit.id}/cancel`)).toMatchObject(
      refusal(422, 'followed'),
    );
    await runJobsAt('2027-03-05T00:00:00Z');
    await appoint(hana, 'hire', '2020-01-01');
    expect(await profileOf(hana)).toMatchObject({ hasLeft: true, position: null });
    await runJobsAt('2027-03-10T00:00:00Z');
    expect(await profileOf(hana)).toMatchObject({
      hasLeft: false,
      position: null,
      role: 'employee',
    });
  });

  test('cancels later appointments as it takes effect, until it is reversed', async () => {
    const { admin, omar, appoint } = await office();
    await appoint(omar, 'promotion', '2027-06-01', { newPosition: 'Head' });
    const exit = await appoint(omar, 'exit', '2027-03-01');
    const states = async () =>
      (await admin.list(`/appointments?userId=${omar.id}`)).map(({ state }) => state);
    expect(await states()).toEqual(['cancelled', 'applied']);
    await admin.post(`/appointments/${exit.id}/reverse`);
    expect(await states()).toEqual(['scheduled', 'reversed']);
  });

  test('is never left following another exit', async () => {
    const { admin, omar, appoint } = await office();
    await appoint(omar, 'exit', '2027-03-15');
    const rehire = await appoint(omar, 'hire', '2027-04-01');
    const second = await appoint(omar, 'exit', '2027-06-01');
    const cancel = ({ id }) => admin.send('POST', `/appointments/${id}/cancel`);
    expect(await cancel(rehire)).toMatchObject(refusal(422, 'followed'));
    expect([(await cancel(second)).status, (await cancel(rehire)).status]).toEqual([200, 200]);
  });

  test('of the last admin is refused, also when two are recorded at once', async () => {
    const { company, admin, attempt } = await office();
    expect(await attempt(admin, 'exit', '2027-04-01')).toMatchObject(refusal(422, 'last_admin'));
    const bo = await company.hire('Bo Lind', { role: 'admin' });
    const answers = await Promise.all([admin, bo].map((who) => attempt(who, 'exit', '2027-04-01')));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  test('is cancelled on its day if they have become the last admin', async () => {
    const { company, admin, appoint } = await office();
    const bo = await company.hire('Bo Lind', { role: 'admin' });
    await appoint(admin, 'exit', '2027-03-02');
    await admin.patch(`/people/${bo.id}`, { role: 'employee' });
    await runJobsAt('2027-03-02T00:00:00Z');
    expect(await admin.list('/appointments')).toMatchObject([{ state: 'cancelled' }]);
    expect((await admin.list('/notifications'))[0].title).toBe(
      'The exit of Ada Admin was cancelled',
    );
  });
});

test('employment in a month follows hires and exits, with a corrected hire day', async () => {
  const { company, omar, appoint } = await office();
  await appoint(omar, 'hire', '2026-10-01');
  await appoint(omar, 'hire', '2026-11-16');
  await appoint(omar, 'exit', '2027-02-01');
  await appoint(omar, 'hire', '2027-04-30');
  const omarIn = async (month) => {
    const employed = await employedIn(
      scopeOf(server.platform),
      { workspaceId: company.workspace.id },
      month,
    );
    expect(employed[0]).toMatchObject({
      user: { name: 'Ada Admin' },
      hiredOn: null,
      lastDay: null,
    });
    return employed[1] && [employed[1].hiredOn, employed[1].lastDay];
  };
  expect(await omarIn('2026-10')).toBeUndefined();
  expect(await omarIn('2026-11')).toEqual(['2026-11-16', null]);
  expect(await omarIn('2026-12')).toEqual([null, null]);
  expect(await omarIn('2027-01')).toEqual([null, '2027-01-31']);
  expect(await omarIn('2027-02')).toBeUndefined();
  expect(await omarIn('2027-04')).toEqual(['2027-04-30', null]);
});
