import type { Screens } from '../../navigations/screens';
import { LeaveRequestScreen } from './LeaveRequestScreen';
import { LeaveScreen, PersonLeaveScreen } from './LeaveScreen';

declare module '../../navigations/screens' {
  interface ScreenParams {
    Leave: undefined;
    LeaveRequest: { id: string };
    PersonLeave: { userId: string };
  }
}

export const leaveScreens: Screens = {
  Leave: { component: LeaveScreen, path: 'leave', title: 'leave.title' },
  LeaveRequest: {
    component: LeaveRequestScreen,
    path: 'leave/requests/:id',
    title: 'leave.requestTitle',
  },
  PersonLeave: { component: PersonLeaveScreen, path: 'leave/people/:userId', title: 'leave.title' },
};
