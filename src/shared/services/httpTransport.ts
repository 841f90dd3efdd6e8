import type { AxiosAdapter } from 'axios';

import type { Unsubscribe } from './system';

export interface HttpTransport {
  /** The sync server's address; `null` in a build that was given none. */
  baseUrl: string | null;
  /** Replaces axios's network adapter. */
  adapter?: AxiosAdapter;
  /** Calls `listener` each time the device regains a network connection. */
  subscribeToReconnect(listener: () => void): Unsubscribe;
}
