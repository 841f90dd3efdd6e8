import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from '@/shared/services/system';

export const random: RandomSource = {
  // Not `getRandomBytes`, which falls back to `Math.random` under a debugger.
  createBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  createUuid: randomUUID,
};
