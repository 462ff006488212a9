import type { Notification } from '@groupware/core/notifications';
import { socket } from '../../api/socket';
import { alerts } from '../../helpers/alerts';

/** How notifications reach this device. A push service would be a second version of it. */
export interface PushGateway {
  /** Gives the token that a push service sends to; null where there is no such service. */
  register(): Promise<string | null>;
  /** Hears each notification that should ring. Gives the function that stops listening. */
  onReceive(listener: (notification: Notification) => void): () => void;
}

/** Works from the socket, so only while the app runs. */
export const localPushGateway: PushGateway = {
  async register() {
    await alerts.requestPermission();
    return null;
  },
  onReceive: (listener) =>
    socket.on('notification.new', (notification) => {
      if (!notification.quiet) listener(notification);
    }),
};
