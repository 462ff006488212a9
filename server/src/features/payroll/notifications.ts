import { defineNotifications } from '../notifications';

const monthName = new Intl.DateTimeFormat('en', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

const STATES = { payslip_published: 'is ready', payslip_corrected: 'was corrected' };

/** Its subject is a month, and it names no sum. */
export const aboutPayslip = defineNotifications<{ kind: keyof typeof STATES }>('payslip', {
  home: '/payroll',
  describe:
    () =>
    ({ kind, refId: month }) => ({
      title: `Your payslip for ${monthName.format(new Date(month))} ${STATES[kind]}`,
      link: `/payroll/mine/${month}`,
    }),
});
