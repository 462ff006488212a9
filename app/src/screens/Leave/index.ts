import type { Screens } from '../../routing/screens';
import { AwayScreen } from './Away';
import { LeaveRequestScreen } from './LeaveRequestScreen';
import { LeaveScreen, PersonLeaveScreen } from './LeaveScreen';

export { LeaveTile } from './LeaveTile';
export { useAwayDays } from './useAwayDays';
export { useWaitingLeaveCount, WaitingLeave } from './WaitingLeave';

declare module '../../routing/screens' {
  interface ScreenParams {
    Leave: undefined;
    Away: { day?: string } | undefined;
    LeaveRequest: { id: string };
    PersonLeave: { userId: string };
  }
}

export const leaveScreens: Screens = {
  Leave: { component: LeaveScreen, path: 'leave', tabs: ['mine', 'company'], title: 'leave.title' },
  Away: { component: AwayScreen, path: 'leave/away', title: 'leave.away' },
  LeaveRequest: {
    component: LeaveRequestScreen,
    path: 'leave/requests/:id',
    title: 'leave.requestTitle',
  },
  PersonLeave: { component: PersonLeaveScreen, path: 'leave/people/:userId', title: 'leave.title' },
};
