import type { ScryptParameters } from '@/shared/services/system';

export const KEY_BYTE_COUNT = 32;

interface ScryptOptions {
  N: number;
  r: number;
  p: number;
  maxmem: number;
}

/** scrypt needs slightly more than 128 * n * r bytes, and `maxmem` defaults to 32 MiB. */
export function toScryptOptions({ n, r, p }: ScryptParameters): ScryptOptions {
  return { N: n, r, p, maxmem: 256 * n * r };
}
