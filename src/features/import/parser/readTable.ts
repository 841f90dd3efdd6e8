import { scaleProgress, type ProgressListener } from '@/shared/chunks';
import { hasBackupSignature } from '@/shared/files/backupSignature';
import { decodeUtf8 } from '@/shared/files/decodeUtf8';
import { RefusedFileError } from '@/shared/files/RefusedFileError';
import type { PickedFile } from '@/shared/services/files';

import { MAX_FILE_BYTES } from '../limits';
import { alignRows } from './alignRows';
import { getColumnKey } from './columnKey';
import { findHeader, type Header } from './findHeader';
import { isBlank, readCsvRows } from './readCsvRows';
import { refusals } from './strings';
import type { CsvRow } from './types';

interface Table {
  header: Header;
  rows: CsvRow[];
}

const TRUNCATED_BOOLEAN_PATTERN = /^(t|tr|tru|f|fa|fal|fals)$/i;

/** Recognises the format of `file` and splits it into rows, or throws `RefusedFileError`. */
export async function readTable(file: PickedFile, onProgress?: ProgressListener): Promise<Table> {
  const text = await readText(file, scaleProgress(onProgress, 0, 0.5));
  const header = findHeader(text);
  const { format, dialect, rowNumber, isPadded } = header;
  const csvText = isPadded ? removeQuotePadding(text) : (format.repairText?.(text) ?? text);
  const rows = await readCsvRows(csvText, dialect, rowNumber, scaleProgress(onProgress, 0.5, 1));

  const lastRow = rows.at(-1);
  if (!lastRow) throw new RefusedFileError(refusals.noRows(format.source));
  const endsWithNewline = text.endsWith('\n') || text.endsWith('\r');
  if (!endsWithNewline && isIncomplete(lastRow, header)) {
    throw new RefusedFileError(refusals.truncated(lastRow.rowNumber));
  }
  return { header, rows: alignRows(rows, header) };
}

async function readText(file: PickedFile, onProgress: ProgressListener): Promise<string> {
  const backupError = new RefusedFileError(refusals.backup, { isForOtherScreen: true });
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw /^marzano.*\.json$/i.test(file.name)
      ? backupError
      : new RefusedFileError(refusals.tooLarge);
  }
  const text = await decodeUtf8(await file.readBytes(), onProgress);
  if (text === null) throw new RefusedFileError(refusals.notUtf8);
  if (isBlank(text)) throw new RefusedFileError(refusals.empty);
  if (hasBackupSignature(text)) throw backupError;
  return text;
}

/** In `a, "b, c"` the space would make the quotes ordinary text. */
function removeQuotePadding(text: string): string {
  return text.replace(/("[^"]*")|([,;\t|]) +(?=")/g, '$1$2');
}

function isIncomplete({ cells }: CsvRow, { columnKeys, format }: Header): boolean {
  if (cells.length < columnKeys.length) return true;
  const endsWithBoolean = columnKeys.at(-1) === getColumnKey(format.lastBooleanColumn ?? '');
  const lastValue = cells.findLast((cell) => !isBlank(cell)) ?? '';
  return endsWithBoolean && TRUNCATED_BOOLEAN_PATTERN.test(lastValue);
}
