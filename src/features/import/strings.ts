import { MAX_NOTE_LENGTH } from '@/features/sessions/session';
import { MAX_TAG_COUNT, MAX_TAG_NAME_LENGTH } from '@/features/tags/tag';
import { strings as fileStrings } from '@/shared/files/strings';
import { formatCount, formatNumber } from '@/shared/format/number';

import { MAX_FILE_MB, MAX_ROW_COUNT } from './limits';
import type { DateOrder, SkipCause } from './parser/types';

const formatSessionCount = (count: number): string => formatCount(count, 'session');

export const strings = {
  title: 'Import',
  start: {
    heading: 'Bring your history along',
    message:
      'Choose a CSV file from another timer. You’ll see what’s in it before anything is added.',
    sourcesTitle: 'Works with',
    limits: `Up to ${MAX_FILE_MB} MB and ${formatNumber(MAX_ROW_COUNT)} rows. Sessions you already have are left out.`,
    chooseFile: 'Choose a file',
    lastImport: 'Last import',
    lastImportSource: (source: string): string => `From ${source}`,
    undo: 'Undo',
  },
  csvExport: 'CSV export',
  detailedReport: 'Detailed report',
  jobs: {
    read: {
      label: 'Reading your file',
      failureTitle: 'Can’t import this file',
      failureMessage: fileStrings.unreadableFile,
    },
    commit: {
      label: 'Importing your sessions',
      failureTitle: 'Import didn’t finish',
      failureMessage: 'Nothing was added. Check that this device has free space, then try again.',
    },
    undo: {
      label: 'Removing the imported sessions',
      failureTitle: 'Couldn’t undo the import',
      failureMessage: 'Nothing was removed. Check that this device has free space, then try again.',
    },
  },
  redirect: { title: 'This is a backup', label: 'Go to Backup and restore' },
  dateOrder: {
    heading: (dateText: string): string => `Which day is ${dateText}?`,
    message: 'This file’s dates can be read in more than one way. Your answer applies to all.',
    names: { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' } satisfies Record<
      DateOrder,
      string
    >,
  },
  preview: {
    source: (source: string): string => `${source} export`,
    nothingNew: 'Nothing to import',
    allDuplicates: 'You already have these sessions.',
    allSkipped: 'No row could be used. The reasons are below.',
    focusTime: 'Focus time',
    skipped: 'Skipped',
    adjustments: 'Good to know',
    newTags: 'New tags',
    sample: 'A quick look',
    freePlan:
      'On the free plan, History lists the last 30 days. Your totals and streaks count everything.',
    confirm: (count: number): string => `Import ${formatSessionCount(count)}`,
  },
  adjustments: {
    duplicates: (count: number) => ({
      title: `${formatCount(count, 'duplicate')} left out`,
      detail: 'Same start and length as a session you have',
    }),
    shortenedNames: (count: number) => ({
      title: `${formatCount(count, 'tag name')} shortened`,
      detail: `To ${MAX_TAG_NAME_LENGTH} characters, with a code that keeps similar names apart`,
    }),
    shortenedNotes: (count: number) => ({
      title: `${formatCount(count, 'note')} shortened`,
      detail: `To the first ${MAX_NOTE_LENGTH} characters`,
    }),
    untagged: (count: number) => ({
      title: `${formatSessionCount(count)} will be untagged`,
      detail: `You can have ${MAX_TAG_COUNT} tags, so the most used are kept`,
    }),
    repeatedHour: (count: number) => ({
      title: `${formatSessionCount(count)} may be an hour off`,
      detail: 'The clocks went back that night, so the hour came twice',
    }),
  },
  skipped: {
    title: 'Skipped rows',
    row: (rowNumber: number): string => `Row ${rowNumber}`,
    rows: (rowNumbers: number[], otherCount: number): string =>
      `${rowNumbers.length === 1 ? 'Row' : 'Rows'} ${rowNumbers.join(', ')}${otherCount > 0 ? ` and ${formatNumber(otherCount)} more` : ''}`,
    showMore: 'Show more',
    causes: {
      break: 'Breaks',
      columnCount: 'Missing or extra values',
      invalidValue: 'Unreadable values',
      nonexistentTime: 'During a clock change',
      endBeforeStart: 'Ends before it starts',
      tooShort: 'Too short',
      tooLong: 'Too long',
      future: 'In the future',
      repeated: 'Repeated in the file',
    } satisfies Record<SkipCause, string>,
  },
  done: {
    title: (count: number): string => `${formatSessionCount(count)} imported`,
    message: (source: string): string =>
      `Your time from ${source} now counts in your stats and streaks.`,
    viewHistory: 'View history',
    undo: 'Undo import',
    undone: 'Import undone',
  },
  formatSessionCount,
} as const;
