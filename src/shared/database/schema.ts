import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { THEME_NAMES } from '../theme/themeName';

// Every time in this schema is in epoch milliseconds.

/** A stretch of a session during which the countdown ran. */
export interface RunningInterval {
  startedAt: number;
  durationSec: number;
}

/** `goalMin` was the daily goal until `endsAt`, a local midnight. */
export interface PastGoal {
  endsAt: number;
  goalMin: number;
}

const syncColumns = {
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  /** The server has not acknowledged this version of the row. */
  dirty: integer('dirty', { mode: 'boolean' }).notNull(),
};

const countdownColumns = {
  phaseEndsAt: integer('phase_ends_at'),
  remainingSecWhenPaused: integer('remaining_sec_when_paused'),
  /** Server time minus the clock that this row's times were read from. */
  clockOffsetMs: integer('clock_offset_ms').notNull(),
  /** The number of focus sessions completed that day before this cycle's focus began. */
  cycleIndex: integer('cycle_index').notNull(),
};

export const sessions = sqliteTable(
  'sessions',
  {
    ...syncColumns,
    phase: text('phase', { enum: ['focus', 'break'] }).notNull(),
    status: text('status', { enum: ['running', 'paused', 'completed', 'abandoned'] }).notNull(),
    startedAt: integer('started_at').notNull(),
    endedAt: integer('ended_at'),
    plannedMin: integer('planned_min').notNull(),
    /** The sum of `runningIntervals`, which excludes the interval that is still running. */
    actualSec: integer('actual_sec').notNull(),
    runningIntervals: text('running_intervals', { mode: 'json' })
      .$type<RunningInterval[]>()
      .notNull(),
    tagId: text('tag_id'),
    note: text('note').notNull(),
    manual: integer('manual', { mode: 'boolean' }).notNull(),
    deviceId: text('device_id').notNull(),
    ...countdownColumns,
    /** Set on a break whose focus ran to its end. */
    cycleCompleted: integer('cycle_completed', { mode: 'boolean' }).notNull(),
    /** The session whose completion started this one, until a user acts on this one. */
    afterSessionId: text('after_session_id'),
    /** The id for a phase that this one's completion starts. Edits and tombstones keep it. */
    nextSessionId: text('next_session_id'),
  },
  (table) => [
    // Covers the totals, so statistics never read the table itself.
    index('sessions_by_start').on(
      table.phase,
      table.deleted,
      table.startedAt,
      table.status,
      table.actualSec,
      table.tagId,
    ),
    index('sessions_active')
      .on(table.updatedAt)
      .where(sql`status in ('running', 'paused')`),
    index('sessions_by_predecessor')
      .on(table.afterSessionId)
      .where(sql`after_session_id is not null`),
    index('sessions_dirty')
      .on(table.id)
      .where(sql`dirty = 1`),
  ],
);

export const tags = sqliteTable('tags', {
  ...syncColumns,
  name: text('name').notNull(),
  color: text('color').notNull(),
  archived: integer('archived', { mode: 'boolean' }).notNull(),
  /** Set on the tombstone of a tag that had the same name as another. */
  mergedIntoId: text('merged_into_id'),
});

/** The settings that shape a phase or a statistic. At most one row. */
export const settings = sqliteTable('settings', {
  ...syncColumns,
  focusMin: integer('focus_min').notNull(),
  breakMin: integer('break_min').notNull(),
  dailyGoalMin: integer('daily_goal_min').notNull(),
  pastGoals: text('past_goals', { mode: 'json' }).$type<PastGoal[]>().notNull(),
  autoAdvance: integer('auto_advance', { mode: 'boolean' }).notNull(),
  autoStartFocus: integer('auto_start_focus', { mode: 'boolean' }).notNull(),
  longBreakOn: integer('long_break_on', { mode: 'boolean' }).notNull(),
  longBreakMin: integer('long_break_min').notNull(),
  longBreakInterval: integer('long_break_interval').notNull(),
  /** `null` follows the device locale. */
  weekStart: text('week_start', { enum: ['mon', 'sun'] }),
});

/** A copy of the active session's countdown, or what follows the last session. At most one row. */
export const activeTimer = sqliteTable('active_timer', {
  ...syncColumns,
  sessionId: text('session_id').notNull(),
  ...countdownColumns,
  ownerDeviceId: text('owner_device_id').notNull(),
  breakReady: integer('break_ready', { mode: 'boolean' }).notNull(),
});

/** The primary key of each device-only table, all of which hold at most one row. */
export const SINGLE_ROW_ID = 1;

export const deviceSettings = sqliteTable('device_settings', {
  id: integer('id').primaryKey(),
  theme: text('theme', { enum: THEME_NAMES }).notNull(),
  soundOn: integer('sound_on', { mode: 'boolean' }).notNull(),
  warningOn: integer('warning_on', { mode: 'boolean' }).notNull(),
  warningLeadMin: integer('warning_lead_min').notNull(),
  hapticsOn: integer('haptics_on', { mode: 'boolean' }).notNull(),
  keepAwakeOn: integer('keep_awake_on', { mode: 'boolean' }).notNull(),
  hideClockOn: integer('hide_clock_on', { mode: 'boolean' }).notNull(),
  lockScreenOn: integer('lock_screen_on', { mode: 'boolean' }).notNull(),
  syncOn: integer('sync_on', { mode: 'boolean' }).notNull(),
  selectedTagId: text('selected_tag_id'),
});

export const entitlement = sqliteTable('entitlement', {
  id: integer('id').primaryKey(),
  premium: integer('premium', { mode: 'boolean' }).notNull(),
  productId: text('product_id'),
  expiresAt: integer('expires_at'),
  /** The time of the last check that reached the provider. */
  lastCheckedAt: integer('last_checked_at').notNull(),
});

export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  /** Server time minus device time. */
  clockOffsetMs: integer('clock_offset_ms').notNull(),
  /** The device time of the last pull that changed this row; `null` before the first pull ever. */
  lastPulledAt: integer('last_pulled_at'),
  /** The account that this database's records were last synced with. */
  accountId: text('account_id'),
  /** The sync key that `cursor` and every `dirty` flag refer to; `null` until one is created. */
  keyId: text('key_id'),
  cursor: text('cursor'),
  /** Set until the first complete pull from `accountId`, during which its settings win. */
  joining: integer('joining', { mode: 'boolean' }).notNull(),
  /** A page changed rows, and the last page of its pull has not been applied yet. */
  unreconciled: integer('unreconciled', { mode: 'boolean' }).notNull(),
  /** The number of records up to `cursor` that failed to decrypt or validate. */
  skippedCount: integer('skipped_count').notNull(),
});
