import type { Screens } from '../../routing/screens';
import { AttendanceScreen, MyMonthScreen } from './AttendanceScreen';
import { PersonAttendanceScreen } from './PersonAttendanceScreen';
import { PresentScreen } from './PresentScreen';

export { AttendanceTile } from './AttendanceTile';
export { ClockInRow, useMayClockIn } from './ClockInRow';

declare module '../../routing/screens' {
  interface ScreenParams {
    Attendance: undefined;
    AttendanceMonth: { month: string };
    AttendancePresent: undefined;
    PersonAttendance: { userId: string; month?: string };
  }
}

const title = 'attendance.title';

export const attendanceScreens: Screens = {
  Attendance: { component: AttendanceScreen, path: 'attendance', tabs: ['mine', 'company'], title },
  AttendanceMonth: { component: MyMonthScreen, path: 'attendance/months/:month', title },
  AttendancePresent: {
    component: PresentScreen,
    path: 'attendance/present',
    title: 'attendance.present',
  },
  PersonAttendance: { component: PersonAttendanceScreen, path: 'attendance/people/:userId', title },
};
