import { describe, expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from '../support';
import { flagsByName, MONTH, newPayroll, RATES, unpaid } from './payrollTeam';
import { approvedLeave, leaveOn, noticesOf, setDay, statusesOf } from './team';

const server = await sharedServer();

describe('the calculation', () => {
  test('check 8: two unpaid days and a tenth in deductions leave 1,780,000', async () => {
    const { manager, omar, run, publish } = await newPayroll(server);
    await approvedLeave(omar, manager, unpaid('2027-02-10', '2027-02-11'));
    await run();
    expect(await omar.list('/payslips')).toEqual([]);
    await publish();
    expect(await omar.list('/payslips')).toMatchObject([
      {
        month: MONTH,
        base: 2_200_000,
        overtime: 0,
        unpaidLeaveDeduction: 200_000,
        deductions: 220_000,
        net: 1_780_000,
        state: 'published',
      },
    ]);
  });

  test('overtime is the minutes beyond eight hours on each clock-in day', async () => {
    const { hr, omar, run, payslip } = await newPayroll(server, { timeZone: 'Asia/Seoul' });
    for (const day of [
      ['2027-01-31', '14:00', '02:00'],
      ['2027-02-01', '09:00', '17:01'],
      ['2027-02-02', '09:00', '12:00'],
      ['2027-02-03', '09:00', null],
      ['2027-02-28', '20:00', '05:30'],
      ['2027-03-01', '06:00', '17:00'],
    ]) {
      expect((await setDay(hr, omar, ...day)).status).toBe(200);
    }
    await run();
    expect(await payslip()).toMatchObject({
      overtimeMinutes: 91,
      overtime: 22_750,
      deductions: 222_275,
      net: 2_000_475,
    });
  });

  test('only the month’s approved unpaid working days are docked', async () => {
    const { hr, omar, run, payslip } = await newPayroll(server);
    await approvedLeave(omar, hr, unpaid('2027-02-26', '2027-03-02'));
    await approvedLeave(omar, hr, unpaid('2027-02-01', '2027-02-01', { halfDay: true }));
    await approvedLeave(omar, hr, leaveOn('2027-02-02'));
    await omar.post('/leave/requests', unpaid('2027-02-03'));
    const { id } = await approvedLeave(omar, hr, unpaid('2027-02-04'));
    await hr.post(`/leave/requests/${id}/cancel`);
    await Promise.all([run(), run('2027-03')]);
    expect(await payslip()).toMatchObject({ unpaidDays: 1.5, unpaidLeaveDeduction: 150_000 });
    expect(await payslip('2027-03')).toMatchObject({ unpaidDays: 2 });
  });
});

describe('a run', () => {
  test('covers those employed that month, lists those without pay items, and flags', async () => {
    const { company, hr, manager, omar, colleague, setPay, run } = await newPayroll(server);
    const [gone, future] = await Promise.all([company.hire('Gus Left'), company.hire('Fay Soon')]);
    for (const member of [manager, colleague, gone, future]) await setPay(member);
    for (const [{ id: userId }, kind, effective] of [
      [manager, 'hire', '2027-02-15'],
      [colleague, 'exit', '2027-02-20'],
      [gone, 'exit', '2027-02-01'],
      [future, 'hire', '2027-03-01'],
    ]) {
      await hr.post('/appointments', { userId, kind, effective });
    }
    await setDay(hr, manager, '2027-02-16', '08:00', '20:00');
    await setDay(hr, colleague, '2027-02-16', '08:00', null);
    await setDay(hr, omar, '2027-02-06', '08:00', '20:01');
    await setPay(omar, { deductionRate: 0.2 });
    await approvedLeave(omar, hr, unpaid('2027-02-01', '2027-02-28'));

    const review = await run();
    expect(review).toMatchObject({
      drafts: 3,
      published: 0,
      withoutProfile: [{ name: 'Ada Admin' }, { name: 'Hana Ito' }],
    });
    expect(flagsByName(review)).toEqual({
      'Chen Wei': ['forgotten_clock_out', 'exited'],
      'Mia Berg': ['hired'],
      'Omar Haddad': ['negative_net', 'long_day'],
    });
  });

  test('again replaces drafts, and never a published payslip', async () => {
    const { hr, omar, colleague, setPay, run, review, publish, payslip } = await newPayroll(server);
    await run();
    await setPay(omar, { baseMonthly: 3_000_000 });
    expect(flagsByName(await review())).toEqual({ 'Omar Haddad': ['rates_changed'] });
    await atOnce(3, () => run());
    await atOnce(3, () => publish());
    expect(await hr.list('/payslips')).toMatchObject([{ net: 2_700_000, state: 'published' }]);
    expect(await noticesOf(omar, 'payslip')).toMatchObject([
      { title: 'Your payslip for February 2027 is ready', body: '', link: '/payroll/mine/2027-02' },
    ]);

    const published = await payslip();
    await setPay(omar, { baseMonthly: 1 });
    await setPay(colleague);
    expect(await review()).toMatchObject({ notYetRun: 1, flagged: [] });
    expect(await run()).toMatchObject({ drafts: 1, published: 1, totalNet: 4_680_000 });
    expect(await payslip()).toEqual(published);
    expect(await hr.send('POST', '/payroll/runs/2027-01/publish')).toMatchObject(
      refusal(422, 'not_run'),
    );
  });

  test('keeps a base that HR changed, which needs a note and a draft', async () => {
    const { hr, omar, run, publish, payslip } = await newPayroll(server);
    await run();
    const path = `/payslips/${(await payslip()).id}`;
    const change = { base: 1_100_000, note: 'Half a month' };
    expect((await hr.send('PATCH', path, { ...change, note: ' ' })).status).toBe(422);
    expect(await hr.patch(path, change)).toMatchObject({ deductions: 110_000, net: 990_000 });
    await approvedLeave(omar, hr, unpaid('2027-02-22'));
    await run();
    expect(await hr.get(path)).toMatchObject({ baseNote: 'Half a month', net: 890_000 });
    await publish();
    expect(await hr.send('PATCH', path, change)).toMatchObject(refusal(422, 'published'));
    expect(await hr.send('DELETE', path)).toMatchObject(refusal(422, 'published'));
  });

  test('a published payslip is flagged by later changes, and can be corrected', async () => {
    const { hr, omar, setPay, run, review, publish, payslip } = await newPayroll(server);
    await run();
    await publish();
    const first = await payslip();
    const reopen = () => hr.send('POST', `/payslips/${first.id}/reopen`);
    const { id: leaveId } = await approvedLeave(omar, hr, unpaid('2027-02-22'));
    expect(flagsByName(await review())).toEqual({ 'Omar Haddad': ['time_changed'] });
    await hr.post(`/leave/requests/${leaveId}/cancel`);
    expect((await review()).flagged).toEqual([]);
    await setDay(hr, omar, '2027-02-23', '09:00', '19:00');
    expect((await hr.get(`/payslips/${first.id}`)).flags).toEqual(['time_changed']);
    expect((await omar.get(`/payslips/${first.id}`)).flags).toEqual([]);

    await hr.delete(`/payslips/${(await reopen()).body.id}`);
    await setPay(omar, { baseMonthly: 9_000_000 });
    const drafts = await atOnce(3, reopen);
    expect(new Set(drafts.map(({ body }) => body.id)).size).toBe(1);
    expect(await review()).toMatchObject({ drafts: 1, published: 0, totalNet: 2_007_000 });
    expect(await omar.list('/payslips')).toEqual([first]);

    await publish();
    expect(await omar.list('/payslips')).toMatchObject([{ net: 2_007_000, replacesId: first.id }]);
    expect(await omar.get(`/payslips/${first.id}`)).toMatchObject({ ...first, replaced: true });
    expect((await noticesOf(omar, 'payslip'))[0].kind).toBe('payslip_corrected');
    expect(await reopen()).toMatchObject(refusal(409));
  });
});

describe('pay items and privacy', () => {
  test('only HR sees or sets someone else’s pay', async () => {
    const { admin, hr, manager, omar, colleague, run, publish, payslip } = await newPayroll(server);
    const stranger = await (await server.company()).hire('Sam Other', { role: 'hr' });
    await run();
    const [one, profile] = [`/payslips/${(await payslip()).id}`, `/pay-profiles/${omar.id}`];
    expect(await omar.send('GET', one)).toMatchObject(refusal(404));
    expect(await omar.list('/payslips?state=draft')).toEqual([]);
    await publish();
    for (const member of [omar, hr]) {
      expect(await member.get(profile)).toEqual({ userId: omar.id, ...RATES });
    }
    expect((await omar.send('PATCH', profile, RATES)).status).toBe(403);

    for (const member of [admin, manager, colleague, stranger]) {
      const denied = member === stranger ? 404 : 403;
      expect(await member.list(`/payslips?month=${MONTH}&userId=${omar.id}`)).toEqual([]);
      expect(await member.list('/payslips')).toEqual([]);
      expect(await member.send('GET', one)).toMatchObject(refusal(404));
      const answers = await Promise.all([
        member.send('GET', profile),
        member.send('PATCH', profile, RATES),
        member.send('POST', `${one}/reopen`),
      ]);
      expect(statusesOf(answers)).toEqual([denied, denied, denied]);
    }
    expect((await admin.send('GET', `/payroll/runs/${MONTH}`)).status).toBe(403);
    expect(await stranger.get(`/payroll/runs/${MONTH}`)).toMatchObject({ totalNet: 0 });
  });

  test('pay items are whole amounts and a rate up to 1, starting with a base', async () => {
    const { hr, colleague } = await newPayroll(server);
    const path = `/pay-profiles/${colleague.id}`;
    for (const rates of [
      { deductionRate: 0.1 },
      { baseMonthly: 10.5 },
      { baseMonthly: -1 },
      { baseMonthly: 1e16 },
      { baseMonthly: 1, deductionRate: 10 },
    ]) {
      expect(await hr.send('PATCH', path, rates)).toMatchObject(refusal(422, 'invalid'));
    }
    expect(await hr.send('GET', path)).toMatchObject(refusal(404, 'no_pay_profile'));
    expect((await hr.send('GET', '/payroll/runs/2027-13')).status).toBe(422);
  });

  test('the currency’s decimals are fixed once someone has pay items', async () => {
    const company = await server.company();
    const { admin } = company;
    await admin.patch('/workspace', { currency: 'EUR' });
    expect(await admin.get('/payroll/status')).toEqual({ hasHr: false });
    const hr = await company.hire('Hana Ito', { role: 'hr' });
    expect(await admin.get('/payroll/status')).toEqual({ hasHr: true });
    await hr.patch(`/pay-profiles/${hr.id}`, RATES);
    await hr.post('/payroll/runs', { month: MONTH });
    for (const currency of ['JPY', null]) {
      expect(await admin.send('PATCH', '/workspace', { currency })).toMatchObject(
        refusal(422, 'currency_fixed'),
      );
    }
    await admin.patch('/workspace', { currency: 'USD' });
    expect(await hr.list('/payslips')).toMatchObject([{ currency: 'EUR' }]);
  });
});
