import { isSameDay } from 'date-fns/isSameDay';

import type { Session } from '@/features/sessions/session';
import { formatDate } from '@/shared/format/date';
import { formatTime } from '@/shared/format/time';

import { strings } from '../strings';

/** Includes the date when it is not that of `startedAt`. */
export function formatEndTime(startedAt: number, endedAt: number): string {
  const time = formatTime(endedAt);
  return isSameDay(startedAt, endedAt) ? time : `${time} (${formatDate(endedAt, 'dayMonth')})`;
}

/** "09:45 – 10:10", or "09:45 – now" for an active session. */
export function formatTimeSpan({ startedAt, endedAt }: Session): string {
  const end = endedAt === null ? strings.form.now : formatEndTime(startedAt, endedAt);
  return `${formatTime(startedAt)} – ${end}`;
}
