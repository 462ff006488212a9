import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CallBar } from '../components/CallBar';
import { Icon } from '../components/Icon';
import { Row } from '../components/Layout';
import { ConnectionBanner, ScreenFrame } from '../components/Page';
import { ScreenQueries } from '../components/ScreenQueries';
import { t } from '../i18n';
import { formatCount } from '../i18n/format';
import { CalendarTab } from '../screens/Calendar';
import { ChatTab } from '../screens/Chat';
import { FeedTab } from '../screens/Feed';
import { MoreTab } from '../screens/More';
import { NotificationBell } from '../screens/Notifications';
import { SearchButton } from '../screens/Search';
import { SecurityBanner } from '../screens/Security';
import { ServicesTab, useNeedsMeCount } from '../screens/Services';
import type { Palette } from '../styles/palettes';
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
/** From this width, a tablet's or a laptop's, the tabs stand in a rail at the side. */
const RAIL_FROM = 600;

type TabParams = Record<(typeof TABS)[number]['name'], undefined>;

declare module '../routing/screens' {
  interface ScreenParams {
    Home: NavigatorScreenParams<TabParams> | undefined;
  }
}

const Tabs = createBottomTabNavigator<TabParams>();

/** In the header's colour, since a tablet's status bar is drawn in white over both. */
const railOptions = (colors: Palette): BottomTabNavigationOptions => ({
  tabBarPosition: 'left',
  tabBarVariant: 'material',
  tabBarStyle: { backgroundColor: colors.header, borderRightWidth: 0 },
  tabBarActiveBackgroundColor: colors.accentFill,
});

function HomeTabs() {
  const colors = usePalette();
  const { bottom } = useSafeAreaInsets();
  const isWide = useWindowDimensions().width >= RAIL_FROM;
  const needsMe = useNeedsMeCount();
  const resting = isWide ? 'onHeader' : 'muted';
  return (
    <Tabs.Navigator
      screenOptions={{
        ...headerOptions(colors),
        headerTitleAlign: 'left',
        headerRight: () => (
          <Row gap="xxs">
            <SearchButton />
            <NotificationBell />
          </Row>
        ),
        headerRightContainerStyle: { paddingRight: space.sm },
        ...(isWide ? railOptions(colors) : { tabBarStyle: { height: TAB_BAR_HEIGHT + bottom } }),
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.caption,
        // Five labels have no room to grow. A long press enlarges one on iOS.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors[resting],
      }}
      screenLayout={({ children }) => (
        <ScreenFrame>
          <CallBar />
          <ConnectionBanner />
          <SecurityBanner />
          <FaultBoundary>
            <ScreenQueries>{children}</ScreenQueries>
          </FaultBoundary>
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
            ...(name === 'Services' &&
              needsMe > 0 && {
                tabBarBadge: formatCount(needsMe, 99),
                tabBarAccessibilityLabel: t('home.today.tabLabel', { count: needsMe }),
              }),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'accent' : resting}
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
