import { getCalendars } from 'expo-localization';

import { createDateFormatter } from './date';

// `Intl` follows the locale alone; the device's 24-hour switch comes from the calendar settings.
const uses24HourClock =
  getCalendars()[0]?.uses24hourClock ??
  !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;

const TIME_OPTIONS: Intl.DateTimeFormatOptions = uses24HourClock
  ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
  : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

/** "09:45" or "9:45 AM". */
export const formatTime = createDateFormatter(TIME_OPTIONS);

const formatWholeHour = uses24HourClock
  ? formatTime
  : createDateFormatter({ hour: 'numeric', hourCycle: 'h12' });

/** "09:00" or "9 AM". `hour` is from 0 to 24. */
export function formatHour(hour: number): string {
  return formatWholeHour(new Date(2023, 0, 1, hour).getTime());
}
