import { getStateFromPath, NavigationContainer } from '@react-navigation/native';
import type { LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { ScreenFrame } from '../components/Page';
import { ScreenQueries } from '../components/ScreenQueries';
import { useSession } from '../context/session';
import { tabTitle } from '../helpers/browserTab';
import { basePath } from '../helpers/host';
import { guardLastTap } from '../stores/tapGuard';
import { stackHeaderOptions } from './stackHeader';
import { t } from '../i18n';
import { closeOwnScreen } from '../routing/closeOwnScreen';
import { darkPalette } from '../styles/palettes';
import type { Palette } from '../styles/palettes';
import { usePalette } from '../styles/theme';
import { typography } from '../styles/tokens';
import { FaultBoundary } from './FaultBoundary';
import { linkConfig, LinkConfigContext, navigationRef, stateAt } from '../routing/links';
import type { LinkConfig } from '../routing/links';
import type { ParamList, Screens } from '../routing/screens';

const Stack = createNativeStackNavigator();

export const headerOptions = (colors: Palette) => ({
  headerStyle: { backgroundColor: colors.header },
  headerTintColor: colors.onHeader,
  headerTitleStyle: {
    fontSize: typography.heading.fontSize,
    fontWeight: typography.heading.fontWeight,
  },
  headerShadowVisible: false,
});

const font = (fontWeight: '400' | '500' | '600' | '700') => ({ fontFamily: 'System', fontWeight });

const navigationTheme = (colors: Palette) => ({
  dark: colors === darkPalette,
  fonts: { regular: font('400'), medium: font('500'), bold: font('600'), heavy: font('700') },
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.attention,
  },
});

interface Props extends PropsWithChildren {
  /** The first is where the stack starts. */
  screens: Screens;
  /** The paths of navigators inside a screen. */
  nestedLinks?: LinkConfig['screens'];
  /** Drawn above a screen's content. */
  banner?: ReactElement;
  /** Hears of a link that none of these screens can show. */
  onUnknownLink?: (path: string) => void;
}

/** One stack of screens, each with its own address. Children are services that can open links. */
export function ScreenStack({ screens, nestedLinks, banner, onUnknownLink, children }: Props) {
  const colors = usePalette();
  const { landing } = useSession();
  const config = useMemo(() => linkConfig(screens, nestedLinks), [screens, nestedLinks]);
  // After signing in or out, the address that the app was opened with no longer applies.
  const [initialState] = useState(() =>
    landing === undefined
      ? undefined
      : (stateAt(landing, config) ?? { routes: [{ name: config.initialRouteName }] }),
  );
  const linking = useMemo<LinkingOptions<ParamList>>(
    () => ({
      prefixes: ['groupware://'],
      config,
      getStateFromPath(address) {
        const state = getStateFromPath(address, config);
        if (!state) onUnknownLink?.(address.slice(basePath.length));
        return state;
      },
    }),
    [config, onUnknownLink],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme(colors)}
      linking={linking}
      documentTitle={{
        formatter: (options, route) => tabTitle(String(options?.title ?? route?.name)),
      }}
      initialState={initialState}
      onStateChange={guardLastTap}
    >
      <LinkConfigContext value={config}>
        <Stack.Navigator
          UNSTABLE_router={closeOwnScreen}
          screenOptions={({ navigation }) => ({
            ...headerOptions(colors),
            ...stackHeaderOptions(navigation.goBack),
            headerBackButtonDisplayMode: 'minimal',
          })}
          screenLayout={({ children: screen, options }) => (
            <ScreenFrame fullWidth={!options.headerShown}>
              {options.headerShown && banner}
              <FaultBoundary>
                <ScreenQueries>{screen}</ScreenQueries>
              </FaultBoundary>
            </ScreenFrame>
          )}
        >
          {Object.entries(screens).map(([name, { component, title, headerless }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
              options={{ title: t(title), headerShown: !headerless }}
            />
          ))}
        </Stack.Navigator>
        {children}
      </LinkConfigContext>
    </NavigationContainer>
  );
}
