import { MAX_TAG_COUNT } from '@/features/tags/tag';
import { strings as fileStrings } from '@/shared/files/strings';
import { formatCount } from '@/shared/format/number';

import { MAX_BACKUP_MB } from './backupFormat';

const formatSessionCount = (count: number): string => formatCount(count, 'session');

export const strings = {
  title: 'Backup',
  formatSessionCount,
  start: {
    backUp: {
      title: 'Back up',
      message:
        'Save your sessions, tags and settings in one file, to keep or to move to a new phone.',
      action: 'Create backup',
    },
    contents: (sessionCount: number, tagCount: number): string =>
      `${formatSessionCount(sessionCount)} · ${formatCount(tagCount, 'tag')}`,
    restore: {
      title: 'Restore',
      detail: 'From a backup file',
      message: 'Merge a backup with what’s on this device. You’ll see what changes first.',
      action: 'Choose a backup',
    },
    privacy: 'A backup isn’t encrypted and includes your notes, so keep it somewhere private.',
  },
  jobs: {
    create: {
      label: 'Creating your backup',
      failureTitle: 'Couldn’t create the backup',
      failureMessage: 'Check that this device has free space, then try again.',
    },
    read: {
      label: 'Checking your backup',
      failureTitle: 'Can’t restore this file',
      failureMessage: fileStrings.unreadableFile,
    },
    restore: {
      label: 'Restoring your backup',
      failureTitle: 'Restore didn’t finish',
      failureMessage: 'Nothing was changed. Check that this device has free space, then try again.',
    },
  },
  redirect: { title: 'This is a CSV file', label: 'Go to Import' },
  refusals: {
    csv: 'Restore takes Marzano backups. To add the sessions in a CSV file, open it with Import.',
    tooLarge: `This file is over the limit of ${MAX_BACKUP_MB} MB, so it isn’t a Marzano backup.`,
    notUtf8:
      'This file isn’t UTF-8 text, so it isn’t a backup, or it was damaged. Choose the file as Marzano saved it.',
    notBackup:
      'This file isn’t a Marzano backup. Look for one named like marzano-backup-2026-03-04.json.',
    truncated:
      'This backup was cut off or edited, and can’t be read. Nothing was changed. Copy or download it again.',
    newerVersion:
      'This backup was made by a newer version of Marzano. Update the app, then try again.',
    invalidValue: (path: string): string =>
      `This backup is damaged: “${path}” is missing or not valid. Nothing was changed. Choose another copy.`,
  },
  preview: {
    source: 'Marzano backup',
    noSessions: 'Tags and settings only',
    focusTime: 'Focus time',
    tags: 'Tags',
    createdAt: 'Backed up',
    changes: 'What changes',
    counts: {
      added: { title: 'Added', subtitle: 'Sessions that aren’t here yet' },
      updated: { title: 'Updated', subtitle: 'The backup has a later version' },
      removed: { title: 'Removed', subtitle: 'Deleted before the backup was made' },
      kept: { title: 'Kept', subtitle: 'Already here, the same or newer' },
      keptDeleted: { title: 'Stay deleted', subtitle: 'You deleted them after the backup' },
    },
    omittedTags: (count: number): string =>
      `${formatCount(count, 'tag')} won’t fit under the limit of ${MAX_TAG_COUNT}, so those sessions will be untagged. Delete some tags and restore again to bring them back.`,
    settings: 'Restore settings',
    settingsHint: 'Timer, goals, alerts and theme',
    newerSettings: 'The settings on this device are newer than the backup’s.',
    confirm: 'Restore backup',
  },
  done: {
    title: 'Backup restored',
    message: (restoredCount: number, includesSettings: boolean): string => {
      const sessions =
        restoredCount > 0
          ? `${formatSessionCount(restoredCount)} restored.`
          : 'There were no sessions to add.';
      return `${sessions} ${includesSettings ? 'Your settings are back too.' : 'Your settings weren’t changed.'}`;
    },
    viewHistory: 'View history',
  },
} as const;
