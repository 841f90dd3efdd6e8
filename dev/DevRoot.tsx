import { lazy, Suspense, type ReactElement } from 'react';

import { createRoot } from '@/root';

import { createDevServices } from './devServices';

const App = lazy(async () => ({ default: createRoot(await createDevServices()) }));

export function DevRoot(): ReactElement {
  return (
    <Suspense>
      <App />
    </Suspense>
  );
}
