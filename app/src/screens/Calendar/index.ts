import type { Screens } from '../../navigations/screens';
import { EventScreen } from './EventScreen';

declare module '../../navigations/screens' {
  interface ScreenParams {
    Event: { id: string };
  }
}

export const calendarScreens: Screens = {
  Event: { component: EventScreen, path: 'events/:id', title: 'calendar.event' },
};
