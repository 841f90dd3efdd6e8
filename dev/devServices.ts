import { createBilling } from '@/platform/billing';
import type { Services } from '@/shared/services/services';

import { injectDatabaseFaults } from './databaseFaults';
import { devClock, loadDevSettings, useDevSettings } from './devSettings';
import { selectTransport } from './devTransport';
import { createFakeBilling } from './fakeBilling';
import { applyLaunchSetup } from './launchSetup';

/** What differs between a phone and the browser preview. */
export type DeviceServices = Omit<Services, 'billing' | 'clock'>;

async function createDeviceServices(): Promise<DeviceServices> {
  // Imported on demand: native modules throw in a browser, and browser APIs on a phone.
  if (process.env.EXPO_OS === 'web') {
    return (await import('./preview/services')).createPreviewServices();
  } else {
    return (await import('./phoneServices')).createPhoneServices();
  }
}

export async function createDevServices(): Promise<Services> {
  await loadDevSettings();
  const deviceServices = await createDeviceServices();
  const { secureStore, random } = deviceServices;
  const transport = selectTransport(deviceServices.transport, random);
  const services = {
    ...deviceServices,
    clock: devClock,
    transport,
    billing: useDevSettings.getState().usesAccountBilling
      ? createBilling({ secureStore, transport, clock: devClock })
      : createFakeBilling(useDevSettings, devClock),
  };

  const { launchSetup } = useDevSettings.getState();
  if (launchSetup) {
    useDevSettings.setState({ launchSetup: null });
    await applyLaunchSetup(launchSetup, services, useDevSettings);
  }
  return {
    ...services,
    openConnection: injectDatabaseFaults(services.openConnection, useDevSettings.getState),
  };
}
