import { ENTRY_MIN_LIMIT, normalizeNote } from '@/features/sessions/session';
import { normalizeTagName } from '@/features/tags/tag';
import { clamp } from '@/shared/limits';
import { removeNulCharacters } from '@/shared/text';
import { DAY_MS, MINUTE_SEC } from '@/shared/time';

import type { Header } from './findHeader';
import { SkippedRowError, type RowReader } from './RowReader';
import { skipReasons } from './strings';
import type { ParsedSession, SkippedRow, Timing } from './types';

const MAX_SPAN_MS = 365 * DAY_MS;

/** Reads the current row of `reader`. */
export function readSession(
  reader: RowReader,
  { columnKeys, format }: Header,
  now: number,
): ParsedSession | SkippedRow {
  const { rowNumber, cells } = reader.row;
  if (cells.length !== columnKeys.length) {
    const reason = skipReasons.columnCount(cells.length, columnKeys.length);
    return { rowNumber, cause: 'columnCount', reason };
  }
  try {
    if (format.isBreak?.(reader)) return { rowNumber, cause: 'break', reason: skipReasons.break };
    const { timing, status = 'completed', plannedMin, tagName, note } = format.readRow(reader);
    const cause = findTimingSkipCause(timing, now);
    if (cause) return { rowNumber, cause, reason: skipReasons[cause] };

    const storedNote = note && normalizeNote(note);
    return {
      ...timing,
      rowNumber,
      status,
      plannedMin: clamp(Math.floor(plannedMin ?? timing.actualSec / MINUTE_SEC), ENTRY_MIN_LIMIT),
      tagName: tagName && normalizeTagName(tagName),
      note: storedNote,
      isNoteShortened: storedNote !== note && storedNote !== removeNulCharacters(note).trim(),
    };
  } catch (error) {
    if (!(error instanceof SkippedRowError)) throw error;
    return { rowNumber, cause: error.skipCause, reason: error.message };
  }
}

function findTimingSkipCause(
  { startedAt, endedAt, actualSec }: Timing,
  now: number,
): 'endBeforeStart' | 'tooShort' | 'tooLong' | 'future' | null {
  if (endedAt < startedAt) return 'endBeforeStart';
  if (actualSec < ENTRY_MIN_LIMIT.min * MINUTE_SEC) return 'tooShort';
  if (actualSec > ENTRY_MIN_LIMIT.max * MINUTE_SEC || endedAt - startedAt > MAX_SPAN_MS)
    return 'tooLong';
  return endedAt > now ? 'future' : null;
}
