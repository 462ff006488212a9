import { asDownload } from '../../platform/http/download';
import { route } from '../../platform/http/route';
import { attendanceTotals, whoseRecords, writeTimesheet } from '../attendance';
import { unpaidBreakIn } from './settings';

/** Attendance as payroll counts it, which takes each month's unpaid break. */
export const hoursRoutes = [
  route('GET /attendance/total', async (scope, { query }) => {
    const userId = await whoseRecords(scope, query.userId);
    const unpaidBreakMin = await unpaidBreakIn(scope, query.month);
    const totals = await attendanceTotals(scope, { userId }, query.month, unpaidBreakMin);
    const { days = 0, workedMinutes = 0, overtimeMinutes = 0 } = totals.get(userId) ?? {};
    return { days, workedMinutes, overtimeMinutes, unpaidBreakMin };
  }),

  route('GET /attendance/export', async (scope, { query: { month }, reply }) => {
    const sheet = writeTimesheet(scope, month, await unpaidBreakIn(scope, month));
    return asDownload(reply, `attendance-${month}.csv`, 'text/csv', sheet);
  }),
];
