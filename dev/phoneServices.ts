import Constants from 'expo-constants';

import { createPlatformServices } from '@/platform/services';
import { reloadOnTimeZoneChange } from '@/platform/timeZone';
import type { Notifier } from '@/shared/services/notifier';

import type { DeviceServices } from './devServices';
import { useDevSettings } from './devSettings';
import { getServerUrl } from './serverUrl';

/** The system knows nothing of the moved clock or the denied permission. */
function applyDevSettings(notifier: Notifier): Notifier {
  const isDenied = (): boolean => useDevSettings.getState().notificationPermission === 'denied';
  return {
    ...notifier,
    getPermission: async () => (isDenied() ? 'denied' : notifier.getPermission()),
    requestPermission: async () => (isDenied() ? 'denied' : notifier.requestPermission()),
    async schedule(notification) {
      if (isDenied()) return;
      const fireAt = notification.fireAt - useDevSettings.getState().clockOffsetMs;
      await notifier.schedule({ ...notification, fireAt });
    },
  };
}

export function createPhoneServices(): DeviceServices {
  reloadOnTimeZoneChange();
  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const services = createPlatformServices(getServerUrl(metroHost));
  return { ...services, notifier: applyDevSettings(services.notifier) };
}
