import type { Screens } from '../../routing/screens';
import { NoticesScreen } from './NoticesScreen';
import { RoomScreen } from './RoomScreen';
import { SharedScreen } from './SharedScreen';

export { ChatBackground } from './ChatBackground';
export { ChatTab } from './ChatTab';

declare module '../../routing/screens' {
  interface ScreenParams {
    Room: { id: string; message?: string };
    RoomNotices: { id: string };
    RoomShared: { id: string };
  }
}

export const chatScreens: Screens = {
  Room: { component: RoomScreen, path: 'rooms/:id', title: 'chat.room' },
  RoomNotices: { component: NoticesScreen, path: 'rooms/:id/notices', title: 'chat.notices' },
  RoomShared: { component: SharedScreen, path: 'rooms/:id/shared', title: 'chat.shared' },
};
