import type { DateOrder } from './types';

/** A date's midnight as if it were UTC, in each order that makes it a valid date. */
export type DateReadings = Record<DateOrder, number | null>;

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAYS = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
const SEPARATORS = /[\s,./\-年月日]+/;
const NO_READINGS: DateReadings = { dmy: null, mdy: null, ymd: null };
/** An earlier year is the zero date of a spreadsheet or of Unix time. */
const MIN_YEAR = 1971;

/** A date that starts with its year or names its month reads the same in every order. */
export function parseDateText(text: string): DateReadings {
  const tokens = text
    .toLowerCase()
    .split(SEPARATORS)
    .filter((token) => token !== '' && findName(WEEKDAYS, token) === -1)
    .map((token) => token.replace(/^(\d\d?)(st|nd|rd|th)$/, '$1'));
  if (tokens.length !== 3) return NO_READINGS;
  const [first, second, third] = tokens as [string, string, string];

  if (/^\d{4}$/.test(first)) return createUniformReadings(createDay(first, second, third));
  if (findName(MONTHS, first) !== -1) return createUniformReadings(createDay(third, first, second));
  if (findName(MONTHS, second) !== -1)
    return createUniformReadings(createDay(third, second, first));
  return {
    dmy: createDay(third, second, first),
    mdy: createDay(third, first, second),
    ymd: createDay(first, second, third),
  };
}

function createUniformReadings(dayMs: number | null): DateReadings {
  return { dmy: dayMs, mdy: dayMs, ymd: dayMs };
}

function findName(names: string[], token: string): number {
  return token >= 'a' && token.length >= 3 ? names.findIndex((name) => name.startsWith(token)) : -1;
}

function createDay(yearText: string, monthText: string, dayText: string): number | null {
  if (!/^(\d\d){1,2}$/.test(yearText) || !/^\d\d?$/.test(dayText)) return null;
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const monthIndex = /^\d\d?$/.test(monthText)
    ? Number(monthText) - 1
    : findName(MONTHS, monthText);
  const dayMs = Date.UTC(year, monthIndex, Number(dayText));
  // A day or month out of range rolls over into another month.
  return year >= MIN_YEAR && new Date(dayMs).getUTCMonth() === monthIndex ? dayMs : null;
}
