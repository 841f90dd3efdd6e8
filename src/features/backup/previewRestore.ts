import type { Transaction } from '@/shared/database/transaction';

import type { Backup } from './backupFormat';
import { planRestore, type SessionCounts } from './planRestore';
import { shouldRestoreSettings } from './restoreSettings';

export interface RestorePreview {
  /** Of the focus sessions in the backup. */
  sessionCount: number;
  focusSec: number;
  firstStartedAt: number;
  lastStartedAt: number;
  tagCount: number;
  sessionCounts: SessionCounts;
  omittedTagCount: number;
  /** The initial answer to whether the settings are restored too. */
  includesSettings: boolean;
}

export async function previewRestore(tx: Transaction, backup: Backup): Promise<RestorePreview> {
  const { sessionCounts, omittedTagCount } = await planRestore(tx, backup);
  const focusSessions = backup.sessions.filter(
    ({ phase, deleted }) => phase === 'focus' && !deleted,
  );
  return {
    sessionCount: focusSessions.length,
    focusSec: focusSessions.reduce((sum, session) => sum + session.actualSec, 0),
    firstStartedAt: focusSessions.reduce(
      (min, { startedAt }) => Math.min(min, startedAt),
      Infinity,
    ),
    lastStartedAt: focusSessions.reduce(
      (max, { startedAt }) => Math.max(max, startedAt),
      -Infinity,
    ),
    tagCount: backup.tags.filter((tag) => !tag.deleted).length,
    sessionCounts,
    omittedTagCount,
    includesSettings: await shouldRestoreSettings(tx, backup),
  };
}
