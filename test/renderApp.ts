import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createRootWrapper } from '@/root';
import type { Database } from '@/shared/database/database';
import * as openDatabaseModule from '@/shared/database/openDatabase';

import { applyLaunchSetup, type LaunchSetup } from '../dev/launchSetup';
import { createTestServices, type TestServices } from './services';
import { DEFAULT_START_TIME } from './testDate';
import { flushUpdates } from './time';

interface RenderAppOptions extends LaunchSetup {
  initialUrl?: string;
  /**
   * Sets Jest's clock. A string without an offset is a local time. The default is
   * `DEFAULT_START_TIME`, or the current fake time for a restart on the same `services`.
   */
  now?: number | string;
  services?: TestServices;
  /** Runs before the app starts. */
  seed?(database: Database, services: TestServices): Promise<unknown>;
}

type RenderedApp = ReturnType<typeof renderRouter> & {
  services: TestServices;
  /** The app's own instance, so the screens react to a test's writes. */
  database: Database;
};

const launchedServices = new WeakSet<TestServices>();

/** Renders the real routes under fake timers, and resolves once the app has started. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { initialUrl, now, services = createTestServices(), seed, ...launchSetup } = options;
  const defaultTime = launchedServices.has(services) ? Date.now() : DEFAULT_START_TIME;
  launchedServices.add(services);
  jest.useFakeTimers({ now: new Date(now ?? defaultTime) });
  AppState.currentState = 'active';

  const seedDatabase = await applyLaunchSetup(
    { onboardingDone: true, ...launchSetup },
    { ...services, openConnection: services.openConnectionWithoutFaults },
    services.billingStore,
  );
  await seed?.(seedDatabase, services);

  const openDatabase = jest.spyOn(openDatabaseModule, 'openDatabase');
  const result = renderRouter('./src/app', { initialUrl, wrapper: createRootWrapper(services) });
  await flushUpdates();
  const database = await openDatabase.mock.results[0]?.value.catch(() => seedDatabase);
  openDatabase.mockRestore();
  return Object.assign(result, { services, database });
}
