import { DAY_MS } from '@/shared/time';

import { getColumnKey } from './columnKey';
import type { DateSample } from './dateOrder';
import { parseDateText } from './dateText';
import { createLocalTimeResolver, type Instants } from './localTime';
import { skipReasons, type ValueKind } from './strings';
import { parseTimeText, splitDateTime } from './timeText';
import type { CsvRow, DateOrder, SkipCause } from './types';

export class SkippedRowError extends Error {
  readonly skipCause: SkipCause;

  constructor(skipCause: SkipCause, reason: string) {
    super(reason);
    this.skipCause = skipCause;
  }
}

const MINUTES_PATTERN = /^(\d+(?:[.,]\d+)?(?:e[+-]?\d+)?)\s*(?:min|mins|minutes?)?$/i;
/** `1,440` is a minute and a half or a day, depending on the locale. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9][.,](?!000)\d{3}$/;

/** Reads typed values from `row` by column name. An unreadable value throws `SkippedRowError`. */
export class RowReader {
  row: CsvRow = { rowNumber: 0, cells: [] };
  dateOrder: DateOrder = 'dmy';
  /** Every date text seen so far, each parsed once. */
  readonly dateSamples = new Map<string, DateSample>();
  private readonly columnKeys: string[];
  private readonly indexByColumn = new Map<string, number>();
  private readonly resolveLocalTime = createLocalTimeResolver();

  constructor(columnKeys: string[]) {
    this.columnKeys = columnKeys;
  }

  readText(column: string): string {
    let index = this.indexByColumn.get(column);
    if (index === undefined) {
      index = this.columnKeys.indexOf(getColumnKey(column));
      this.indexByColumn.set(column, index);
    }
    return this.row.cells[index]?.trim() ?? '';
  }

  hasValue(column: string): boolean {
    return this.readText(column) !== '';
  }

  /** `valueByKeyword` has lower-case keys. */
  readKeyword<Value>(column: string, valueByKeyword: Record<string, Value>): Value {
    const keyword = this.readText(column).toLowerCase();
    if (Object.hasOwn(valueByKeyword, keyword)) return valueByKeyword[keyword] as Value;
    throw this.createValueError(column, Object.keys(valueByKeyword));
  }

  readMinutes(column: string): number {
    const number = MINUTES_PATTERN.exec(this.readText(column))?.[1];
    const minutes = Number(number?.replace(',', '.'));
    if (!number || !Number.isFinite(minutes) || AMBIGUOUS_NUMBER_PATTERN.test(number)) {
      throw this.createValueError(column, 'minutes');
    }
    return minutes;
  }

  /** Adds the date in `column` to `dateSamples`. */
  sampleDate(column: string): void {
    this.getDateSample(splitDateTime(this.readText(column)).dateText);
  }

  /** Without `timeColumn`, `dateColumn` holds both the date and the time. */
  readInstants(dateColumn: string, timeColumn?: string): Instants {
    const instants = this.findInstants(dateColumn, timeColumn, 0);
    if (instants.length > 0) return instants as unknown as Instants;
    const text = this.readText(timeColumn ?? dateColumn);
    throw new SkippedRowError('nonexistentTime', skipReasons.nonexistentTime(text));
  }

  /** As `readInstants`, `dayOffset` days later, and empty for a time that the clocks skipped. */
  findInstants(dateColumn: string, timeColumn: string | undefined, dayOffset: number): number[] {
    const { dateText, timeText } = splitDateTime(this.readText(dateColumn));
    const dateMs = this.getDateSample(dateText).readings[this.dateOrder];
    if (dateMs === null) throw this.createValueError(dateColumn, timeColumn ? 'date' : 'dateTime');
    const time = parseTimeText(timeColumn ? this.readText(timeColumn) : timeText);
    if (!time)
      throw this.createValueError(timeColumn ?? dateColumn, timeColumn ? 'time' : 'dateTime');

    const dayMs = dateMs + dayOffset * DAY_MS;
    if (time.utcOffsetMs === null) return this.resolveLocalTime(dayMs, time.timeMs);
    return [dayMs + time.timeMs - time.utcOffsetMs];
  }

  private getDateSample(dateText: string): DateSample {
    let sample = this.dateSamples.get(dateText);
    if (!sample) {
      sample = { rowNumber: this.row.rowNumber, dateText, readings: parseDateText(dateText) };
      this.dateSamples.set(dateText, sample);
    }
    return sample;
  }

  private createValueError(column: string, expected: ValueKind | string[]): SkippedRowError {
    const reason = skipReasons.invalidValue(column, this.readText(column), expected);
    return new SkippedRowError('invalidValue', reason);
  }
}
