import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useSettings } from '@/features/preferences/useSettings';

import { useTimerState } from '../useTimerState';

const HIDE_DELAY_MS = 5000;

interface HiddenClock {
  isHidden: boolean;
  /** Shows the clock and starts the delay again. */
  showClock(): void;
}

/** With the setting on, hides the clock and controls after a few seconds of undisturbed focus. */
export function useHiddenClock(): HiddenClock {
  const { session } = useTimerState();
  const { hideClockOn } = useSettings();
  const isFocused = useIsFocused();
  const canHide =
    hideClockOn && isFocused && session?.phase === 'focus' && session.status === 'running';
  const [isHidden, setIsHidden] = useState(false);
  const [revealCount, setRevealCount] = useState(0);

  useEffect(() => {
    if (!canHide) return;
    const timeoutId = setTimeout(() => setIsHidden(true), HIDE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsHidden(false);
    };
  }, [canHide, revealCount]);

  return {
    isHidden,
    showClock() {
      if (canHide) setRevealCount((count) => count + 1);
    },
  };
}
