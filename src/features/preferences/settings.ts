import type { deviceSettings, settings } from '@/shared/database/schema';
import { clamp, type Limit } from '@/shared/limits';

export type SyncedSettings = Omit<
  typeof settings.$inferSelect,
  'id' | 'updatedAt' | 'deleted' | 'dirty'
>;
export type DeviceSettings = Omit<typeof deviceSettings.$inferSelect, 'id'>;
export type Settings = SyncedSettings & DeviceSettings;
export type SettingsChanges = Partial<Omit<Settings, 'pastGoals'>>;

export const PHASE_MIN_LIMIT: Limit = { min: 5, max: 60 };

export const SETTING_LIMITS = {
  focusMin: PHASE_MIN_LIMIT,
  breakMin: PHASE_MIN_LIMIT,
  longBreakMin: PHASE_MIN_LIMIT,
  longBreakInterval: { min: 2, max: 8 },
  dailyGoalMin: { min: 5, max: 720 },
  warningLeadMin: { min: 1, max: 5 },
} satisfies Partial<Record<keyof Settings, Limit>>;

export const DEFAULT_SYNCED_SETTINGS: SyncedSettings = {
  focusMin: 25,
  breakMin: 5,
  dailyGoalMin: 120,
  pastGoals: [],
  autoAdvance: true,
  autoStartFocus: false,
  longBreakOn: false,
  longBreakMin: 15,
  longBreakInterval: 4,
  weekStart: null,
};

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  theme: 'light',
  soundOn: true,
  warningOn: false,
  warningLeadMin: 2,
  hapticsOn: true,
  keepAwakeOn: true,
  hideClockOn: false,
  lockScreenOn: true,
  syncOn: false,
  selectedTagId: null,
};

/** Rounds each numeric setting and brings it within its limit. */
export function clampSettings(values: Settings): Settings {
  const clamped = { ...values };
  for (const key of Object.keys(SETTING_LIMITS) as (keyof typeof SETTING_LIMITS)[]) {
    clamped[key] = clamp(Math.round(values[key]), SETTING_LIMITS[key]);
  }
  return clamped;
}
