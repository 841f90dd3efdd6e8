import { lazy, Suspense, type ReactElement } from 'react';

import { createRoot } from '@/root';

import { createDevServices } from './devServices';
import { DevMenu } from './menu/DevMenu';

const App = lazy(async () => ({ default: createRoot(await createDevServices()) }));

export function DevRoot(): ReactElement {
  return (
    <Suspense>
      <App />
      <DevMenu />
    </Suspense>
  );
}
