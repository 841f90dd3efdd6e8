import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { useSettings } from '@/features/preferences/useSettings';

import { useTimerState } from '../useTimerState';

/** Keeps the screen on while a phase runs and the Timer is visible. */
export function KeepAwake(): ReactElement | null {
  const { session } = useTimerState();
  const { keepAwakeOn } = useSettings();
  const isFocused = useIsFocused();
  return keepAwakeOn && isFocused && session?.status === 'running' ? <WakeLock /> : null;
}

function WakeLock(): null {
  // Android rejects the release when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
