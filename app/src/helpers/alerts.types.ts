export interface AlertSubject {
  link: string;
  /** Its entry in the in-app list, if it has one. */
  notificationId?: string;
}

export interface Alert {
  id: string;
  title: string;
  body: string;
  subject: AlertSubject;
}

/** The device's own notifications. None of them passes through a push service. */
export interface Alerts {
  /** Whether one can be set to ring later, while the app is closed. */
  canSchedule: boolean;
  requestPermission(): Promise<void>;
  /** Rings now, or at a moment in epoch milliseconds. */
  ring(alert: Alert, at?: number): Promise<void>;
  /** The ids of those that have yet to ring. */
  pending(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Removes those that have rung and lead to this link. */
  dismiss(link: string): Promise<void>;
  /** Removes those that have rung from the device's list. */
  dismissAll(): Promise<void>;
  /** Also hears of the tap that started the app. Gives the function that stops listening. */
  onTap(listener: (subject: AlertSubject) => void): () => void;
}
