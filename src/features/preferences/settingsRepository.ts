import { startOfDay } from 'date-fns/startOfDay';
import { and, eq, gte, sql, sum } from 'drizzle-orm';

import { deviceSettings, sessions, settings, SINGLE_ROW_ID } from '@/shared/database/schema';
import { getUserStamp } from '@/shared/database/stamps';
import { saveRecords } from '@/shared/database/syncedRecords';
import type { Transaction, WriteTransaction } from '@/shared/database/transaction';

import { appendPastGoal } from './goalHistory';
import {
  clampSettings,
  DEFAULT_DEVICE_SETTINGS,
  DEFAULT_SYNCED_SETTINGS,
  type Settings,
  type SettingsChanges,
} from './settings';

/** The same on every device, so an account has one settings record. */
export const SETTINGS_RECORD_ID = '00000000-0000-4000-8000-000000000001';

export async function readSettings(tx: Transaction): Promise<Settings> {
  const syncedRow = await tx.orm.select().from(settings).get();
  const deviceRow = await tx.orm.select().from(deviceSettings).get();
  return {
    ...pickKeys(syncedRow ?? DEFAULT_SYNCED_SETTINGS, DEFAULT_SYNCED_SETTINGS),
    ...pickKeys(deviceRow ?? DEFAULT_DEVICE_SETTINGS, DEFAULT_DEVICE_SETTINGS),
  };
}

/** Clamps `changes` and writes only the records in which a value differs. */
export async function updateSettings(
  tx: WriteTransaction,
  changes: SettingsChanges,
): Promise<void> {
  const current = await readSettings(tx);
  const next = clampSettings({ ...current, ...changes });
  const changedKeys = (Object.keys(changes) as (keyof Settings)[]).filter(
    (key) => next[key] !== current[key],
  );

  if (changedKeys.includes('dailyGoalMin')) {
    next.pastGoals = appendPastGoal(current, tx.now, await sumTodayFocusSec(tx));
  }
  if (changedKeys.some((key) => key in DEFAULT_SYNCED_SETTINGS)) {
    const previous = await tx.orm.select({ updatedAt: settings.updatedAt }).from(settings).get();
    const record = {
      id: SETTINGS_RECORD_ID,
      updatedAt: getUserStamp(tx, previous),
      deleted: false,
    };
    await saveRecords(tx, settings, [{ ...record, ...pickKeys(next, DEFAULT_SYNCED_SETTINGS) }]);
  }
  if (changedKeys.some((key) => key in DEFAULT_DEVICE_SETTINGS)) {
    const row = pickKeys(next, DEFAULT_DEVICE_SETTINGS);
    await tx.orm
      .insert(deviceSettings)
      .values({ id: SINGLE_ROW_ID, ...row })
      .onConflictDoUpdate({ target: deviceSettings.id, set: row });
    tx.changedTables.add(deviceSettings);
  }
}

/** Includes the running interval, which `actualSec` lacks until it ends, as the goal bar does. */
async function sumTodayFocusSec(tx: Transaction): Promise<number> {
  const { phaseEndsAt, clockOffsetMs, plannedMin, actualSec } = sessions;
  const remainingSec = sql`max(0, ${phaseEndsAt} + ${clockOffsetMs} - ${tx.now + tx.clockOffsetMs}) / 1000.0`;
  // `phaseEndsAt` is null unless the session is running.
  const elapsedSec = sql`max(${actualSec}, coalesce(${plannedMin} * 60 - ${remainingSec}, 0))`;
  const row = await tx.orm
    .select({ focusSec: sum(elapsedSec).mapWith(Number) })
    .from(sessions)
    .where(
      and(
        eq(sessions.phase, 'focus'),
        eq(sessions.deleted, false),
        gte(sessions.startedAt, startOfDay(tx.now).getTime()),
      ),
    )
    .get();
  return row?.focusSec ?? 0;
}

/** Copies from `source` the properties that `template` has. */
function pickKeys<Template extends object>(
  source: NoInfer<Template>,
  template: Template,
): Template {
  const keys = Object.keys(template) as (keyof Template)[];
  return Object.fromEntries(keys.map((key) => [key, source[key]])) as Template;
}
