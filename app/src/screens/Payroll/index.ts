import type { Screens } from '../../routing/screens';
import { PayrollScreen } from './PayrollScreen';
import { MyPayslipScreen, PayslipScreen } from './PayslipScreen';
import { PersonPayScreen } from './PersonPayScreen';

export { PayrollTile } from './PayrollTile';

declare module '../../routing/screens' {
  interface ScreenParams {
    Payroll: undefined;
    Payslip: { id: string };
    MyPayslip: { month: string };
    PersonPay: { userId: string };
  }
}

export const payrollScreens: Screens = {
  Payroll: {
    component: PayrollScreen,
    path: 'payroll',
    tabs: ['company', 'mine'],
    title: 'payroll.title',
  },
  Payslip: { component: PayslipScreen, path: 'payslips/:id', title: 'payroll.payslip' },
  MyPayslip: { component: MyPayslipScreen, path: 'payroll/mine/:month', title: 'payroll.payslip' },
  PersonPay: { component: PersonPayScreen, path: 'payroll/people/:userId', title: 'payroll.title' },
};
