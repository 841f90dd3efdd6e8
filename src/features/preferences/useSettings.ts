import { useCalendars } from 'expo-localization';

import { deviceSettings, settings } from '@/shared/database/schema';
import { useDatabaseMutation, useDatabaseValue } from '@/shared/database/useDatabase';

import type { Settings, SettingsChanges } from './settings';
import { readSettings, updateSettings } from './settingsRepository';
import type { WeekStart } from './weekStart';

/** expo-localization numbers the weekdays from Sunday. */
const LOCALE_SUNDAY = 1;

export function useSettings(): Settings {
  return useDatabaseValue({
    queryKey: ['settings'],
    tables: [settings, deviceSettings],
    read: readSettings,
  });
}

export function useUpdateSettings(): (changes: SettingsChanges) => void {
  return useDatabaseMutation(updateSettings).mutate;
}

/** The chosen first day of the week or, before a choice, the locale's. */
export function useWeekStart(): WeekStart {
  const { weekStart } = useSettings();
  const [calendar] = useCalendars();
  return weekStart ?? (calendar?.firstWeekday === LOCALE_SUNDAY ? 'sun' : 'mon');
}
