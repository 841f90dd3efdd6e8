import type { RowReader } from './RowReader';
import { measureSpan, countBackFromEnd, countFromStart } from './timing';
import type { RowValues } from './types';

/** A column that is read but not required is blank when the file lacks it. */
export interface ImportFormat {
  source: string;
  requiredColumns: string[];
  /** The columns that hold a date, with or without a time. */
  dateColumns: string[];
  /** A text column that the exporter may leave unquoted, even when it holds commas or quotes. */
  unquotedColumn?: string;
  isBreak?(row: RowReader): boolean;
  readRow(row: RowReader): RowValues;
}

const BOOLEANS = { true: true, false: false };

/** Removes the apostrophe with which the export keeps a spreadsheet from running `text`. */
function unescapeFormula(text: string): string {
  return /^'+[=+\-@\t\r]/.test(text) ? text.slice(1) : text;
}

const MARZANO: ImportFormat = {
  source: 'Marzano',
  requiredColumns: ['date', 'start', 'actual_min', 'status'],
  dateColumns: ['date'],
  isBreak: (row) =>
    row.hasValue('phase') && row.readKeyword('phase', { focus: false, break: true }),
  readRow: (row) => ({
    timing: countFromStart(
      row.readInstants('date', 'start'),
      row.readMinutes('actual_min'),
      (dayOffset) => (row.hasValue('end') ? row.findInstants('date', 'end', dayOffset) : []),
    ),
    status: row.readKeyword('status', { completed: 'completed', abandoned: 'abandoned' } as const),
    plannedMin: row.hasValue('planned_min') ? row.readMinutes('planned_min') : undefined,
    tagName: unescapeFormula(row.readText('tag')),
    note: unescapeFormula(row.readText('note')),
  }),
};

const GOODTIME_3: ImportFormat = {
  source: 'Goodtime',
  requiredColumns: ['end', 'duration', 'interruptions', 'is_break'],
  dateColumns: ['end'],
  unquotedColumn: 'notes',
  isBreak: (row) => row.readKeyword('is_break', BOOLEANS),
  readRow: (row) => ({
    timing: countBackFromEnd(
      row.readInstants('end'),
      row.readMinutes('duration'),
      row.hasValue('interruptions') ? row.readMinutes('interruptions') : 0,
    ),
    tagName: row.readText('label'),
    note: row.readText('notes'),
  }),
};

const GOODTIME_2: ImportFormat = {
  source: 'Goodtime',
  requiredColumns: ['time-of-completion', 'duration'],
  dateColumns: ['time-of-completion'],
  readRow: (row) => ({
    timing: countBackFromEnd(
      row.readInstants('time-of-completion'),
      row.readMinutes('duration'),
      0,
    ),
    tagName: row.readText('label'),
    note: '',
  }),
};

const FOREST: ImportFormat = {
  source: 'Forest',
  requiredColumns: ['Start Time', 'End Time', 'Is Success'],
  dateColumns: ['Start Time', 'End Time'],
  readRow: (row) => ({
    timing: measureSpan(row.readInstants('Start Time'), row.readInstants('End Time')),
    status: row.readKeyword('Is Success', BOOLEANS) ? 'completed' : 'abandoned',
    tagName: row.readText('Tag').replace(/^Unset$/i, ''),
    note: row.readText('Note'),
  }),
};

const CLOCKIFY: ImportFormat = {
  source: 'Clockify',
  requiredColumns: ['Start Date', 'Start Time', 'End Date', 'End Time', 'Project'],
  dateColumns: ['Start Date', 'End Date'],
  isBreak: (row) => row.readText('Type').toLowerCase() === 'break',
  readRow: (row) => ({
    timing: measureSpan(
      row.readInstants('Start Date', 'Start Time'),
      row.readInstants('End Date', 'End Time'),
    ),
    tagName: row.readText('Project'),
    note: row.readText('Description'),
  }),
};

/** Has Clockify's columns, and a `Duration` whose name carries no unit. */
const TOGGL_TRACK: ImportFormat = {
  ...CLOCKIFY,
  source: 'Toggl Track',
  requiredColumns: [...CLOCKIFY.requiredColumns, 'Duration'],
};

/** The first format whose required columns are all present reads the file. */
export const FORMATS = [MARZANO, GOODTIME_3, GOODTIME_2, FOREST, TOGGL_TRACK, CLOCKIFY];
