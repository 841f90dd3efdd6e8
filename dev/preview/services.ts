import AsyncStorage from '@react-native-async-storage/async-storage';

import { random } from '@/platform/random';
import { openConnection } from '@/platform/sqlConnection';
import type { HttpTransport } from '@/shared/services/httpTransport';
import type { KeyValueStore } from '@/shared/services/system';

import type { DeviceServices } from '../devServices';
import { useDevSettings } from '../devSettings';
import { getServerUrl } from '../serverUrl';
import { SECURE_STORE_PREFIX } from '../storageKeys';
import { DateTimePicker } from './DateTimePicker';
import { files, printer } from './files';
import { keyDerivation } from './keyDerivation';
import { createPreviewNotifier } from './notifier';

const secureStore: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(SECURE_STORE_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(SECURE_STORE_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(SECURE_STORE_PREFIX + key),
};

function createTransport(): HttpTransport {
  return {
    baseUrl: getServerUrl(location.hostname),
    subscribeToReconnect(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  };
}

export async function createPreviewServices(): Promise<DeviceServices> {
  // Skia reads this global when a route first imports it.
  window.CanvasKit = await window.CanvasKitInit();
  const notifier = createPreviewNotifier();
  window.marzanoDev = { notifier, setSettings: useDevSettings.setState };
  return {
    random,
    openConnection,
    secureStore,
    flagStore: AsyncStorage,
    notifier,
    chime: { play: async () => console.info('[chime]') },
    lockScreen: { setContent: async (content) => console.debug('[lock screen]', content) },
    files,
    printer,
    keyDerivation,
    transport: createTransport(),
    DateTimePicker,
  };
}
