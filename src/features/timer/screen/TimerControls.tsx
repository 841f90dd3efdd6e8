import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';

import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { strings } from '../strings';
import { useTimerState } from '../useTimerState';
import { PrimaryControl, SecondaryControl } from './ControlButtons';
import { StopDialog } from './StopDialog';
import { useGuardedCommand } from './useGuardedCommand';

export function TimerControls(): ReactElement {
  const { session, position, clockOffsetMs } = useTimerState();
  const { runCommand, guardStyle } = useGuardedCommand();
  const { permission, requestPermission } = useNotificationPermission();
  // Holds an id, so the dialog closes by itself when that session ends.
  const [stoppingId, setStoppingId] = useState<string | null>(null);
  const { phase } = position;
  const isRunning = session?.status === 'running';
  const activeLabel = isRunning ? strings.controls.pause : strings.controls.resume;

  function handlePrimaryPress(): void {
    if (session) return runCommand({ type: isRunning ? 'pause' : 'resume', sessionId: session.id });
    runCommand({ type: 'start', phase });
    if (permission === 'undetermined') requestPermission();
  }

  function handleSkip(): void {
    runCommand(session ? { type: 'skip', sessionId: session.id } : { type: 'skipReadyBreak' });
  }

  return (
    <View style={[styles.row, guardStyle]}>
      <View style={styles.slot}>
        {session && (
          <SecondaryControl
            icon={Square}
            label={strings.controls.stop}
            onPress={() => setStoppingId(session.id)}
          />
        )}
      </View>
      <PrimaryControl
        icon={isRunning ? Pause : Play}
        label={session ? activeLabel : strings.controls.start[phase]}
        phase={phase}
        onPress={handlePrimaryPress}
      />
      <View style={styles.slot}>
        {(session || phase === 'break') && (
          <SecondaryControl icon={SkipForward} label={strings.controls.skip} onPress={handleSkip} />
        )}
      </View>
      {session && session.id === stoppingId && (
        <StopDialog
          session={session}
          clockOffsetMs={clockOffsetMs}
          onCancel={() => setStoppingId(null)}
          onConfirm={() => {
            setStoppingId(null);
            runCommand({ type: 'stop', sessionId: session.id });
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 90, flexDirection: 'row', justifyContent: 'center', gap: spacing.xxl },
  slot: { width: 76, alignItems: 'center', paddingTop: 10 },
});
