import { OfflineBanner } from '../components/Page';
import { useServerSync } from '../hooks/useServerSync';
import { notificationScreens } from '../screens/Notifications';
import { onboardingScreens } from '../screens/Onboarding';
import { securityScreens } from '../screens/Security';
import { todoScreens } from '../screens/Todos';
import { homeLinks, homeScreens } from './HomeTabs';
import { ScreenStack } from './ScreenStack';

const screens = {
  ...homeScreens,
  ...notificationScreens,
  ...onboardingScreens,
  ...securityScreens,
  ...todoScreens,
};

export function SignedInStack() {
  useServerSync();
  return <ScreenStack screens={screens} nestedLinks={homeLinks} banner={<OfflineBanner />} />;
}
