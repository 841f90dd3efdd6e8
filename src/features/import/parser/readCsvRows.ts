import Papa from 'papaparse';

import type { ProgressListener } from '@/shared/chunks';
import { RefusedFileError } from '@/shared/files/RefusedFileError';
import { yieldToUi } from '@/shared/yieldToUi';

import { MAX_ROW_COUNT } from '../limits';
import { refusals } from './strings';
import type { CsvRow } from './types';

export interface CsvDialect {
  delimiter: string;
  /** With `\n`, the `\r` of a CRLF stays in the last cell and is trimmed with it. */
  newline: '\n' | '\r';
}

interface CsvRecord {
  cells: string[];
  endOffset: number;
  hasQuoteError: boolean;
}

const WINDOW_LENGTH = 64 * 1024;
/** Bounds the blank rows too. A spreadsheet can pad a file with them up to its own last row. */
const MAX_ROW_NUMBER = 2 ** 20 + 1;

/** Parses the complete records in a window of `text` that starts at `offset`: at least one. */
export function parseWindow(text: string, offset: number, dialect: CsvDialect): CsvRecord[] {
  for (let length = WINDOW_LENGTH; ; length *= 2) {
    const records: CsvRecord[] = [];
    Papa.parse<string[]>(text.slice(offset, offset + length), {
      delimiter: dialect.delimiter,
      newline: dialect.newline,
      fastMode: false,
      step: ({ data, errors, meta }) => {
        const hasQuoteError = errors.length > 0;
        records.push({ cells: data, endOffset: offset + meta.cursor, hasQuoteError });
      },
    });
    if (offset + length >= text.length) return records;
    if (records.length > 1) return records.slice(0, -1);
  }
}

/** Returns the rows below row `headerRowNumber` that are not blank. */
export async function readCsvRows(
  text: string,
  dialect: CsvDialect,
  headerRowNumber: number,
  onProgress?: ProgressListener,
): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  let offset = 0;
  while (offset < text.length) {
    if (offset > 0) await yieldToUi();
    const records = parseWindow(text, offset, dialect);
    for (const { cells, hasQuoteError } of records) {
      rowNumber += 1;
      // An unbalanced quote merges the following rows into this one, so it cannot be skipped.
      if (hasQuoteError) throw new RefusedFileError(refusals.unclosedQuote(rowNumber));
      if (rowNumber > headerRowNumber && !cells.every(isBlank)) rows.push({ rowNumber, cells });
    }
    if (rows.length > MAX_ROW_COUNT || rowNumber > MAX_ROW_NUMBER) {
      throw new RefusedFileError(refusals.tooManyRows);
    }
    offset = records.at(-1)?.endOffset ?? text.length;
    onProgress?.(offset / text.length);
  }
  return rows;
}

export function isBlank(cell: string): boolean {
  return cell.trim() === '';
}
