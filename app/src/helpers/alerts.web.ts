import type { Alerts, AlertSubject } from './alerts.types';

const listeners = new Set<(subject: AlertSubject) => void>();
const shown = new Map<Notification, AlertSubject>();

/** Undefined where the browser has no notifications for pages, as on an iPhone. */
const permission = () => ('Notification' in window ? Notification.permission : undefined);

const done = () => Promise.resolve();

/** A closed page cannot ring, and an open one hears each reminder from the server. */
export const alerts: Alerts = {
  canSchedule: false,
  pending: () => Promise.resolve([]),
  cancel: done,

  requestPermission() {
    // Browsers ask only in answer to a click.
    const ask = () => void Notification.requestPermission();
    if (permission() === 'default') window.addEventListener('click', ask, { once: true });
    return done();
  },

  ring({ id, title, body, subject }) {
    if (permission() !== 'granted') return done();
    const notification = new Notification(title, { body, tag: id });
    shown.set(notification, subject);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const listener of listeners) listener(subject);
    };
    return done();
  },

  dismiss(link) {
    for (const [notification, subject] of shown) if (subject.link === link) notification.close();
    return done();
  },

  dismissAll() {
    for (const notification of shown.keys()) notification.close();
    return done();
  },

  onTap(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
