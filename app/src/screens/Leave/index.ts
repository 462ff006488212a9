import type { Screens } from '../../routing/screens';
import { LeaveRequestScreen } from './LeaveRequestScreen';
import { LeaveScreen, PersonLeaveScreen } from './LeaveScreen';

export { LeaveTile } from './LeaveTile';
export { useWaitingLeaveCount, WaitingLeave } from './WaitingLeave';

declare module '../../routing/screens' {
  interface ScreenParams {
    Leave: undefined;
    LeaveRequest: { id: string };
    PersonLeave: { userId: string };
  }
}

export const leaveScreens: Screens = {
  Leave: { component: LeaveScreen, path: 'leave', tabs: ['mine', 'company'], title: 'leave.title' },
  LeaveRequest: {
    component: LeaveRequestScreen,
    path: 'leave/requests/:id',
    title: 'leave.requestTitle',
  },
  PersonLeave: { component: PersonLeaveScreen, path: 'leave/people/:userId', title: 'leave.title' },
};
