import type { Services } from '@/shared/services/services';
import { FLAG_KEYS } from '@/shared/services/storageKeys';

import { saveDevSettings, useDevSettings } from './devSettings';
import { createSubscription, TEST_PLANS } from './fakeBilling';

/** Data to put on the device before the app starts. */
export interface LaunchSetup {
  onboardingDone?: boolean;
  premium?: boolean;
  /** The number of sample sessions to add. */
  history?: number;
  theme?: string;
}

export async function applyLaunchSetup(services: Services): Promise<void> {
  const { launchSetup } = useDevSettings.getState();
  if (!launchSetup) return;
  useDevSettings.setState({ launchSetup: null });
  await saveDevSettings();

  if (launchSetup.onboardingDone)
    await services.flagStore.setItem(FLAG_KEYS.onboardingDone, 'true');
  if (launchSetup.premium) {
    useDevSettings.setState({
      subscription: createSubscription(TEST_PLANS.year, services.clock.now()),
    });
  }
}
