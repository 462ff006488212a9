import type { Day } from '@groupware/core/time';
import type { Screens } from '../../routing/screens';
import { EventScreen } from './EventScreen';

export { CalendarTab } from './CalendarTab';
export { NextEventRow, useNextEvents } from './NextEvents';

declare module '../../routing/screens' {
  interface ScreenParams {
    /** `occurrence` names one turn of a series. */
    Event: { id: string; occurrence?: Day };
  }
}

export const calendarScreens: Screens = {
  Event: { component: EventScreen, path: 'events/:id', title: 'calendar.event' },
};
