import type { Screens } from '../../routing/screens';
import { MeetingScreen } from './MeetingScreen';

declare module '../../routing/screens' {
  interface ScreenParams {
    /** `id` is the room's. */
    Meeting: { id: string };
  }
}

export const meetingScreens: Screens = {
  Meeting: { component: MeetingScreen, path: 'rooms/:id/meeting', title: 'meetings.title' },
};

export { MeetingBackground } from './MeetingBackground';
export { MeetingBar } from './MeetingBar';
export { MeetingStatus } from './MeetingStatus';
