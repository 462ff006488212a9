import type { User } from '../people';
import { quietTime } from '../people';
import type { Instant, TimeOfDay } from '../time';
import { shape } from '../validation';

export interface Notification {
  id: string;
  userId: string;
  kind: string;
  refId: string;
  title: string;
  body: string;
  /** The path in the app that shows its subject. */
  link: string;
  read: boolean;
  /** Its subject was removed or is out of my sight: it has no body, and counts as read. */
  gone: boolean;
  /** It does not ring: it came in quiet hours, or in a muted room. */
  quiet: boolean;
  /** False for the ring of a chat message, which is not stored. */
  listed: boolean;
  createdAt: Instant;
}

export type QuietHours = Pick<User, 'quietFrom' | 'quietTo'>;

export const quietHoursSchema = shape({
  quietFrom: quietTime().required(),
  quietTo: quietTime()
    .required()
    .when('quietFrom', ([from], to) => to.notOneOf([from], 'Choose a time other than the start.')),
});

/** Quiet hours include their start and not their end, and may cross midnight. */
export function isQuietAt({ quietFrom: from, quietTo: to }: QuietHours, time: TimeOfDay) {
  if (from === null || to === null) return false;
  return from <= to ? from <= time && time < to : from <= time || time < to;
}

declare module '../api' {
  interface ServerEvents {
    'notification.new': Notification;
  }
}
