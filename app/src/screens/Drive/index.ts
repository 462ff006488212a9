import type { Screens } from '../../routing/screens';
import { DriveScreen } from './DriveScreen';
import { FileScreen } from './FileScreen';
import { TrashScreen } from './TrashScreen';

export { DriveTile } from './DriveTile';
export { UploadsBackground } from './UploadsBackground';

declare module '../../routing/screens' {
  interface ScreenParams {
    Drive: { folderId?: string } | undefined;
    DriveTrash: undefined;
    File: { id: string };
  }
}

export const driveScreens: Screens = {
  Drive: { component: DriveScreen, path: 'drive/:folderId?', title: 'files.drive' },
  DriveTrash: { component: TrashScreen, path: 'drive/trash', title: 'files.trash' },
  File: { component: FileScreen, path: 'files/:id', title: 'files.file' },
};
