import { useEffect, useEffectEvent, useState } from 'react';

import { useSettings } from '@/features/preferences/useSettings';
import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';
import { useServices } from '@/shared/services/services';
import { createTaskQueue } from '@/shared/taskQueue';

import { useTimerState } from '../useTimerState';
import { getLockScreenContent } from './lockScreenContent';

/** Updates the lock screen from the timer state. A rejection is logged and affects nothing else. */
export function useLockScreen(): void {
  const { clock, lockScreen } = useServices();
  const state = useTimerState();
  const settings = useSettings();
  // One update at a time, or a slow one could overwrite its successor.
  const [enqueueTask] = useState(createTaskQueue);

  function enqueueUpdate(): void {
    enqueueTask(() =>
      lockScreen.setContent(getLockScreenContent(state, settings, clock.now())),
    ).catch((error: unknown) => console.warn('The lock screen was not updated', error));
  }

  const handleChange = useEffectEvent(enqueueUpdate);
  useEffect(() => handleChange(), [state, settings]);
  // iOS starts a Live Activity only in the foreground, and permissions change in the background.
  useForegroundEffect(enqueueUpdate);
}
