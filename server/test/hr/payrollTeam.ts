import { leaveOn, newTeam } from './team';

export const MONTH = '2027-02';
export const RATES = { baseMonthly: 2_200_000, hourlyOvertimeRate: 15_000, deductionRate: 0.1 };
export const unpaid = (start, end, details) => leaveOn(start, end, { type: 'unpaid', ...details });

/** A team in which Omar has pay items, with shorthands for HR's calls. */
export async function newPayroll(server, details) {
  const team = await newTeam(server, details);
  const { hr, omar } = team;
  const setPay = (member, rates = RATES) => hr.patch(`/pay-profiles/${member.id}`, rates);
  await setPay(omar);
  return {
    ...team,
    setPay,
    run: (month = MONTH) => hr.post('/payroll/runs', { month }),
    review: (month = MONTH) => hr.get(`/payroll/runs/${month}`),
    publish: (month = MONTH) => hr.post(`/payroll/runs/${month}/publish`),
    payslip: async (month = MONTH) =>
      (await hr.list(`/payslips?month=${month}&userId=${omar.id}`)).at(-1),
  };
}

export const flagsByName = ({ flagged }) =>
  Object.fromEntries(flagged.map(({ user, flags }) => [user.name, flags]));
