import type { Screens } from '../../navigations/screens';
import { MeetingScreen } from './MeetingScreen';

declare module '../../navigations/screens' {
  interface ScreenParams {
    /** `id` is the room's. */
    Meeting: { id: string };
  }
}

export const meetingScreens: Screens = {
  Meeting: { component: MeetingScreen, path: 'rooms/:id/meeting', title: 'meetings.title' },
};
