import { createURL, openURL } from 'expo-linking';
import notifyKit, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
  type NotificationAndroid,
} from 'react-native-notify-kit';

import type { LockScreen, LockScreenContent } from '@/shared/services/lockScreen';
import { PALETTES } from '@/shared/theme/palettes';

import { strings } from './strings';

const CHANNEL_ID = 'countdown';
const NOTIFICATION_ID = 'countdown';
/** The drawable that the expo-notifications config plugin generates. */
const SMALL_ICON = 'notification_icon';

function getCountdownOptions(endsAt: number): NotificationAndroid {
  return {
    ongoing: true,
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: endsAt,
    // The chronometer would run on below zero, so the system removes it when the phase ends.
    timeoutAfter: Math.max(1, endsAt - Date.now()),
  };
}

async function setContent(content: LockScreenContent | null): Promise<void> {
  if (!content) return notifyKit.cancelDisplayedNotification(NOTIFICATION_ID);
  await notifyKit.createChannel({
    id: CHANNEL_ID,
    name: strings.countdownChannel,
    importance: AndroidImportance.LOW,
    visibility: AndroidVisibility.PUBLIC,
    badge: false,
  });
  await notifyKit.displayNotification({
    id: NOTIFICATION_ID,
    title: content.title,
    body: content.detail,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: SMALL_ICON,
      color: PALETTES.light[content.phase === 'focus' ? 'focusAccent' : 'breakAccent'],
      category: AndroidCategory.PROGRESS,
      visibility: AndroidVisibility.PUBLIC,
      autoCancel: false,
      onlyAlertOnce: true,
      ...(content.status === 'running' && getCountdownOptions(content.endsAt)),
    },
  });
}

/** A press only brings the app forward, on whichever screen it was left. */
async function openTimerOnPress({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS && detail.notification?.id === NOTIFICATION_ID) {
    await openURL(createURL('/'));
  }
}

export function createLockScreen(): LockScreen {
  notifyKit.onForegroundEvent(openTimerOnPress);
  notifyKit.onBackgroundEvent(openTimerOnPress);
  return { setContent };
}
