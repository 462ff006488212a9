import type { Screens } from '../../routing/screens';
import { EventScreen } from './EventScreen';

export { CalendarTab } from './CalendarTab';
export { NextEventRow, useNextEvents } from './NextEvents';

declare module '../../routing/screens' {
  interface ScreenParams {
    Event: { id: string };
  }
}

export const calendarScreens: Screens = {
  Event: { component: EventScreen, path: 'events/:id', title: 'calendar.event' },
};
