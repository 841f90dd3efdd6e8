import type { Unsubscribe } from './system';

/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export type NotificationAction = 'startBreak' | 'startFocus' | 'extend';

/** The timer state that a notification was written for, used to detect a stale action. */
export interface NotificationSubject {
  sessionId: string;
  plannedMin: number;
}

export interface ScheduledNotification {
  /** Changes whenever any other field changes, so schedules can be compared by id. */
  id: string;
  kind: 'completion' | 'warning';
  fireAt: number;
  title: string;
  body: string;
  soundOn: boolean;
  action: NotificationAction | null;
  subject: NotificationSubject;
}

export interface NotificationResponse {
  /** `null` for a tap on the notification itself. */
  action: NotificationAction | null;
  subject: NotificationSubject;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also reports, once, the response that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}

export interface Chime {
  play(): Promise<void>;
}
