/** Those that have rung, in order. */
export const rung = [];
/** Those that have yet to ring, by identifier. */
export const scheduled = new Map();

const listeners = new Set();
let lastResponse = null;

/** Taps a notification, whether the app is running or not. */
export function tap(request) {
  lastResponse = { notification: { request } };
  for (const listener of listeners) listener(lastResponse);
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async () => null;
export const requestPermissionsAsync = async () => ({ granted: true });

export async function scheduleNotificationAsync(request) {
  if (request.trigger?.date) scheduled.set(request.identifier, request);
  else rung.push(request);
  return request.identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void scheduled.delete(id);
export const getPresentedNotificationsAsync = async () => rung.map((request) => ({ request }));
export const dismissNotificationAsync = async (id) =>
  void rung.splice(
    rung.findIndex(({ identifier }) => identifier === id),
    1,
  );
export const dismissAllNotificationsAsync = async () => void rung.splice(0);

export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => void (lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
