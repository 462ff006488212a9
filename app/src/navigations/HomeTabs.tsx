import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { ConnectionBanner, ScreenFrame } from '../components/Page';
import { t } from '../i18n';
import { CalendarTab } from '../screens/Calendar';
import { ChatTab } from '../screens/Chat';
import { FeedTab } from '../screens/Feed';
import { MoreTab } from '../screens/More';
import { NotificationBell } from '../screens/Notifications';
import { ServicesTab } from '../screens/Services';
import { usePalette } from '../styles/theme';
import { space, typography } from '../styles/tokens';
import { FaultBoundary } from './FaultBoundary';
import type { Screens } from '../routing/screens';
import { headerOptions } from './ScreenStack';
import { TabButton } from './TabButton';

const TABS = [
  { name: 'Chat', icon: 'chatbubbles', component: ChatTab },
  { name: 'Feed', icon: 'newspaper', component: FeedTab },
  { name: 'Calendar', icon: 'calendar', component: CalendarTab },
  { name: 'Services', icon: 'grid', component: ServicesTab },
  { name: 'More', icon: 'ellipsis-horizontal-circle', component: MoreTab },
] as const;

const TAB_BAR_HEIGHT = 58;

type TabParams = Record<(typeof TABS)[number]['name'], undefined>;

declare module '../routing/screens' {
  interface ScreenParams {
    Home: NavigatorScreenParams<TabParams> | undefined;
  }
}

const Tabs = createBottomTabNavigator<TabParams>();

function HomeTabs() {
  const colors = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        ...headerOptions(colors),
        headerTitleAlign: 'left',
        headerRight: () => <NotificationBell />,
        headerRightContainerStyle: { paddingRight: space.sm },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.caption,
        // Five labels have no room to grow. A long press enlarges one on iOS.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.muted,
      }}
      screenLayout={({ children }) => (
        <ScreenFrame>
          <ConnectionBanner />
          <FaultBoundary>{children}</FaultBoundary>
        </ScreenFrame>
      )}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`home.tabs.${name}`),
            // Chat sets its own unread badge, so it is mounted whichever tab opens first.
            lazy: name !== 'Chat',
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'accent' : 'muted'}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

export const homeScreens: Screens = {
  Home: { component: HomeTabs, path: '', title: 'common.appName', headerless: true },
};

export const homeLinks = {
  Home: { screens: Object.fromEntries(TABS.map(({ name }) => [name, name.toLowerCase()])) },
};
