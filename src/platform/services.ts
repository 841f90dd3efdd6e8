import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/shared/services/services';

import { createBilling } from './billing';
import { chime } from './chime';
import { DateTimePicker } from './DateTimePicker';
import { files, printer } from './files';
import { keyDerivation } from './keyDerivation';
import { createLockScreen } from './lockScreen';
import { createNotifier } from './notifier';
import { random } from './random';
import { secureStore } from './secureStore';
import { openConnection } from './sqlConnection';
import { createTransport } from './transport';

export function createPlatformServices(serverUrl: string | null): Services {
  const transport = createTransport(serverUrl);
  const clock = { now: Date.now };
  return {
    clock,
    random,
    openConnection,
    secureStore,
    flagStore: AsyncStorage,
    notifier: createNotifier(),
    chime,
    lockScreen: createLockScreen(),
    billing: createBilling({ secureStore, transport, clock }),
    files,
    printer,
    keyDerivation,
    transport,
    DateTimePicker,
  };
}
