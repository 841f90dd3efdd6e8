import { usePremium } from '@/features/billing/usePremium';
import { useSettings } from '@/features/preferences/useSettings';
import type { ThemeName } from '@/shared/theme/themeName';

/** The theme in effect. A lapse leaves the stored choice alone, so it returns on renewal. */
export function useThemeName(): ThemeName {
  const { theme } = useSettings();
  return usePremium() ? theme : 'light';
}
