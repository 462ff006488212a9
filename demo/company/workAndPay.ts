import type { NewLeaveRequest } from '@groupware/core/leave';
import { addMonths, daysOfMonth, monthOf, yearOf } from '@groupware/core/months';
import type { Account } from '../accounts';
import type { Office } from './office';

export async function seedAppointments({ people, leaver, departments, workday }: Office) {
  const { hana, omar, jonas } = people;
  const appoint = ({ id }: Account, kind: string, effective: string, changes = {}) =>
    hana.post('/appointments', { userId: id, kind, effective, ...changes });

  await appoint(omar, 'hire', workday(-400), { newDepartmentId: departments.design });
  await appoint(omar, 'promotion', workday(-60), { newPosition: 'Senior product designer' });
  await appoint(jonas, 'promotion', workday(15), { newPosition: 'Boat builder' });
  await appoint(leaver, 'exit', workday(-100));
}

export async function seedAttendance({ people, yard, workday }: Office) {
  const { hana, lena, omar, tom, minji } = people;
  // Past days can only be entered as corrections.
  const note = 'From the paper timesheet';
  const enter = ({ id }: Account, daysAgo: number, inTime: string, outTime: string) =>
    hana.post('/attendance/corrections', {
      userId: id,
      date: workday(-daysAgo),
      inTime,
      outTime,
      note,
    });

  await enter(omar, 3, '09:05', '17:00');
  await enter(omar, 2, '08:50', '18:20');
  await enter(omar, 1, '09:10', '17:10');
  await enter(lena, 1, '08:30', '17:45');
  await enter(tom, 1, '07:00', '16:30');

  await tom.post('/attendance/clock-in', yard);
  await minji.post('/attendance/clock-in', {});
}

export async function seedLeave({ people, today, workday }: Office) {
  const { hana, lena, omar, priya, tom, jonas } = people;
  const ask = (person: Account, request: NewLeaveRequest) =>
    person.post('/leave/requests', request);
  const approve = ({ id }: { id: string }) =>
    lena.post(`/leave/requests/${id}/decision`, { decision: 'approved' });

  await approve(await ask(omar, { type: 'annual', start: workday(13), end: workday(15) }));
  await approve(await ask(priya, { type: 'annual', start: workday(7), end: workday(8) }));
  const dentist = { start: workday(6), end: workday(6), halfDay: true, reason: 'Dentist' };
  const waiting = await ask(omar, { type: 'sick', ...dentist });

  // Tom is ready to be refused a day, and Jonas to be docked two.
  await hana.patch(`/leave/balances/${tom.id}/${yearOf(today)}`, { granted: 10, used: 9.5 });
  const { first } = daysOfMonth(addMonths(monthOf(today), -1));
  await approve(
    await ask(jonas, { type: 'unpaid', start: workday(2, first), end: workday(3, first) }),
  );
  return { leaveRequest: waiting.id };
}

/** Two months are published, and last month waits to be run. */
export async function seedPayroll({ people, today }: Office) {
  const { hana, jonas } = people;
  const BASE = { admin: 6_600_000, hr: 4_800_000, manager: 5_200_000, employee: 3_600_000 };
  for (const { id, user } of Object.values(people)) {
    const baseMonthly = id === jonas.id ? 2_200_000 : BASE[user.role];
    const items = { baseMonthly, hourlyOvertimeRate: 25_000, deductionRate: 0.1 };
    await hana.patch(`/pay-profiles/${id}`, items);
  }
  for (const monthsAgo of [3, 2]) {
    const month = addMonths(monthOf(today), -monthsAgo);
    await hana.post('/payroll/runs', { month });
    await hana.post(`/payroll/runs/${month}/publish`);
  }
}
