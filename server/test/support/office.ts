import { addMonths } from '@groupware/core/months';
import { addDays } from '@groupware/core/time';
import { approvedLeave, leaveOn } from '../hr/team';

/** Two workspaces with someone in every role, and a valid call for each route of the role table. */
export async function staffOffice(server) {
  const [company, other] = [await server.company(), await server.company()];
  const people = {
    self: await company.hire('Omar Haddad'),
    peer: await company.hire('Tom Okafor', { role: 'manager' }),
    manager: await company.hire('Lena Fischer', { role: 'manager' }),
    hr: await company.hire('Hana Sato', { role: 'hr' }),
    admin: company.admin,
    otherHr: await other.hire('Ivo Novak', { role: 'hr' }),
    otherAdmin: other.admin,
  };
  const { self, manager, hr } = people;
  await hr.patch(`/people/${self.id}`, { managerId: manager.id });
  await hr.patch(`/pay-profiles/${self.id}`, { baseMonthly: 1000 });
  const needs = needsOfRoutes(people, company);

  /** The arguments of `send` for a route, on a record that is made for the call. */
  async function prepare(route) {
    const { body, ...params } = (await needs[route]?.()) ?? {};
    const [method, pattern] = route.replace(/#.*/, '').split(' ');
    const values = { userId: self.id, year: 2027, month: '2027-02', ...params };
    return [method, pattern.replace(/:(\w+)/g, (_, name) => values[name]), body];
  }
  return { people, prepare };
}

function needsOfRoutes({ self, manager, hr }, company) {
  let count = 0;
  const sending = (body, make) => async () => ({ ...(await make?.()), body });
  const only = ({ id }) => ({ id });

  const person = () => only(self);
  const freshName = () => ({ name: `Team ${++count}` });
  const department = () => hr.post('/departments', freshName());
  const promotion = {
    userId: self.id,
    kind: 'promotion',
    effective: '2028-01-01',
    newPosition: 'Lead',
  };
  const appointment = () => hr.post('/appointments', promotion);
  const newcomer = async () => only(await company.hire(`Temp${++count}`));
  const exit = async () =>
    hr.post('/appointments', {
      userId: (await newcomer()).id,
      kind: 'exit',
      effective: '2027-03-01',
    });

  const draft = async () =>
    only(await self.post('/approvals', { title: 'Desk', approverIds: [manager.id] }));
  const submitted = async () => only(await self.post(`/approvals/${(await draft()).id}/submit`));

  const shift = { userId: self.id, date: '2027-03-01', inTime: '06:00', note: 'Forgot' };
  const attendance = () => hr.post('/attendance/corrections', { ...shift, outTime: '07:00' });

  const openShift = (date = '2027-02-01') => hr.post('/attendance/corrections', { ...shift, date });
  const proposal = { outTime: '15:00' };
  const proposed = async () =>
    self.post(`/attendance/${(await openShift()).id}/proposal`, proposal);

  // Each on a Monday of its own, since requests may not overlap.
  const dayOff = () => {
    const start = addDays('2027-03-01', 7 * ++count);
    return { type: 'unpaid', start, end: start };
  };
  const leave = () => self.post('/leave/requests', dayOff());

  const run = async () => {
    const month = addMonths('2027-01', -++count);
    await hr.post('/payroll/runs', { month });
    return { month, id: (await hr.list(`/payslips?month=${month}`))[0].id };
  };
  const published = async () => {
    const payslip = await run();
    await hr.post(`/payroll/runs/${payslip.month}/publish`);
    return payslip;
  };

  return {
    'PATCH /me': sending({ status: 'busy' }),
    'GET /people?view=former': exit,
    'GET /people/:id': person,
    'GET /people/:id/handover': person,
    'PATCH /people/:id': sending({ position: 'Buyer' }, person),
    'PATCH /people/:id#role': sending({ role: 'manager' }, newcomer),
    'POST /people/import': sending(Buffer.from('E-mail,Position\nomar@example.test,Buyer')),
    'GET /departments': department,
    'POST /departments': () => ({ body: freshName() }),
    'PATCH /departments/:id': async () => ({ ...(await department()), body: freshName() }),
    'DELETE /departments/:id': department,
    'PATCH /workspace': sending({ payDay: 20 }),

    'GET /appointments?userId=:userId': appointment,
    'GET /appointments?view=all': appointment,
    'POST /appointments': sending(promotion),
    'POST /appointments/:id/cancel': appointment,
    'POST /appointments/:id/reverse': exit,

    'POST /approvals': sending({ title: 'Desk' }),
    'GET /approvals?view=waiting': submitted,
    'GET /approvals/:id': submitted,
    'PATCH /approvals/:id': sending({ title: 'Chair' }, draft),
    'DELETE /approvals/:id': draft,
    'POST /approvals/:id/submit': draft,
    'POST /approvals/:id/withdraw': submitted,
    'POST /approvals/:id/decision': sending({ decision: 'approved' }, submitted),

    'GET /attendance?userId=:userId': attendance,
    'GET /attendance/forgotten': openShift,
    'GET /attendance/removed?month=:month&userId=:userId': async () =>
      hr.delete(`/attendance/${(await openShift('2027-02-10')).id}`),
    'POST /attendance/:id/proposal': sending(proposal, openShift),
    'POST /attendance/:id/accept': sending(proposal, proposed),
    'POST /attendance/corrections': sending({ ...shift, outTime: '08:00' }),
    'DELETE /attendance/:id': attendance,

    'PATCH /leave/balances/:userId/:year': sending({ granted: 20 }),
    'PATCH /leave/settings': sending({ yearlyGrant: 20 }),
    'POST /leave/requests': () => ({ body: dayOff() }),
    'GET /leave/away?from=2027-02-01&to=2027-02-01': () =>
      approvedLeave(self, hr, leaveOn('2027-02-01')),
    'GET /leave/requests?userId=:userId': leave,
    'GET /leave/requests?view=pending': leave,
    'GET /leave/requests/:id': leave,
    'POST /leave/requests/:id/decision': sending({ decision: 'approved' }, leave),
    'POST /leave/requests/:id/cancel': leave,

    'PATCH /pay-profiles/:userId': sending({ baseMonthly: 2000 }),
    'POST /payroll/runs': sending({ month: '2027-01' }),
    'PATCH /payroll/settings': sending({ unpaidBreakMin: 30 }),
    'GET /payroll/runs/:month': run,
    'POST /payroll/runs/:month/restore': sending({ userId: self.id }, run),
    'GET /payslips/:id/file': published,
    'GET /payslips/:id/file#draft': run,
    'POST /payslips/:id/write-off': run,
    'POST /payroll/runs/:month/publish': run,
    'GET /payslips?userId=:userId': published,
    'GET /payslips/:id': published,
    'GET /payslips/:id#draft': run,
    'PATCH /payslips/:id': sending({ base: 500, note: 'Joined late' }, run),
    'DELETE /payslips/:id': run,
    'POST /payslips/:id/reopen': published,
  };
}
