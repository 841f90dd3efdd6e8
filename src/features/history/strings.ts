import { ENTRY_MIN_LIMIT } from '@/features/sessions/session';
import { formatCount } from '@/shared/format/number';

import { FREE_HISTORY_DAY_COUNT } from './historyLimit';

export const strings = {
  title: 'History',
  addEntry: 'Add entry',
  today: 'Today',
  yesterday: 'Yesterday',
  loadFailed: 'Couldn’t load your history',
  loadingMore: 'Loading earlier sessions',
  seePremium: 'See Premium',
  empty: {
    title: 'No sessions yet — start your first focus',
    message: 'Every session you finish shows up here.',
    action: 'Go to Timer',
    import: 'Import from another app',
  },
  noMatches: {
    title: 'No sessions match',
    message: 'Try another tag or a later date.',
    action: 'Show all sessions',
  },
  upgrade: {
    title: 'See your full history',
    message: (hiddenCount: number): string =>
      hiddenCount === 0
        ? `The free plan shows the last ${FREE_HISTORY_DAY_COUNT} days. Older sessions are kept for you.`
        : `${formatCount(hiddenCount, 'session')} from more than ${FREE_HISTORY_DAY_COUNT} days ago ${hiddenCount === 1 ? 'is' : 'are'} kept for you.`,
    nothingRecent: `Nothing in the last ${FREE_HISTORY_DAY_COUNT} days`,
    nothingRecentMessage: 'Your next focus session will show up here.',
  },
  calendar: {
    title: 'Jump to date',
    locked: { label: 'Date · Premium', accessibilityLabel: 'Jump to date, Premium' },
    clear: 'Back to today',
    previousYear: 'Previous year',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    nextYear: 'Next year',
    noSessions: 'No sessions',
    total: (sessionCount: number, duration: string): string =>
      `${formatCount(sessionCount, 'session')} · ${duration}`,
  },
  form: {
    date: 'Date',
    start: 'Start time',
    endsAt: (time: string): string => `Ends at ${time}`,
    minutes: 'Minutes',
    minutesError: `Enter whole minutes from ${ENTRY_MIN_LIMIT.min} to ${ENTRY_MIN_LIMIT.max}.`,
    tag: 'Tag',
    note: 'Note',
    notePlaceholder: 'What did you work on?',
    futureError: 'A session can’t end in the future.',
    endNow: 'End it now',
    now: 'now',
    overlapTitle: 'Overlaps another session',
    overlap: (name: string, times: string): string => `${name}, ${times}. You can still save.`,
    beyondLimit: `This counts in your stats, but the free plan lists only the last ${FREE_HISTORY_DAY_COUNT} days.`,
    save: 'Save',
    added: 'Entry added',
  },
  detail: {
    title: 'Session',
    planned: (duration: string): string => `of ${duration} planned`,
    manual: 'Added by hand',
    paused: (pauseCount: number, duration: string): string =>
      `${formatCount(pauseCount, 'pause')} · ${duration}`,
    saved: 'Changes saved',
    delete: 'Delete session',
    deleted: 'Session deleted',
    undo: 'Undo',
    deletedElsewhere: {
      title: 'Deleted on another device',
      message: 'Restore this session to keep it, along with any changes you made here.',
    },
    restore: 'Restore session',
    restored: 'Session restored',
    missing: {
      title: 'This session isn’t here',
      message: 'It may have been deleted on this or another device.',
      action: 'Go to History',
    },
    locked: {
      title: `Older than ${FREE_HISTORY_DAY_COUNT} days`,
      message: 'This session is kept for you. Premium opens your full history.',
    },
  },
} as const;
