import { useEffect, useEffectEvent, useRef } from 'react';

import { useSettings } from '@/features/preferences/useSettings';
import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';
import { useServices } from '@/shared/services/services';

import { useTimerState } from '../useTimerState';
import { getLockScreenContent } from './lockScreenContent';

/** Updates the lock screen from the timer state. A rejection is logged and affects nothing else. */
export function useLockScreen(): void {
  const { clock, lockScreen } = useServices();
  const state = useTimerState();
  const settings = useSettings();
  const lastUpdate = useRef(Promise.resolve());

  // One update at a time, or a slow one could overwrite its successor.
  function enqueueUpdate(): void {
    lastUpdate.current = lastUpdate.current
      .then(() => lockScreen.setContent(getLockScreenContent(state, settings, clock.now())))
      .catch((error: unknown) => console.warn('The lock screen was not updated', error));
  }

  const handleChange = useEffectEvent(enqueueUpdate);
  useEffect(() => handleChange(), [state, settings]);
  // iOS starts a Live Activity only in the foreground, and permissions change in the background.
  useForegroundEffect(enqueueUpdate);
}
