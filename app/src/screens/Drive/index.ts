import type { Screens } from '../../navigations/screens';
import { FileScreen } from './FileScreen';

declare module '../../navigations/screens' {
  interface ScreenParams {
    File: { id: string };
  }
}

export const driveScreens: Screens = {
  File: { component: FileScreen, path: 'files/:id', title: 'files.file' },
};
