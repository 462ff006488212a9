import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactNode } from 'react';
import { usePalette } from '../styles/theme';
import { space, typography } from '../styles/tokens';

const Tabs = createMaterialTopTabNavigator();

export interface TopTab {
  name: string;
  title: string;
  content: ReactNode;
}

/** Swipeable tabs under the header. Each is mounted when it is first shown. */
export function TopTabs({ tabs }: { tabs: TopTab[] }) {
  const colors = usePalette();
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{
        lazy: true,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarIndicatorStyle: { height: 3, backgroundColor: colors.accent },
        tabBarItemStyle: { paddingHorizontal: space.xxs },
        tabBarLabelStyle: { ...typography.label, margin: 0 },
      }}
    >
      {tabs.map(({ name, title, content }) => (
        <Tabs.Screen key={name} name={name} options={{ title }}>
          {() => content}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
