import { quoteGoodtimeText } from './quoteGoodtimeText';
import type { RowReader } from './RowReader';
import { getTimingFromSpan, getTimingFromEnd, getTimingFromStart } from './timing';
import type { RowValues } from './types';

/** A column that is read but not required is blank when the file lacks it. */
export interface ImportFormat {
  source: string;
  requiredColumns: string[];
  /** The columns that hold a date, with or without a time. */
  dateColumns: string[];
  /** A text column that the exporter may leave unquoted. It receives the extra cells of a row. */
  unquotedColumn?: string;
  /** The exporter's last column, when it is `true` or `false` and so reveals a truncated value. */
  lastBooleanColumn?: string;
  /** Makes valid CSV of the text that the exporter wrote. */
  repairText?(text: string): string;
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
    timing: getTimingFromStart(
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
  lastBooleanColumn: 'is_archived',
  repairText: quoteGoodtimeText,
  isBreak: (row) => row.readKeyword('is_break', BOOLEANS),
  readRow: (row) => ({
    timing: getTimingFromEnd(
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
  unquotedColumn: 'label',
  readRow: (row) => ({
    timing: getTimingFromEnd(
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
  lastBooleanColumn: 'Is Success',
  readRow: (row) => ({
    timing: getTimingFromSpan(row.readInstants('Start Time'), row.readInstants('End Time')),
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
    timing: getTimingFromSpan(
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

/** Toggl Track's newer report has optional columns, and writes `-` for an empty value. */
const TOGGL_TRACK_WITH_STOP: ImportFormat = {
  source: 'Toggl Track',
  requiredColumns: ['Start date', 'Start time', 'Stop date', 'Stop time'],
  dateColumns: ['Start date', 'Stop date'],
  readRow: (row) => ({
    timing: getTimingFromSpan(
      row.readInstants('Start date', 'Start time'),
      row.readInstants('Stop date', 'Stop time'),
    ),
    tagName: row.readText('Project').replace(/^-$/, ''),
    note: row.readText('Description').replace(/^-$/, ''),
  }),
};

/** The first format whose required columns are all present reads the file. */
export const FORMATS = [
  MARZANO,
  GOODTIME_3,
  GOODTIME_2,
  FOREST,
  TOGGL_TRACK,
  TOGGL_TRACK_WITH_STOP,
  CLOCKIFY,
];
