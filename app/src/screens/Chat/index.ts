import type { Screens } from '../../navigations/screens';
import { NoticesScreen } from './NoticesScreen';
import { RoomScreen } from './RoomScreen';
import { SharedScreen } from './SharedScreen';

declare module '../../navigations/screens' {
  interface ScreenParams {
    Room: { id: string };
    RoomNotices: { id: string };
    RoomShared: { id: string };
  }
}

export const chatScreens: Screens = {
  Room: { component: RoomScreen, path: 'rooms/:id', title: 'chat.room' },
  RoomNotices: { component: NoticesScreen, path: 'rooms/:id/notices', title: 'chat.notices' },
  RoomShared: { component: SharedScreen, path: 'rooms/:id/shared', title: 'chat.shared' },
};
