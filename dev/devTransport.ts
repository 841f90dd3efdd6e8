import type { HttpTransport } from '@/shared/services/httpTransport';
import type { RandomSource } from '@/shared/services/system';

import { devClock, useDevSettings } from './devSettings';
import { createFakeAdapter, FAKE_SERVER_URL } from './fakeServer/fakeAdapter';
import { createFakeServer } from './fakeServer/fakeServer';

function createFakeTransport(random: RandomSource): HttpTransport {
  const server = createFakeServer({ clock: devClock, random, log: console.info });
  return {
    baseUrl: FAKE_SERVER_URL,
    adapter: createFakeAdapter(server, () => useDevSettings.getState().serverFaults),
    subscribeToReconnect: (listener) =>
      useDevSettings.subscribe(({ serverFaults }, previous) => {
        if (previous.serverFaults.offline && !serverFaults.offline) listener();
      }),
  };
}

/** The transport that the `serverKind` setting selects at launch. */
export function selectTransport(realTransport: HttpTransport, random: RandomSource): HttpTransport {
  switch (useDevSettings.getState().serverKind) {
    case 'real':
      return realTransport;
    case 'fake':
      return createFakeTransport(random);
    case 'none':
      return { ...realTransport, baseUrl: null };
  }
}
