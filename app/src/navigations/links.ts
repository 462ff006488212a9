import {
  createNavigationContainerRef,
  getActionFromState,
  getStateFromPath,
} from '@react-navigation/native';
import type { PathConfigMap } from '@react-navigation/native';
import { createContext, use } from 'react';
import type { ParamList, Screens } from './screens';

export const navigationRef = createNavigationContainerRef<ParamList>();

export interface LinkConfig {
  initialRouteName: keyof ParamList;
  screens: PathConfigMap<ParamList>;
}

export function linkConfig(screens: Screens, nestedLinks?: LinkConfig['screens']): LinkConfig {
  const paths = Object.entries(screens).map(([name, { path }]) => [name, path] as const);
  return {
    initialRouteName: Object.keys(screens)[0] as keyof ParamList,
    screens: { ...Object.fromEntries(paths), ...nestedLinks },
  };
}

export const LinkConfigContext = createContext<LinkConfig | null>(null);

/** Gives a function that opens a path such as `/todos/123` on top of the present screen. */
export function useOpenLink() {
  const config = use(LinkConfigContext);
  return (path: string) => {
    const state = config && getStateFromPath(path, { screens: config.screens });
    const action = state && getActionFromState(state);
    if (action) navigationRef.dispatch(action);
  };
}
