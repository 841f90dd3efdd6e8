import { addNetworkStateListener } from 'expo-network';

import type { HttpTransport } from '@/shared/services/httpTransport';

export function createTransport(baseUrl: string | null): HttpTransport {
  return {
    baseUrl,
    subscribeToReconnect(listener) {
      // A change from one network to another counts too: it drops the requests in flight.
      const subscription = addNetworkStateListener(({ isConnected }) => {
        if (isConnected) listener();
      });
      return () => subscription.remove();
    },
  };
}
