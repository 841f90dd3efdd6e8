export const SECOND_MS = 1000;
export const MINUTE_SEC = 60;
export const MINUTE_MS = MINUTE_SEC * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
/** A duration of 24 hours. Calendar days vary in length, so their boundaries come from date-fns. */
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds from `start`, inclusive, to `end`, exclusive. */
export interface TimeRange {
  start: number;
  end: number;
}

export function getWholeMinutes(durationSec: number): number {
  return Math.floor(durationSec / MINUTE_SEC);
}
