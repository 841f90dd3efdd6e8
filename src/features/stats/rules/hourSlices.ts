import type { RunningInterval } from '@/shared/database/schema';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/shared/time';

export const HOURS_PER_DAY = 24;
const DAYTIME_HOURS = [8, 19];

/** The part of a running interval that lies within one hour of the local clock. */
interface HourSlice {
  start: Date;
  durationMs: number;
}

/** The daytime hours, extended to the first and last hour in `sessionCounts` that has a session. */
export function listChartHours(sessionCounts: number[]): number[] {
  const hours = [...sessionCounts.keys()];
  const requiredHours = [...DAYTIME_HOURS, ...hours.filter((hour) => sessionCounts[hour]! > 0)];
  return hours.slice(Math.min(...requiredHours), Math.max(...requiredHours) + 1);
}

export function splitByHour(intervals: RunningInterval[]): HourSlice[] {
  const slices: HourSlice[] = [];
  for (const interval of intervals) {
    const end = interval.startedAt + interval.durationSec * SECOND_MS;
    for (let time = interval.startedAt; time < end;) {
      // Local fields, because a time zone's offset need not be a whole number of hours.
      const start = new Date(time);
      const elapsedMs =
        start.getMinutes() * MINUTE_MS + start.getSeconds() * SECOND_MS + start.getMilliseconds();
      const durationMs = Math.min(end - time, HOUR_MS - elapsedMs);
      slices.push({ start, durationMs });
      time += durationMs;
    }
  }
  return slices;
}
