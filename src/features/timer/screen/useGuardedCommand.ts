import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';

import { playHaptic } from '@/shared/haptics';

import type { TimerCommand } from '../machine/commands';
import { useTimerCommand } from '../useTimerCommand';

const DOUBLE_TAP_MS = 350;

interface GuardedCommand {
  runCommand(command: TimerCommand): void;
  /** For the controls: the second tap of a double tap would land on what replaced the first. */
  guardStyle: ViewStyle;
}

export function useGuardedCommand(): GuardedCommand {
  const runTimerCommand = useTimerCommand();
  const [isGuarded, setIsGuarded] = useState(false);

  useEffect(() => {
    if (!isGuarded) return;
    const timeoutId = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeoutId);
  }, [isGuarded]);

  return {
    runCommand(command) {
      setIsGuarded(true);
      playHaptic('impact');
      runTimerCommand(command);
    },
    guardStyle: { pointerEvents: isGuarded ? 'none' : 'auto' },
  };
}
