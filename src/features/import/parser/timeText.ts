import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/shared/time';

import { getUtcOffsetMs } from './localTime';

export interface TimeOfDay {
  timeMs: number;
  /** Null for a local time. */
  utcOffsetMs: number | null;
}

const CLOCK = String.raw`(\d{1,2}):(\d\d)(?::(\d\d(?:[.,]\d+)?))?`;
const MERIDIEM = String.raw`\s*([ap])\.?\s?m\b\.?`;
const ZONE = String.raw`\s*(?:(?:gmt|utc)?([+-])(\d\d?):?(\d\d)?|(z|gmt|utc|[ecmp][sd]t)\b)`;
const TIME = `${CLOCK}(?:${MERIDIEM})?(?:${ZONE})?`;

/** Java's `Date.toString`, the first of Forest's two formats, names the North American zones. */
const OFFSET_HOURS_BY_ZONE: Record<string, number> = {
  edt: -4,
  est: -5,
  cdt: -5,
  cst: -6,
  mdt: -6,
  mst: -7,
  pdt: -7,
  pst: -8,
};

const TIME_PATTERN = new RegExp(`^${TIME}$`, 'i');
/** The time is in the middle of `Mon Mar 04 07:30:00 GMT+01:00 2019`. */
const EMBEDDED_TIME_PATTERN = new RegExp(String.raw`[t\s]${TIME}(?=\s|$)`, 'i');
/** `2021-03-04-10-25`. */
const HYPHENATED_PATTERN = /^(\d{4}-\d\d?-\d\d?)-(\d\d?)-(\d\d)$/;

/** `timeText` is empty when `text` holds no time. */
export function splitDateTime(text: string): { dateText: string; timeText: string } {
  const match = EMBEDDED_TIME_PATTERN.exec(text);
  if (match) {
    const dateText = text.slice(0, match.index) + text.slice(match.index + match[0].length);
    return { dateText, timeText: match[0].slice(1) };
  }
  const [, dateText, hour, minute] = HYPHENATED_PATTERN.exec(text) ?? [];
  return dateText ? { dateText, timeText: `${hour}:${minute}` } : { dateText: text, timeText: '' };
}

/** Reads a 12-hour or 24-hour time, with optional seconds and offset. */
export function parseTimeText(text: string): TimeOfDay | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, hourText, minuteText, secondText, meridiem, sign, offsetHour, offsetMinute, zone] =
    match;
  const hour = meridiem ? convertTo24Hour(Number(hourText), meridiem) : Number(hourText);
  const minute = Number(minuteText);
  const second = secondText ? Number(secondText.replace(',', '.')) : 0;
  if (hour === null || hour > 23 || minute > 59 || second >= 60) return null;

  const timeMs = hour * HOUR_MS + minute * MINUTE_MS + Math.round(second * SECOND_MS);
  if (zone) {
    const utcOffsetMs = getZoneOffsetMs(zone.toLowerCase());
    return utcOffsetMs === null ? null : { timeMs, utcOffsetMs };
  }
  if (!sign) return { timeMs, utcOffsetMs: null };
  const offsetMs = Number(offsetHour) * HOUR_MS + Number(offsetMinute ?? 0) * MINUTE_MS;
  if (offsetMs > 14 * HOUR_MS) return null;
  return { timeMs, utcOffsetMs: sign === '-' ? -offsetMs : offsetMs };
}

/** `CST` is also China Standard Time, so it is null unless the device is in that US zone. */
function getZoneOffsetMs(zone: string): number | null {
  const offsetMs = (OFFSET_HOURS_BY_ZONE[zone] ?? 0) * HOUR_MS;
  return zone === 'cst' && getUtcOffsetMs(Date.UTC(2020, 0)) !== offsetMs ? null : offsetMs;
}

function convertTo24Hour(hour: number, meridiem: string): number | null {
  if (hour > 12) return null;
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}
