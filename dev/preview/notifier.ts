import type {
  NotificationAction,
  NotificationResponse,
  Notifier,
  ScheduledNotification,
} from '@/shared/services/notifier';

import { devClock, useDevSettings } from '../devSettings';
import { SCHEDULED_NOTIFICATIONS_KEY } from '../storageKeys';

const POLL_INTERVAL_MS = 500;

export interface PreviewNotifier extends Notifier {
  listScheduled(): ScheduledNotification[];
  /** The notifications that have fired since the page loaded, oldest first. */
  listDelivered(): ScheduledNotification[];
  /** Presses a button of the latest notification, or with `null` the notification itself. */
  respond(action: NotificationAction | null): void;
}

/** Keeps the schedule across reloads, as a phone does, and logs each notification that fires. */
export function createPreviewNotifier(): PreviewNotifier {
  const delivered: ScheduledNotification[] = [];
  const listeners = new Set<(response: NotificationResponse) => void>();
  let scheduled: ScheduledNotification[] = JSON.parse(
    localStorage.getItem(SCHEDULED_NOTIFICATIONS_KEY) ?? '[]',
  );

  function saveSchedule(notifications: ScheduledNotification[]): void {
    scheduled = notifications.sort((first, second) => first.fireAt - second.fireAt);
    localStorage.setItem(SCHEDULED_NOTIFICATIONS_KEY, JSON.stringify(scheduled));
  }

  /** Delivers what is due, and returns what is still scheduled. */
  function deliverDue(): ScheduledNotification[] {
    const now = devClock.now();
    const due = scheduled.filter(({ fireAt }) => fireAt <= now);
    if (due.length === 0) return scheduled;
    saveSchedule(scheduled.slice(due.length));
    if (useDevSettings.getState().notificationPermission === 'granted') {
      delivered.push(...due);
      for (const { title, body } of due) console.info(`[notification] ${title}: ${body}`);
    }
    return scheduled;
  }

  setInterval(deliverDue, POLL_INTERVAL_MS);

  return {
    getPermission: async () => useDevSettings.getState().notificationPermission,
    async requestPermission() {
      const { notificationPermission, permissionAnswer } = useDevSettings.getState();
      if (notificationPermission !== 'undetermined') return notificationPermission;
      useDevSettings.setState({ notificationPermission: permissionAnswer });
      return permissionAnswer;
    },
    openSystemSettings: async () => console.info('[notification] Open the system settings'),
    listScheduledIds: async () => deliverDue().map(({ id }) => id),
    schedule: async (notification) =>
      saveSchedule([...deliverDue().filter(({ id }) => id !== notification.id), notification]),
    cancel: async (cancelledId) =>
      saveSchedule(deliverDue().filter(({ id }) => id !== cancelledId)),
    subscribeToResponses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    listScheduled: deliverDue,
    listDelivered() {
      deliverDue();
      return delivered;
    },
    respond(action) {
      const latest = delivered.at(-1);
      if (!latest) throw new Error('respond requires a delivered notification');
      for (const listener of listeners) listener({ action, subject: latest.subject });
    },
  };
}
