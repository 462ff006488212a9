import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { TextKey } from '../i18n';

/** Each screen's parameters. Every feature adds its own by declaration merging. */
export interface ScreenParams {}

export type ParamList = { [Name in keyof ScreenParams]: ScreenParams[Name] };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ParamList {}
  }
}

export type ScreenProps<Name extends keyof ParamList> = NativeStackScreenProps<ParamList, Name>;

interface ScreenEntry<Name extends keyof ParamList> {
  component: ComponentType<ScreenProps<Name>>;
  /** Its address, on the web and after `groupware://`. */
  path: string;
  /** The names of its `TopTabs`, each of which has an address under the screen's. */
  tabs?: readonly string[];
  title: TextKey;
  /** It draws its own heading. */
  headerless?: boolean;
}

export type Screens = { [Name in keyof ParamList]?: ScreenEntry<Name> };
