import { getWholeMinutes, MINUTE_SEC } from '@/shared/time';

import { formatCount, formatNumber } from './number';

/** "50 min", "1h" or "2h 55m". `totalMinutes` is an integer. */
export function formatDuration(totalMinutes: number): string {
  if (totalMinutes < 60) return `${totalMinutes} min`;
  const hours = `${formatNumber(Math.floor(totalMinutes / 60))}h`;
  return totalMinutes % 60 === 0 ? hours : `${hours} ${totalMinutes % 60}m`;
}

/** As `formatDuration`, rounded down to a whole minute. */
export function formatDurationSec(durationSec: number): string {
  return formatDuration(getWholeMinutes(durationSec));
}

/** "2 hours 55 minutes", for screen readers, which read "55m" as metres. */
export function formatSpokenDuration(totalMinutes: number): string {
  const minutes = formatCount(totalMinutes % 60, 'minute');
  if (totalMinutes < 60) return minutes;
  const hours = formatCount(Math.floor(totalMinutes / 60), 'hour');
  return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
}

/** Rounds up to a whole minute, so a countdown never reads as zero before it ends. */
export function formatSpokenCountdown(remainingSec: number): string {
  return formatSpokenDuration(Math.ceil(remainingSec / MINUTE_SEC));
}

/** "05:00". `totalSeconds` is an integer. */
export function formatClock(totalSeconds: number): string {
  return [Math.floor(totalSeconds / 60), totalSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
