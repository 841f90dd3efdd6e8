import { ENTRY_MIN_LIMIT } from '@/features/sessions/session';
import { formatCount, formatNumber } from '@/shared/format/number';
import { truncateCodePoints } from '@/shared/text';

import { MAX_FILE_MB, MAX_ROW_COUNT } from '../limits';

// What the parser tells the user.

interface DateInRow {
  rowNumber: number;
  dateText: string;
}

const MAX_QUOTED_LENGTH = 40;

const VALUE_KINDS = {
  date: 'a date like 2026-03-04',
  time: 'a time like 14:30',
  dateTime: 'a date and time like 2026-03-04 14:30',
  minutes: 'a number of minutes like 25',
};

export type ValueKind = keyof typeof VALUE_KINDS;

function quoteValue(text: string): string {
  const start = truncateCodePoints(text, MAX_QUOTED_LENGTH);
  return `“${start}${start === text ? '' : '…'}”`;
}

export const refusals = {
  tooLarge: `This file is over the limit of ${MAX_FILE_MB} MB. Export a shorter period and import it in parts.`,
  tooManyRows: `This file is over the limit of ${formatNumber(MAX_ROW_COUNT)} rows. Export a shorter period and import it in parts.`,
  notUtf8:
    'This isn’t a CSV file in UTF-8. If it’s a spreadsheet or a CSV file in another encoding, open it in a spreadsheet app and save it as “CSV UTF-8”.',
  empty: 'This file is empty. Export it again.',
  backup: 'A Marzano backup opens with Restore, which brings back your settings too.',
  unknownFormat:
    'Its columns don’t match a CSV export from Marzano, Forest, Goodtime, Toggl Track or Clockify. From Toggl Track and Clockify, export the detailed report.',
  dailyTotals:
    'This file has daily totals and no start times, as Pomofocus reports do. Each session needs the time it started.',
  missingColumn: (source: string, column: string): string =>
    `This file has no “${column}” column, which an export from ${source} needs. If it is one, export it again with all its columns.`,
  noRows: (source: string): string =>
    `This ${source} export has column names but no sessions. Export a period that has some.`,
  truncated: (rowNumber: number): string =>
    `This file stops in the middle of row ${rowNumber}, so it was probably cut off. Export or download it again.`,
  unclosedQuote: (rowNumber: number): string =>
    `Row ${rowNumber} has a quotation mark that isn’t closed, so the file was cut off or edited there. Fix that row or export it again.`,
  mixedDateOrder: (dayFirst: DateInRow, monthFirst: DateInRow): string =>
    `Row ${dayFirst.rowNumber} has the day first (${dayFirst.dateText}), but row ${monthFirst.rowNumber} has the month first (${monthFirst.dateText}). Write all dates in one order.`,
};

export const skipReasons = {
  break: 'A break, not a focus session',
  endBeforeStart: 'Ends before it starts',
  tooShort: `Shorter than ${formatCount(ENTRY_MIN_LIMIT.min, 'minute')}`,
  tooLong: `Longer than ${formatCount(ENTRY_MIN_LIMIT.max, 'minute')}`,
  future: 'Ends in the future',
  repeated: (rowNumber: number): string => `Same start and length as row ${rowNumber}`,
  columnCount: (cellCount: number, columnCount: number): string =>
    `Has ${formatCount(cellCount, 'value')} for ${columnCount} columns`,
  nonexistentTime: (text: string): string =>
    `${quoteValue(text)} doesn’t exist in your time zone: the clocks went forward then`,
  invalidValue: (column: string, text: string, expected: ValueKind | string[]): string => {
    const expectation = Array.isArray(expected) ? expected.join(' or ') : VALUE_KINDS[expected];
    return `“${column}” is ${text === '' ? 'empty' : quoteValue(text)}, but needs to be ${expectation}`;
  },
};
