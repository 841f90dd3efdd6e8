import type { ViewStyle } from 'react-native';

import { playHaptic } from '@/shared/haptics';
import { useDoubleTapGuard } from '@/shared/hooks/useDoubleTapGuard';

import { useTimerCommand, type UserCommand } from '../useTimerCommand';

interface GuardedCommand {
  runCommand(command: UserCommand): void;
  /** Makes the controls ignore the second tap of a double tap. */
  guardStyle: ViewStyle;
}

export function useGuardedCommand(): GuardedCommand {
  const runTimerCommand = useTimerCommand();
  const { isGuarded, startGuard } = useDoubleTapGuard();

  return {
    runCommand(command) {
      startGuard();
      playHaptic('impact');
      runTimerCommand(command);
    },
    guardStyle: { pointerEvents: isGuarded ? 'none' : 'auto' },
  };
}
