import { mergeDuplicateTags } from '@/features/tags/tagRepository';
import { forEachChunk, type ProgressListener } from '@/shared/chunks';
import { sessions, tags } from '@/shared/database/schema';
import { mergeRecords } from '@/shared/database/syncedRecords';
import type { WriteTransaction } from '@/shared/database/transaction';

import type { Backup } from './backupFormat';
import { planRestore, type SessionCounts } from './planRestore';
import { restoreSettings } from './restoreSettings';

interface RestoreOptions {
  includesSettings: boolean;
  onProgress?: ProgressListener;
}

/** Merges `backup` by last write. The written rows keep their stamps and are dirty, so they sync. */
export async function restoreBackup(
  tx: WriteTransaction,
  backup: Backup,
  { includesSettings, onProgress }: RestoreOptions,
): Promise<SessionCounts> {
  const plan = await planRestore(tx, backup);
  await mergeRecords(tx, tags, plan.tags);
  await mergeDuplicateTags(tx);
  await forEachChunk(plan.sessions, (chunk) => mergeRecords(tx, sessions, chunk), onProgress);
  if (includesSettings) await restoreSettings(tx, backup);
  return plan.sessionCounts;
}
