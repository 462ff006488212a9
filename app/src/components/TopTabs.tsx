import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { createContext, useState } from 'react';
import type { ReactNode } from 'react';
import { usePalette } from '../styles/theme';
import { space, typography } from '../styles/tokens';

const Tabs = createMaterialTopTabNavigator();

/** Lets a row that is under a finger keep sideways swipes for itself. */
export const PauseTabSwipe = createContext<(held: boolean) => void>(() => undefined);

export interface TopTab {
  /** One of the `tabs` in its screen's entry, or its address would not reload. */
  name: string;
  title: string;
  content: ReactNode;
}

/** Swipeable tabs under the header. Each is mounted when it is first shown. */
export function TopTabs({ tabs }: { tabs: TopTab[] }) {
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
    </PauseTabSwipe>
  );
}
