import type {
  NotificationPermission,
  NotificationResponse,
  Notifier,
  ScheduledNotification,
} from '@/shared/services/notifier';

/** Records the schedule. A notification counts as delivered once `Date.now()` reaches `fireAt`. */
export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'granted';
  /** What the user answers to the system prompt. */
  permissionAnswer: NotificationPermission = 'granted';
  permissionRequestCount = 0;
  settingsOpenCount = 0;
  /** Every argument of `schedule`, in call order. */
  readonly scheduleCalls: ScheduledNotification[] = [];

  private notifications: ScheduledNotification[] = [];
  private launchResponse: NotificationResponse | null = null;
  private readonly listeners = new Set<(response: NotificationResponse) => void>();

  /** Pending notifications, earliest first. */
  get scheduled(): ScheduledNotification[] {
    return this.notifications.filter(({ fireAt }) => fireAt > Date.now());
  }

  get delivered(): ScheduledNotification[] {
    return this.notifications.filter(({ fireAt }) => fireAt <= Date.now());
  }

  /** Reports a press. Without a subscriber, it becomes the response that launches the app. */
  respond(response: NotificationResponse): void {
    if (this.listeners.size === 0) this.launchResponse = response;
    for (const listener of this.listeners) listener(response);
  }

  getPermission = async (): Promise<NotificationPermission> => this.permission;

  requestPermission = async (): Promise<NotificationPermission> => {
    this.permissionRequestCount += 1;
    if (this.permission === 'undetermined') this.permission = this.permissionAnswer;
    return this.permission;
  };

  openSystemSettings = async (): Promise<void> => {
    this.settingsOpenCount += 1;
  };

  listScheduledIds = async (): Promise<string[]> => this.scheduled.map(({ id }) => id);

  schedule = async (notification: ScheduledNotification): Promise<void> => {
    this.scheduleCalls.push(notification);
    this.removePending(notification.id);
    this.notifications.push(notification);
    this.notifications.sort((first, second) => first.fireAt - second.fireAt);
  };

  cancel = async (id: string): Promise<void> => this.removePending(id);

  subscribeToResponses: Notifier['subscribeToResponses'] = (listener) => {
    this.listeners.add(listener);
    if (this.launchResponse) listener(this.launchResponse);
    this.launchResponse = null;
    return () => this.listeners.delete(listener);
  };

  private removePending(removedId: string): void {
    this.notifications = [
      ...this.delivered,
      ...this.scheduled.filter(({ id }) => id !== removedId),
    ];
  }
}
