import Constants from 'expo-constants';

import { createPlatformServices } from '@/platform/services';
import { reloadOnTimeZoneChange } from '@/platform/timeZone';
import type { LockScreen } from '@/shared/services/lockScreen';
import type { Notifier } from '@/shared/services/notifier';

import type { DeviceServices } from './devServices';
import { useDevSettings } from './devSettings';
import { getServerUrl } from './serverUrl';

/** Removes the offset of the dev clock, which does not apply to the system clock. */
function toSystemTime(devTime: number): number {
  return devTime - useDevSettings.getState().clockOffsetMs;
}

function wrapNotifier(notifier: Notifier): Notifier {
  const isDenied = (): boolean => useDevSettings.getState().notificationPermission === 'denied';
  return {
    ...notifier,
    getPermission: async () => (isDenied() ? 'denied' : notifier.getPermission()),
    requestPermission: async () => (isDenied() ? 'denied' : notifier.requestPermission()),
    async schedule(notification) {
      if (isDenied()) return;
      await notifier.schedule({ ...notification, fireAt: toSystemTime(notification.fireAt) });
    },
  };
}

function wrapLockScreen(lockScreen: LockScreen): LockScreen {
  return {
    setContent(content) {
      if (content?.status !== 'running') return lockScreen.setContent(content);
      return lockScreen.setContent({
        ...content,
        startsAt: toSystemTime(content.startsAt),
        endsAt: toSystemTime(content.endsAt),
      });
    },
  };
}

export async function createPhoneServices(): Promise<DeviceServices> {
  reloadOnTimeZoneChange();
  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const services = createPlatformServices(getServerUrl(metroHost));
  const { notifier, lockScreen } = services;
  // The clock may have moved since these were scheduled. The app schedules them again.
  await Promise.all((await notifier.listScheduledIds()).map(notifier.cancel));
  return { ...services, notifier: wrapNotifier(notifier), lockScreen: wrapLockScreen(lockScreen) };
}
