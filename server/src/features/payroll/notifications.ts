import { describeMonth } from '../../platform/dayWording';
import { defineNotifications } from '../notifications';

const STATES = { payslip_published: 'is ready', payslip_corrected: 'was corrected' };

/** Its subject is a month, and it names no sum. */
export const aboutPayslip = defineNotifications<{ kind: keyof typeof STATES }>('payslip', {
  home: '/payroll',
  describe:
    () =>
    ({ kind, refId: month }) => ({
      title: `Your payslip for ${describeMonth(month)} ${STATES[kind]}`,
      link: `/payroll/mine/${month}`,
    }),
});
