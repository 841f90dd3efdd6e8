import type { RandomSource } from '@/shared/services/system';
import { MINUTE_MS, SECOND_MS } from '@/shared/time';

export const POLL_INTERVAL_MS = 5 * SECOND_MS;
const MAX_BACKOFF_MS = 2 * MINUTE_MS;

/**
 * Doubles from `POLL_INTERVAL_MS` with each failure, less a jitter of up to half, so that devices
 * do not all return at once after an outage.
 */
export function getBackoffMs(failureCount: number, random: RandomSource): number {
  const [jitterByte = 0] = random.createBytes(1);
  const ceilingMs = Math.min(MAX_BACKOFF_MS, POLL_INTERVAL_MS * 2 ** (failureCount - 1));
  return ceilingMs * (1 - jitterByte / 510);
}
