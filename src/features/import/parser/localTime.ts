import { DAY_MS, MINUTE_MS } from '@/shared/time';

/** The moments that a time in a file can mean, earliest first: two in an hour that repeats. */
export type Instants = readonly [number, ...number[]];

/** `dayMs` is the date's midnight as if it were UTC, and `timeMs` the time of day. */
export type LocalTimeResolver = (dayMs: number, timeMs: number) => number[];

export function getUtcOffsetMs(timestamp: number): number {
  return -new Date(timestamp).getTimezoneOffset() * MINUTE_MS;
}

/**
 * The resolver returns no instant for a time that the clocks skipped. It asks for the zone's
 * offsets once a date, not once a row.
 */
export function createLocalTimeResolver(): LocalTimeResolver {
  const offsetsByDay = new Map<number, [beforeMs: number, afterMs: number]>();
  return (dayMs, timeMs) => {
    let offsets = offsetsByDay.get(dayMs);
    if (!offsets) {
      offsets = [getUtcOffsetMs(dayMs - DAY_MS), getUtcOffsetMs(dayMs + 2 * DAY_MS)];
      offsetsByDay.set(dayMs, offsets);
    }
    const wallClockMs = dayMs + timeMs;
    if (offsets[0] === offsets[1]) return [wallClockMs - offsets[0]];
    return offsets
      .filter((offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs) === offsetMs)
      .map((offsetMs) => wallClockMs - offsetMs);
  };
}
