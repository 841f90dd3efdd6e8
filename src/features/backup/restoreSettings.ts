import { and, lte } from 'drizzle-orm';

import { SETTINGS_RECORD_ID, updateSettings } from '@/features/preferences/settingsRepository';
import { IS_FINISHED_FOCUS } from '@/features/sessions/sessionConditions';
import { sessions, settings } from '@/shared/database/schema';
import { getUserStamp } from '@/shared/database/stamps';
import { saveRecords } from '@/shared/database/syncedRecords';
import type { Transaction, WriteTransaction } from '@/shared/database/transaction';

import type { Backup } from './backupFormat';

/** 0 when no synced setting was ever changed. */
export async function readSettingsStamp(tx: Transaction): Promise<number> {
  const row = await tx.orm.select({ updatedAt: settings.updatedAt }).from(settings).get();
  return row?.updatedAt ?? 0;
}

/**
 * The last write wins, except on a device with no session as old as the backup. That is a new
 * phone, whose later settings record only holds what onboarding wrote.
 */
export async function shouldRestoreSettings(tx: Transaction, backup: Backup): Promise<boolean> {
  if (backup.settings.updatedAt >= (await readSettingsStamp(tx))) return true;
  const olderSession = await tx.orm
    .select({ startedAt: sessions.startedAt })
    .from(sessions)
    .where(and(IS_FINISHED_FOCUS, lte(sessions.startedAt, backup.createdAt)))
    .limit(1)
    .get();
  return olderSession === undefined;
}

/** Replaces the settings and the goal history, whichever record is later. */
export async function restoreSettings(tx: WriteTransaction, backup: Backup): Promise<void> {
  await updateSettings(tx, backup.deviceSettings);
  const localStamp = await readSettingsStamp(tx);
  const backupStamp = backup.settings.updatedAt;
  if (backupStamp === localStamp) return;
  // An older record needs a new stamp, or sync would bring the replaced one back.
  const updatedAt =
    backupStamp > localStamp ? backupStamp : getUserStamp(tx, { updatedAt: localStamp });
  await saveRecords(tx, settings, [
    { ...backup.settings, id: SETTINGS_RECORD_ID, deleted: false, updatedAt },
  ]);
}
