import { aboutRoutes } from './about';
import { appointmentRoutes } from './appointments';
import { approvalRoutes } from './approvals';
import { attendanceRoutes } from './attendance';
import { authRoutes } from './auth';
import { calendarRoutes } from './calendar';
import { calendarFeedRoutes } from './calendarFeed';
import { chatRoutes } from './chat';
import { feedRoutes } from './feed';
import { fileRoutes } from './files';
import { leaveRoutes } from './leave';
import { mailRoutes } from './mail';
import { meetingRoutes } from './meetings';
import { notificationRoutes } from './notifications';
import { onboardingRoutes } from './onboarding';
import { payrollRoutes } from './payroll';
import { peopleRoutes } from './people';
import { searchRoutes } from './search';
import { securityRoutes } from './security';
import { staffImportRoutes } from './staffImport';
import { todoListRoutes } from './todoLists';
import { todoTransferRoutes } from './todoTransfer';
import { todoRoutes } from './todos';
import { workdayRoutes } from './workdays';
import { workspaceRoutes } from './workspace';

/** Every route of the API, by its method and path. */
export const ROUTES = {
  ...aboutRoutes,
  ...appointmentRoutes,
  ...approvalRoutes,
  ...attendanceRoutes,
  ...authRoutes,
  ...calendarRoutes,
  ...calendarFeedRoutes,
  ...chatRoutes,
  ...feedRoutes,
  ...fileRoutes,
  ...leaveRoutes,
  ...mailRoutes,
  ...meetingRoutes,
  ...notificationRoutes,
  ...onboardingRoutes,
  ...payrollRoutes,
  ...peopleRoutes,
  ...searchRoutes,
  ...securityRoutes,
  ...staffImportRoutes,
  ...todoListRoutes,
  ...todoTransferRoutes,
  ...todoRoutes,
  ...workdayRoutes,
  ...workspaceRoutes,
};
