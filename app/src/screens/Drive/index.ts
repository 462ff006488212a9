import type { Screens } from '../../routing/screens';
import { DriveScreen } from './DriveScreen';
import { FileScreen } from './FileScreen';

export { DriveTile } from './DriveTile';
export { UploadsBackground } from './UploadsBackground';

declare module '../../routing/screens' {
  interface ScreenParams {
    Drive: { folderId?: string } | undefined;
    File: { id: string };
  }
}

export const driveScreens: Screens = {
  Drive: { component: DriveScreen, path: 'drive/:folderId?', title: 'files.drive' },
  File: { component: FileScreen, path: 'files/:id', title: 'files.file' },
};
