import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';

import { createRoot } from '@/root';

import { createDevServices } from './devServices';
import { loadDevSettings } from './devSettings';
import { applyLaunchSetup } from './launchSetup';

const App = lazy(async (): Promise<{ default: ComponentType }> => {
  await loadDevSettings();
  const services = await createDevServices();
  await applyLaunchSetup(services);
  return { default: createRoot(services) };
});

export function DevRoot(): ReactElement {
  return (
    <Suspense>
      <App />
    </Suspense>
  );
}
