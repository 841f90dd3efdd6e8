import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/shared/theme';

import { useTabBarMetrics } from './useTabBarMetrics';
import { useWindowLayout } from './useWindowLayout';

interface TabScreenInsets {
  paddingTop: number;
  paddingBottom: number;
  paddingHorizontal: number;
}

/** The padding that keeps a tab's content clear of the status bar, tab bar and mini timer. */
export function useTabScreenInsets({ wide = false, miniTimer = true } = {}): TabScreenInsets {
  const insets = useSafeAreaInsets();
  const { sidePadding } = useWindowLayout(wide);
  const { occupiedHeight, miniTimerHeight } = useTabBarMetrics();

  return {
    paddingTop: Math.max(insets.top, spacing.sm) + spacing.sm,
    paddingBottom: occupiedHeight + (miniTimer ? miniTimerHeight : 0) + spacing.lg,
    paddingHorizontal: sidePadding,
  };
}
