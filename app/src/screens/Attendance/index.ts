import type { Screens } from '../../routing/screens';
import { AttendanceScreen, MyMonthScreen } from './AttendanceScreen';
import { PersonAttendanceScreen } from './PersonAttendanceScreen';

export { AttendanceTile } from './AttendanceTile';
export { ClockInRow, useMayClockIn } from './ClockInRow';

declare module '../../routing/screens' {
  interface ScreenParams {
    Attendance: undefined;
    AttendanceMonth: { month: string };
    PersonAttendance: { userId: string; month?: string };
  }
}

const title = 'attendance.title';

export const attendanceScreens: Screens = {
  Attendance: { component: AttendanceScreen, path: 'attendance', tabs: ['mine', 'company'], title },
  AttendanceMonth: { component: MyMonthScreen, path: 'attendance/months/:month', title },
  PersonAttendance: { component: PersonAttendanceScreen, path: 'attendance/people/:userId', title },
};
