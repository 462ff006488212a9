import { addMonths, monthOf, yearOf } from '@groupware/core/months';
import { ask } from './steps';

export async function* clocking({ hr, manager, worker, day }) {
  const month = monthOf(day());
  const shift = yield ask(worker, 'POST /attendance/clock-in', { body: { lat: 52.5, lng: 13.4 } });
  yield ask(worker, 'GET /attendance/today');
  yield ask(manager, 'GET /attendance/present');
  yield ask(worker, 'POST /attendance/clock-out');
  yield ask(worker, 'GET /attendance', { query: { month: addMonths(monthOf(day()), -1) } });
  yield ask(hr, 'GET /attendance/forgotten');
  const past = { userId: worker.id, date: day(-3), inTime: '08:00', note: 'Forgot' };
  const { id } = yield ask(hr, 'POST /attendance/corrections', {
    body: { ...past, outTime: '18:00' },
  });
  await hr.post('/attendance/corrections', past);
  yield ask(worker, 'POST /attendance/:id/proposal', { id, body: { outTime: '17:00' } });
  await worker.post(`/attendance/${id}/proposal`, { outTime: '17:00' });
  yield ask(hr, 'POST /attendance/:id/accept', { id, body: { outTime: '17:00' } });
  yield ask(hr, 'DELETE /attendance/:id', { id: shift.id });
  yield ask(worker, 'GET /attendance/removed', { query: { month } });
  yield ask(worker, 'GET /attendance/total', { query: { month } });
  yield ask(hr, 'GET /attendance/export', { query: { month } });
}

export async function* takingLeave({ hr, manager, worker, day }) {
  const balance = { userId: worker.id, year: String(yearOf(day())) };
  yield ask(worker, 'GET /leave/settings');
  yield ask(hr, 'PATCH /leave/settings', { body: { yearlyGrant: 25 } });
  yield ask(hr, 'PATCH /leave/balances/:userId/:year', {
    ...balance,
    body: { granted: 28, used: 0 },
  });
  yield ask(worker, 'GET /leave/balances/:userId/:year', balance);
  const { id } = yield ask(worker, 'POST /leave/requests', {
    body: { type: 'annual', start: day(10), end: day(16), reason: 'Hiking' },
  });
  yield ask(worker, 'GET /leave/requests');
  yield ask(manager, 'GET /leave/requests#waiting', { query: { view: 'waiting' } });
  yield ask(hr, 'GET /leave/requests#pending', { query: { view: 'pending' } });
  yield ask(manager, 'GET /leave/waiting');
  yield ask(manager, 'GET /leave/requests/:id', { id });
  yield ask(manager, 'POST /leave/requests/:id/decision', { id, body: { decision: 'approved' } });
  yield ask(hr, 'GET /leave/away', { query: { from: day(), to: day(30) } });
  yield ask(worker, 'GET /holidays/regions');
  yield ask(worker, 'POST /leave/requests/:id/cancel', { id });
}

export async function* preparingPay({ hr, worker, day }) {
  const userId = worker.id;
  const month = addMonths(monthOf(day()), -1);
  yield ask(hr, 'GET /payroll/status');
  yield ask(hr, 'PATCH /pay-profiles/:userId', {
    userId,
    body: { baseMonthly: 420_000, hourlyOvertimeRate: 3000, deductionRate: 0.2 },
  });
  yield ask(worker, 'GET /pay-profiles/:userId', { userId });
  yield ask(worker, 'GET /pay-profiles/:userId/history', { userId });
  yield ask(hr, 'PATCH /payroll/settings', { body: { unpaidBreakMin: 30 } });
  yield ask(hr, 'GET /payroll/settings');
  yield ask(hr, 'POST /payroll/runs', { body: { month } });
  yield ask(hr, 'GET /payroll/runs/:month', { month });
  yield ask(hr, 'GET /payroll/runs/:month/export', { month });
  const [{ id, userId: owner }] = (yield ask(hr, 'GET /payslips#month', { query: { month } }))
    .items;
  yield ask(hr, 'GET /payslips/:id#draft', { id });
  yield ask(hr, 'PATCH /payslips/:id', { id, body: { base: 200_000, note: 'Joined late' } });
  yield ask(hr, 'POST /payslips/:id/write-off', { id });
  yield ask(hr, 'DELETE /payslips/:id', { id });
  yield ask(hr, 'POST /payroll/runs/:month/restore', { month, body: { userId: owner } });
}

export async function* paying({ hr, worker, day, serial }) {
  // A month is published once, so each day takes an earlier one.
  const month = addMonths(monthOf(day()), -1 - serial('month'));
  await hr.post('/payroll/runs', { month });
  yield ask(hr, 'POST /payroll/runs/:month/publish', { month });
  const [{ id }] = (yield ask(worker, 'GET /payslips')).items;
  yield ask(hr, 'GET /payslips#all');
  yield ask(hr, 'GET /payslips#one person', { query: { userId: worker.id, month } });
  yield ask(worker, 'GET /payslips/:id', { id });
  yield ask(worker, 'GET /payslips/:id/file', { id });
  const correction = yield ask(hr, 'POST /payslips/:id/reopen', { id });
  await hr.delete(`/payslips/${correction.id}`);
}
