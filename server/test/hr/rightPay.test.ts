import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { refusal, sharedServer } from '../support';
import { flagsByName, MONTH, newPayroll, RATES, unpaid } from './payrollTeam';
import { approvedLeave, setDay } from './team';

// Each test starts on Monday 1 March 2027.
const server = await sharedServer();

const POUNDS = { baseMonthly: 220_000, hourlyOvertimeRate: 1500, deductionRate: 0.1 };

async function inPounds() {
  const team = await newPayroll(server, { currency: 'GBP' });
  await team.setPay(team.omar, POUNDS);
  return team;
}

const textOf = async (member, path) => (await member.send('GET', path)).bytes.toString();
const sheetOf = async (member, path) =>
  parse(await textOf(member, path), { bom: true, columns: true });

describe('what is docked', () => {
  test('no day after an exit, even one that is only scheduled', async () => {
    const { hr, omar, run, payslip } = await inPounds();
    await approvedLeave(omar, hr, unpaid('2027-03-03', '2027-03-05'));
    await approvedLeave(omar, hr, unpaid('2027-03-15', '2027-03-19'));
    await hr.post('/appointments', { userId: omar.id, kind: 'exit', effective: '2027-03-05' });
    await run('2027-03');
    // 3 and 4 March: £2,200 − 2 × £100 − £220
    expect(await payslip('2027-03')).toMatchObject({ unpaidDays: 2, net: 178_000 });
  });

  test('no holiday that was added inside unpaid leave', async () => {
    const { hr, omar, run, payslip } = await inPounds();
    await approvedLeave(omar, hr, unpaid('2027-02-08', '2027-02-12'));
    await hr.post('/holidays', { date: '2027-02-10', name: 'Works outing' });
    await run();
    expect(await payslip()).toMatchObject({ unpaidDays: 4, unpaidLeaveDeduction: 40_000 });
  });

  test('a net below zero is not published until it is written off', async () => {
    const { hr, omar, run, publish, payslip } = await inPounds();
    await approvedLeave(omar, hr, unpaid('2026-12-01', '2026-12-30'));
    await run('2026-12');
    const { id, net } = await payslip('2026-12');
    // £2,200 − 22 × £100 − £220
    expect(net).toBe(-22_000);
    const publishing = () => hr.send('POST', '/payroll/runs/2026-12/publish');
    const message = expect.stringContaining('Omar Haddad');
    expect(await publishing()).toMatchObject(refusal(422, 'negative_net', { message }));
    expect(await hr.post(`/payslips/${id}/write-off`)).toMatchObject({ writeOff: 22_000, net: 0 });

    // One more day is one more than HR has forgiven.
    await approvedLeave(omar, hr, unpaid('2026-12-31'));
    await run('2026-12');
    expect(await payslip('2026-12')).toMatchObject({ writeOff: 22_000, net: -10_000 });
    expect((await publishing()).status).toBe(422);
    // £2,700 − 23 × £100 − £270 leaves nothing to forgive.
    await hr.patch(`/payslips/${id}`, { base: 270_000, note: 'Bonus' });
    await publish('2026-12');
    expect(await omar.list('/payslips')).toMatchObject([{ writeOff: 0, net: 13_000 }]);
  });
});

describe('pay items', () => {
  test('a raise stays out of a published month, also when that is reopened and run again', async () => {
    const { hr, omar, colleague, setPay, run, publish, payslip } = await inPounds();
    await run('2027-01');
    await publish('2027-01');
    await setPay(omar, { baseMonthly: 280_000 });
    await hr.post(`/payslips/${(await payslip('2027-01')).id}/reopen`);
    await setPay(colleague, POUNDS);
    // Twice £2,200 − £220
    expect(await run('2027-01')).toMatchObject({ drafts: 2, totalNet: 396_000, flagged: [] });
    await run();
    expect(await payslip()).toMatchObject({ base: 280_000, net: 252_000 });
    expect(await omar.get(`/pay-profiles/${omar.id}/history`)).toMatchObject({
      defaultFrom: MONTH,
      changes: [
        { from: null, ...RATES },
        { from: null, ...POUNDS },
        { from: MONTH, baseMonthly: 280_000, deductionRate: null, by: { name: 'Hana Ito' } },
      ],
    });
  });

  test('a backdated change is shown on the next run, and leaves a later raise alone', async () => {
    const { hr, omar, setPay, run, publish, payslip } = await inPounds();
    await run('2027-01');
    await publish('2027-01');
    await setPay(omar, { baseMonthly: 300_000, from: '2027-03' });
    expect((await run()).flagged).toEqual([]);
    await setPay(omar, { baseMonthly: 240_000, deductionRate: 0.2, from: '2027-01' });
    const { flagged } = await run('2027-03');
    expect(flagged).toMatchObject([{ month: '2027-01', flags: ['rates_changed'] }]);
    // £3,000 and £2,400, each less a fifth
    expect((await payslip('2027-03')).net).toBe(240_000);
    expect((await hr.post(`/payslips/${flagged[0].id}/reopen`)).net).toBe(192_000);
  });

  test('with nothing published, a change is for all months, and only of what it names', async () => {
    const { omar, setPay, run, payslip } = await inPounds();
    await setPay(omar, { baseMonthly: 300_000, deductionRate: 0.3, from: MONTH });
    await setPay(omar, { deductionRate: 0.2 });
    await run();
    expect(await payslip()).toMatchObject({ base: 300_000, net: 240_000 });
  });

  test('a first currency keeps every figure, and a past total keeps its currency', async () => {
    const { admin, hr, omar, setPay, run, review, publish, payslip } = await newPayroll(server);
    await setPay(omar, { baseMonthly: 2500 });
    await run('2027-01');
    await publish('2027-01');
    await run();
    await hr.patch(`/payslips/${(await payslip()).id}`, { base: 1000, note: 'Part' });
    await admin.patch('/workspace', { currency: 'GBP' });
    expect(await omar.get(`/pay-profiles/${omar.id}`)).toMatchObject({ baseMonthly: 250_000 });
    expect(await run()).toMatchObject({ totals: [{ currency: 'GBP', net: 90_000 }], flagged: [] });
    await publish();

    await admin.patch('/workspace', { currency: 'USD' });
    await hr.post(`/payslips/${(await payslip()).id}/reopen`);
    expect((await run()).totals).toEqual([{ currency: 'GBP', net: 90_000 }]);
    expect((await review('2027-01')).totals).toEqual([{ currency: null, net: 2250 }]);
  });
});

describe('a run', () => {
  test('is refused for a month that has not begun in the workspace', async () => {
    const { hr } = await newPayroll(server, { timeZone: 'Asia/Seoul' });
    const running = () => hr.send('POST', '/payroll/runs', { month: '2027-03' });
    server.clock.set('2027-02-28T14:59:00Z');
    const message = 'March 2027 has not begun yet.';
    expect(await running()).toMatchObject(refusal(422, 'not_begun', { message }));
    server.clock.set('2027-02-28T15:00:00Z');
    expect((await running()).status).toBe(201);
  });

  test('shows overtime entered for any published month, until that is corrected', async () => {
    const { hr, omar, run, publish } = await inPounds();
    for (const month of ['2027-01', MONTH]) {
      await run(month);
      await publish(month);
    }
    await setDay(hr, omar, '2027-01-28', '09:00', '19:00');
    const { flagged } = await run('2027-03');
    expect(flagged).toMatchObject([{ month: '2027-01', flags: ['time_changed'] }]);
    // (£2,200 + 2 × £15) less a tenth
    expect((await hr.post(`/payslips/${flagged[0].id}/reopen`)).net).toBe(200_700);
    expect((await run('2027-03')).flagged).toHaveLength(1);
    await publish('2027-01');
    expect((await run('2027-03')).flagged).toEqual([]);
  });

  test('leaves a discarded draft out, until HR asks for it', async () => {
    const { hr, omar, run, payslip } = await inPounds();
    await run();
    await hr.delete(`/payslips/${(await payslip()).id}`);
    expect(await run()).toMatchObject({ drafts: 0, notYetRun: 0, discarded: [{ id: omar.id }] });
    expect(await run('2027-03')).toMatchObject({ drafts: 1 });
    expect(await hr.post(`/payroll/runs/${MONTH}/restore`, { userId: omar.id })).toMatchObject({
      drafts: 1,
      discarded: [],
    });
  });

  test('takes the unpaid break off days of over six hours, but not in a published month', async () => {
    const { hr, omar, run, review, publish, payslip } = await inPounds();
    await setDay(hr, omar, '2027-01-11', '09:00', '18:00');
    await setDay(hr, omar, '2027-02-08', '09:00', '18:00');
    await setDay(hr, omar, '2027-02-09', '09:00', '19:30');
    await setDay(hr, omar, '2027-02-10', '09:00', '15:00');
    expect(await run('2027-01')).toMatchObject({ isBreakSet: false });
    await publish('2027-01');
    await hr.patch('/payroll/settings', { unpaidBreakMin: 60 });

    expect(await run()).toMatchObject({ isBreakSet: true, flagged: [] });
    expect(await payslip()).toMatchObject({ overtimeMinutes: 90, overtime: 2250 });
    // 8 h + 9 h 30 min + 6 h
    expect(await omar.get(`/attendance/total?month=${MONTH}`)).toEqual({
      days: 3,
      workedMinutes: 1410,
      overtimeMinutes: 90,
      unpaidBreakMin: 60,
    });
    const { id } = await hr.post(`/payslips/${(await payslip('2027-01')).id}/reopen`);
    await run('2027-01');
    expect(await hr.get(`/payslips/${id}`)).toMatchObject({ state: 'draft', overtime: 1500 });
    await hr.patch('/payroll/settings', { unpaidBreakMin: 30 });
    expect(flagsByName(await review())).toEqual({ 'Omar Haddad': ['time_changed'] });
  });
});

describe('taking it out', () => {
  test('payroll and attendance export as CSV, with amounts as numbers and names as text', async () => {
    const { hr, omar, run } = await inPounds();
    await hr.patch(`/people/${omar.id}`, { name: '=Omar, Jr' });
    await approvedLeave(omar, hr, unpaid('2026-12-01', '2026-12-30'));
    await setDay(hr, omar, '2026-12-31', '20:00', '04:30');
    await run('2026-12');
    // £2,200 + £7.50 − £2,200 − £220.75
    expect(await sheetOf(hr, '/payroll/runs/2026-12/export')).toMatchObject([
      { Name: "'=Omar, Jr", State: 'draft', Base: '2200.00', Overtime: '7.50', Net: '-213.25' },
    ]);
    expect(await sheetOf(hr, '/attendance/export?month=2026-12')).toMatchObject([
      { Name: "'=Omar, Jr", Date: '2026-12-31', 'Clock-out': '04:30', 'Overtime minutes': '30' },
    ]);
  });

  test('HR saves a leaver’s last payslip as a file, in which text stays text', async () => {
    const { hr, omar, run, publish, payslip } = await inPounds();
    await run();
    const { id } = await payslip();
    await hr.patch(`/payslips/${id}`, { base: 110_000, note: '<b>반달</b>' });
    await publish();
    await hr.post('/appointments', { userId: omar.id, kind: 'exit', effective: '2027-02-15' });
    const page = await textOf(hr, `/payslips/${id}/file`);
    for (const part of ['February 2027', 'Omar Haddad', '£990.00', '&lt;b&gt;반달']) {
      expect(page).toContain(part);
    }
  });
});

test('the audit log says who changed pay, hours, balances, exits and names, with no amount', async () => {
  const { admin, hr, omar, run, payslip } = await newPayroll(server);
  await run();
  await hr.patch(`/payslips/${(await payslip()).id}`, { base: 1_234_567, note: 'Part' });
  await setDay(hr, omar, '2027-02-08', '09:00', '18:00');
  await hr.patch(`/leave/balances/${omar.id}/2027`, { granted: 20 });
  await hr.post('/appointments', { userId: omar.id, kind: 'exit', effective: '2027-06-01' });
  await hr.patch(`/people/${omar.id}`, { name: 'Omar Berg' });
  const log = (await admin.list('/security/log')).filter(({ user }) => user?.id === omar.id);
  expect(log.map(({ kind, detail, by }) => [kind, detail, by.id]).reverse()).toEqual([
    ['pay_changed', null, hr.id],
    ['payslip_changed', MONTH, hr.id],
    ['attendance_corrected', '2027-02-08', hr.id],
    ['balance_changed', '2027', hr.id],
    ['exit_recorded', '2027-06-01', hr.id],
    ['name_changed', 'Omar Haddad', hr.id],
  ]);
  expect(JSON.stringify(log)).not.toMatch(/1234567|2200000/);
});
