import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import {
  getFocusedRouteNameFromRoute,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { createContext, useState } from 'react';
import type { ReactNode } from 'react';
import { usePalette } from '../styles/theme';
import { space, typography } from '../styles/tokens';
import { ScreenQueries } from './ScreenQueries';

const Tabs = createMaterialTopTabNavigator();

/** Lets a row that is under a finger keep sideways swipes for itself. */
export const PauseTabSwipe = createContext<(held: boolean) => void>(() => undefined);

export interface TopTab {
  /** One of the `tabs` in its screen's entry, or its address would not reload. */
  name: string;
  title: string;
  content: ReactNode;
}

/** The name of the tab that this screen shows. Undefined until one has been chosen. */
export function useShownTab() {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => {
    const route = routes.find((other) => other.key === key);
    return route && getFocusedRouteNameFromRoute(route);
  });
}

interface Props {
  tabs: TopTab[];
  /** Each is as wide as its title, for titles too unequal to share the width evenly. */
  fitted?: boolean;
}

/** Swipeable tabs under the header. Each is mounted when it is first shown. */
export function TopTabs({ tabs, fitted }: Props) {
  const colors = usePalette();
  const [held, setHeld] = useState(false);
  return (
    <PauseTabSwipe value={setHeld}>
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{
          lazy: true,
          swipeEnabled: !held,
          tabBarActiveTintColor: colors.accent,
          tabBarInactiveTintColor: colors.muted,
          tabBarIndicatorStyle: { height: 3, backgroundColor: colors.accent },
          tabBarScrollEnabled: fitted,
          tabBarItemStyle: fitted
            ? { width: 'auto', paddingHorizontal: space.xl }
            : { paddingHorizontal: space.xxs },
          tabBarLabelStyle: { ...typography.label, margin: 0 },
        }}
      >
        {tabs.map(({ name, title, content }) => (
          <Tabs.Screen key={name} name={name} options={{ title }}>
            {() => <ScreenQueries>{content}</ScreenQueries>}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </PauseTabSwipe>
  );
}
