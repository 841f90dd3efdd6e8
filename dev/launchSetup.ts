import { saveEntitlement } from '@/features/billing/entitlementRepository';
import type { SettingsChanges } from '@/features/preferences/settings';
import { updateSettings } from '@/features/preferences/settingsRepository';
import type { Session } from '@/features/sessions/session';
import type { Tag } from '@/features/tags/tag';
import type { Database } from '@/shared/database/database';
import { openDatabase } from '@/shared/database/openDatabase';
import { sessions, tags } from '@/shared/database/schema';
import { saveRecords } from '@/shared/database/syncedRecords';
import type { Services } from '@/shared/services/services';
import { FLAG_KEYS } from '@/shared/services/storageKeys';
import type { ThemeName } from '@/shared/theme/themeName';

import { createSubscription, TEST_PLANS, type FakeBillingStore } from './fakeBilling';
import { seedSampleHistory } from './sampleHistory';

const SAMPLE_HISTORY_SEED = 1;

/** Data to put on the device before the app starts. */
export interface LaunchSetup {
  onboardingDone?: boolean;
  premium?: boolean;
  theme?: ThemeName;
  settings?: SettingsChanges;
  /** The number of sample sessions to generate. */
  history?: number;
  sessions?: Session[];
  tags?: Tag[];
}

export async function applyLaunchSetup(
  setup: LaunchSetup,
  services: Services,
  billingStore: FakeBillingStore,
): Promise<Database> {
  const database = await openDatabase(services);
  if (setup.onboardingDone) await services.flagStore.setItem(FLAG_KEYS.onboardingDone, 'true');
  await database.write(async (tx) => {
    if (setup.premium) {
      const subscription = createSubscription(TEST_PLANS.year, tx.now);
      billingStore.setState({ subscription });
      await saveEntitlement(tx, { premium: true, ...subscription });
    }
    if (setup.theme) await updateSettings(tx, { theme: setup.theme });
    if (setup.settings) await updateSettings(tx, setup.settings);
    if (setup.tags) await saveRecords(tx, tags, setup.tags);
    if (setup.sessions) await saveRecords(tx, sessions, setup.sessions);
  });
  if (setup.history) {
    await seedSampleHistory(database, { sessionCount: setup.history, seed: SAMPLE_HISTORY_SEED });
  }
  return database;
}
