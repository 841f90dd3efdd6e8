export type DateOrder = 'dmy' | 'mdy' | 'ymd';

export interface CsvRow {
  /** From 1, as a spreadsheet numbers it: a quoted line break does not start a row. */
  rowNumber: number;
  cells: string[];
}

export type SkipCause =
  | 'break'
  | 'columnCount'
  | 'invalidValue'
  | 'nonexistentTime'
  | 'endBeforeStart'
  | 'tooShort'
  | 'tooLong'
  | 'future'
  | 'repeated';

export interface SkippedRow {
  rowNumber: number;
  cause: SkipCause;
  /** For the user. */
  reason: string;
}

export interface Timing {
  startedAt: number;
  endedAt: number;
  actualSec: number;
  /** A local time of the row occurs twice that day, because the clocks went back. */
  isInRepeatedHour: boolean;
  /** The distance to a later start that fits the row equally well, or 0. */
  repeatShiftMs: number;
}

/** What a format's mapping reads from one row. Empty text means no tag or no note. */
export interface RowValues {
  timing: Timing;
  status?: 'completed' | 'abandoned';
  plannedMin?: number;
  tagName: string;
  note: string;
}

export interface ParsedSession extends Timing {
  rowNumber: number;
  status: 'completed' | 'abandoned';
  plannedMin: number;
  /** In full: `planImport` shortens it. */
  tagName: string;
  note: string;
  isNoteShortened: boolean;
}

export interface IdentifiedSession extends ParsedSession {
  id: string;
}

export interface ParsedFile {
  kind: 'parsed';
  source: string;
  /** In file order. */
  sessions: IdentifiedSession[];
  skippedRows: SkippedRow[];
}

/** Every date of the file fits more than one order. */
export interface AmbiguousFile {
  kind: 'ambiguous';
  rowNumber: number;
  dateText: string;
  /** What `dateText` means in each order, as a local noon. */
  readings: { order: DateOrder; timestamp: number }[];
}
