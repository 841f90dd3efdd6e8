import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/shared/time';

export interface TimeOfDay {
  timeMs: number;
  /** Null for a local time. */
  utcOffsetMs: number | null;
}

const CLOCK = String.raw`(\d{1,2}):(\d\d)(?::(\d\d(?:[.,]\d+)?))?`;
const MERIDIEM = String.raw`\s*([ap])\.?\s?m\b\.?`;
const ZONE = String.raw`\s*(?:(?:gmt|utc)?([+-])(\d\d?):?(\d\d)?|(z|gmt|utc)\b)`;
const TIME = `${CLOCK}(?:${MERIDIEM})?(?:${ZONE})?`;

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
  const [, hourText, minuteText, secondText, meridiem, sign, offsetHour, offsetMinute, utc] = match;
  const hour = meridiem ? convertTo24Hour(Number(hourText), meridiem) : Number(hourText);
  const minute = Number(minuteText);
  const second = secondText ? Number(secondText.replace(',', '.')) : 0;
  if (hour === null || hour > 23 || minute > 59 || second >= 60) return null;

  const timeMs = hour * HOUR_MS + minute * MINUTE_MS + Math.round(second * SECOND_MS);
  if (!sign) return { timeMs, utcOffsetMs: utc ? 0 : null };
  const offsetMs = Number(offsetHour) * HOUR_MS + Number(offsetMinute ?? 0) * MINUTE_MS;
  if (offsetMs > 14 * HOUR_MS) return null;
  return { timeMs, utcOffsetMs: sign === '-' ? -offsetMs : offsetMs };
}

function convertTo24Hour(hour: number, meridiem: string): number | null {
  if (hour > 12) return null;
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}
