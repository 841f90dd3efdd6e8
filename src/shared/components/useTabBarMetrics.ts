import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { spacing } from '@/shared/theme';

import { useWindowLayout } from './useWindowLayout';

const useMiniTimerStore = create(() => ({ height: 0 }));

export function setMiniTimerHeight(height: number): void {
  useMiniTimerStore.setState({ height });
}

interface TabBarMetrics {
  barHeight: number;
  bottomMargin: number;
  /** From the bottom of the window to the top of the tab bar. */
  occupiedHeight: number;
  /** Includes the gap to the tab bar; 0 while no mini timer shows. */
  miniTimerHeight: number;
}

export function useTabBarMetrics(): TabBarMetrics {
  const { isShort } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const measuredHeight = useMiniTimerStore((state) => state.height);
  const barHeight = isShort ? 52 : 62;
  const bottomMargin = Math.max(insets.bottom, isShort ? spacing.sm : spacing.lg);

  return {
    barHeight,
    bottomMargin,
    occupiedHeight: barHeight + bottomMargin,
    miniTimerHeight: measuredHeight > 0 ? measuredHeight + spacing.sm : 0,
  };
}
