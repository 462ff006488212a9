import type { Instant } from '../time';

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
  createdAt: Instant;
}

declare module '../api' {
  interface ServerEvents {
    /** `quiet` is true during the user's quiet hours, when it belongs in the list alone. */
    'notification.new': Notification & { quiet: boolean };
  }
}
