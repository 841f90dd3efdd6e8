import { RefusedFileError } from '@/shared/files/RefusedFileError';

import { getColumnKey } from './columnKey';
import { FORMATS, type ImportFormat } from './formats';
import { parseWindow, type CsvDialect } from './readCsvRows';
import { refusals } from './strings';

export interface Header {
  format: ImportFormat;
  dialect: CsvDialect;
  rowNumber: number;
  /** Without the unnamed columns at the end. */
  columnKeys: string[];
  /** With them. */
  cellCount: number;
  /** A space follows the delimiters. */
  isPadded: boolean;
}

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 50;
const SAMPLE_LENGTH = 32 * 1024;

/** Finds the first row that names the columns of a format, and the delimiter that splits it. */
export function findHeader(text: string): Header {
  const sampleText = text.slice(0, SAMPLE_LENGTH);
  const newline = /^[^\r\n]*\r(?!\r?\n)/.test(sampleText) ? '\r' : '\n';
  const unmatchedRows: string[][] = [];

  for (const delimiter of DELIMITERS) {
    const dialect: CsvDialect = { delimiter, newline };
    const records = parseWindow(sampleText, 0, dialect).slice(0, SAMPLE_ROW_COUNT);
    for (const [index, { cells }] of records.entries()) {
      const keys = cells.map(getColumnKey);
      const format = FORMATS.find((candidate) => listMissingColumns(candidate, keys).length === 0);
      if (format) {
        const columnKeys = keys.slice(0, keys.findLastIndex(Boolean) + 1);
        const isPadded = cells.some((cell) => cell.startsWith(' '));
        return {
          format,
          dialect,
          rowNumber: index + 1,
          columnKeys,
          cellCount: cells.length,
          isPadded,
        };
      }
      unmatchedRows.push(keys);
    }
  }
  throw new RefusedFileError(explainUnknownFormat(unmatchedRows));
}

function listMissingColumns(format: ImportFormat, keys: string[]): string[] {
  return format.requiredColumns.filter((column) => !keys.includes(getColumnKey(column)));
}

function explainUnknownFormat(keyRows: string[][]): string {
  for (const keys of keyRows) {
    if (isDailyTotalsHeader(keys)) return refusals.dailyTotals;
    for (const format of FORMATS) {
      const [missingColumn, ...others] = listMissingColumns(format, keys);
      if (missingColumn && others.length === 0 && format.requiredColumns.length > 2) {
        return refusals.missingColumn(format.source, missingColumn);
      }
    }
  }
  return refusals.unknownFormat;
}

function isDailyTotalsHeader(keys: string[]): boolean {
  const hasTotal = keys.some((key) => /^(total|focus)?(minutes|hours)$/.test(key));
  return keys.includes('date') && hasTotal && !keys.some((key) => key.includes('start'));
}
