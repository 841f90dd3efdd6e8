import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import type {
  NotificationAction,
  NotificationPermission,
  NotificationResponse,
  NotificationSubject,
  Notifier,
  ScheduledNotification,
} from '@/shared/services/notifier';
import type { Unsubscribe } from '@/shared/services/system';

import { strings } from './strings';

/** Copied into the native projects by the expo-notifications config plugin. */
const SOUND_FILE_NAME = 'chime.wav';
// Android fixes a channel's sound when the channel is created.
const SOUND_CHANNEL_ID = 'timer-sound';
const SILENT_CHANNEL_ID = 'timer-silent';
const VIBRATION_PATTERN_MS = [0, 250, 250, 250];

/** Each action is the only button of a category with the same identifier. */
const ACTIONS: NotificationAction[] = ['startBreak', 'startFocus', 'extend'];

async function registerChannelsAndCategories(): Promise<void> {
  const channel = {
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    enableVibrate: true,
    showBadge: false,
  };
  await Promise.all([
    Notifications.setNotificationChannelAsync(SOUND_CHANNEL_ID, {
      ...channel,
      name: strings.soundChannel,
      sound: SOUND_FILE_NAME,
    }),
    Notifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, {
      ...channel,
      name: strings.silentChannel,
      sound: null,
    }),
    ...ACTIONS.map((action) =>
      Notifications.setNotificationCategoryAsync(action, [
        {
          identifier: action,
          buttonTitle: strings.actions[action],
          // A killed app receives no action unless the action opens it.
          options: { opensAppToForeground: true },
        },
      ]),
    ),
  ]);
}

function toPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  // Android reports the status `denied` before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

function toRequest(notification: ScheduledNotification): Notifications.NotificationRequestInput {
  const { id, kind, fireAt, title, body, soundOn, action, subject } = notification;
  return {
    identifier: id,
    content: {
      title,
      body,
      data: { kind, subject },
      sound: soundOn && SOUND_FILE_NAME,
      // Without a sound or a pattern, Android gets no vibration and no banner on any channel.
      vibrate: VIBRATION_PATTERN_MS,
      interruptionLevel: 'timeSensitive',
      ...(action && { categoryIdentifier: action }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS drops the milliseconds, which would announce a phase's end before it has ended.
      date: Math.ceil(fireAt / 1000) * 1000,
      channelId: soundOn ? SOUND_CHANNEL_ID : SILENT_CHANNEL_ID,
    },
  };
}

function subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    const { identifier, content } = response.notification.request;
    Notifications.clearLastNotificationResponse();
    // Android leaves a notification in the shade after a press on its button.
    Notifications.dismissNotificationAsync(identifier).catch(console.warn);
    listener({
      action: ACTIONS.find((action) => action === response.actionIdentifier) ?? null,
      subject: content.data?.subject as NotificationSubject,
    });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // In the foreground the app plays the completion chime itself.
      shouldPlaySound: request.content.data?.kind === 'warning',
      shouldSetBadge: false,
    }),
  });
  const registration = registerChannelsAndCategories();

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android shows the prompt only once a channel exists.
      await registration;
      return toPermission(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      );
    },
    openSystemSettings: openSettings,
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async schedule(notification) {
      await registration;
      await Notifications.scheduleNotificationAsync(toRequest(notification));
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    subscribeToResponses,
  };
}
