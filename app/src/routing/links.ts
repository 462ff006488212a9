import {
  createNavigationContainerRef,
  getActionFromState,
  getStateFromPath,
} from '@react-navigation/native';
import type { PathConfigMap } from '@react-navigation/native';
import { createContext, use } from 'react';
import { basePath } from '../helpers/host';
import type { ParamList, Screens } from './screens';

export const navigationRef = createNavigationContainerRef<ParamList>();

export interface LinkConfig {
  path?: string;
  initialRouteName: keyof ParamList;
  screens: PathConfigMap<ParamList>;
}

export function linkConfig(screens: Screens, nestedLinks?: LinkConfig['screens']): LinkConfig {
  const paths = Object.entries(screens).map(([name, { path, tabs }]) => {
    const ofTabs = tabs && Object.fromEntries(tabs.map((tab) => [tab, tab]));
    return [name, { path, screens: ofTabs }] as const;
  });
  return {
    path: basePath || undefined,
    initialRouteName: Object.keys(screens)[0] as keyof ParamList,
    screens: { ...Object.fromEntries(paths), ...nestedLinks },
  };
}

/** The screens at a path such as `/todos/123`. They keep the full address, for a reload on the web. */
export const stateAt = (path: string, config: Omit<LinkConfig, 'initialRouteName'>) =>
  getStateFromPath(`${basePath}/${path.replace(/^\//, '')}`, config);

export const LinkConfigContext = createContext<LinkConfig | null>(null);

/** Gives a function that opens a path such as `/todos/123` on top of the present screen. */
export function useOpenLink() {
  const config = use(LinkConfigContext);
  return (path: string) => {
    const state = config && stateAt(path, { path: config.path, screens: config.screens });
    const action = state && getActionFromState(state);
    if (action) navigationRef.dispatch(action);
  };
}
