import { getDuplicateKey } from '@/features/sessions/sessionIndex';
import { forEachChunk, scaleProgress, type ProgressListener } from '@/shared/chunks';
import type { PickedFile } from '@/shared/services/files';

import { decideDateOrder } from './dateOrder';
import { readSession } from './readSession';
import { readTable } from './readTable';
import { RowReader } from './RowReader';
import { assignSessionIds } from './sessionIds';
import { skipReasons } from './strings';
import type {
  AmbiguousFile,
  CsvRow,
  DateOrder,
  ParsedFile,
  ParsedSession,
  SkippedRow,
} from './types';

interface ParseOptions {
  now: number;
  /** The user's answer to an `AmbiguousFile`. */
  dateOrder?: DateOrder;
  onProgress?: ProgressListener;
}

/** Reads the sessions of any supported export, or throws `RefusedFileError`. Stores nothing. */
export async function parseImportFile(
  file: PickedFile,
  { now, dateOrder: chosenOrder, onProgress }: ParseOptions,
): Promise<ParsedFile | AmbiguousFile> {
  const { header, rows } = await readTable(file, scaleProgress(onProgress, 0, 0.25));
  const reader = new RowReader(header.columnKeys);

  const sampleDates = (chunk: CsvRow[]): void => {
    for (const row of chunk) {
      reader.row = row;
      for (const column of header.format.dateColumns) reader.sampleDate(column);
    }
  };
  await forEachChunk(rows, sampleDates, scaleProgress(onProgress, 0.25, 0.35));
  const dateOrder = decideDateOrder([...reader.dateSamples.values()], now, chosenOrder);
  if (typeof dateOrder !== 'string') return dateOrder;
  reader.dateOrder = dateOrder;

  const sessionByKey = new Map<string, ParsedSession>();
  const skippedRows: SkippedRow[] = [];
  const readSessions = (chunk: CsvRow[]): void => {
    for (const row of chunk) {
      reader.row = row;
      const result = readSession(reader, header, now);
      const skippedRow = 'cause' in result ? result : addSession(sessionByKey, result);
      if (skippedRow) skippedRows.push(skippedRow);
    }
  };
  await forEachChunk(rows, readSessions, scaleProgress(onProgress, 0.35, 0.7));

  const sessions = await assignSessionIds(
    [...sessionByKey.values()],
    scaleProgress(onProgress, 0.7, 1),
  );
  return { kind: 'parsed', source: header.format.source, sessions, skippedRows };
}

/** Returns a skipped row instead when an earlier row holds the same session. */
function addSession(
  sessionByKey: Map<string, ParsedSession>,
  session: ParsedSession,
): SkippedRow | null {
  const { rowNumber, startedAt, endedAt, actualSec, repeatShiftMs } = session;
  const key = getDuplicateKey(startedAt, actualSec);
  const earlier = sessionByKey.get(key);
  if (!earlier) {
    sessionByKey.set(key, session);
    return null;
  }
  if (repeatShiftMs === 0) {
    return { rowNumber, cause: 'repeated', reason: skipReasons.repeated(earlier.rowNumber) };
  }
  // Two equal rows in an hour that repeats are one session in each of its occurrences.
  return addSession(sessionByKey, {
    ...session,
    startedAt: startedAt + repeatShiftMs,
    endedAt: endedAt + repeatShiftMs,
    repeatShiftMs: 0,
  });
}
