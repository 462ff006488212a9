import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConnectionBanner } from '../components/Page';
import { useServerSync } from '../hooks/useServerSync';
import { appointmentScreens } from '../screens/Appointments';
import { approvalScreens } from '../screens/Approvals';
import { attendanceScreens } from '../screens/Attendance';
import { calendarScreens } from '../screens/Calendar';
import { ChatBackground, chatScreens } from '../screens/Chat';
import { driveScreens, UploadsBackground } from '../screens/Drive';
import { feedScreens } from '../screens/Feed';
import { leaveScreens } from '../screens/Leave';
import { MailBackground, mailScreens } from '../screens/Mail';
import { MeetingBackground, MeetingBar, meetingScreens } from '../screens/Meeting';
import { notificationScreens, PushBackground } from '../screens/Notifications';
import { onboardingScreens } from '../screens/Onboarding';
import { payrollScreens } from '../screens/Payroll';
import { peopleScreens } from '../screens/People';
import { searchScreens } from '../screens/Search';
import { SecurityBackground, securityScreens } from '../screens/Security';
import { settingsScreens } from '../screens/Settings';
import { staffImportScreens } from '../screens/StaffImport';
import { todoTransferScreens } from '../screens/TodoTransfer';
import { TodosBackground, todoScreens } from '../screens/Todos';
import { workdayScreens } from '../screens/Workdays';
import { homeLinks, homeScreens } from './HomeTabs';
import { ScreenStack } from './ScreenStack';

const screens = {
  ...homeScreens,
  ...appointmentScreens,
  ...approvalScreens,
  ...attendanceScreens,
  ...calendarScreens,
  ...chatScreens,
  ...driveScreens,
  ...feedScreens,
  ...leaveScreens,
  ...mailScreens,
  ...meetingScreens,
  ...notificationScreens,
  ...onboardingScreens,
  ...payrollScreens,
  ...peopleScreens,
  ...searchScreens,
  ...securityScreens,
  ...settingsScreens,
  ...todoTransferScreens,
  ...staffImportScreens,
  ...todoScreens,
  ...workdayScreens,
};

const banners = (
  <>
    <MeetingBar />
    <ConnectionBanner />
  </>
);

/** The `…Background` parts draw nothing: each runs its feature's live work while someone is signed in. */
export function SignedInStack() {
  useServerSync();
  return (
    <GestureHandlerRootView>
      <ScreenStack screens={screens} nestedLinks={homeLinks} banner={banners}>
        <SecurityBackground />
        <PushBackground />
        <TodosBackground />
        <ChatBackground />
        <MailBackground />
        <MeetingBackground />
        <UploadsBackground />
      </ScreenStack>
    </GestureHandlerRootView>
  );
}
