import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { layout, radius, spacing } from '@/shared/theme';

import type { ActiveSession } from '../machine/countdown';
import { getExtensionMin } from '../machine/sessionTransitions';
import { strings } from '../strings';
import { useGuardedCommand } from './useGuardedCommand';

/** Sits on the dial's disc. Absent once the phase is as long as a phase can be. */
export function ExtendButton({ session }: { session: ActiveSession }): ReactElement | null {
  const { runCommand, guardStyle } = useGuardedCommand();
  const extensionMin = getExtensionMin(session);
  if (extensionMin <= 0) return null;

  const { id: sessionId, plannedMin } = session;
  return (
    <Touchable
      aria-label={strings.dial.extendLabel(extensionMin)}
      onPress={() => runCommand({ type: 'extend', sessionId, plannedMin })}
      style={[styles.target, guardStyle]}
    >
      <View style={styles.capsule}>
        <Text variant="footnote" weight="semibold" maxFontSizeMultiplier={1.2} style={styles.label}>
          {strings.dial.extend(extensionMin)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.minTarget, justifyContent: 'center' },
  capsule: {
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.capsule,
    backgroundColor: 'rgba(0, 0, 0, 0.3)',
  },
  label: { color: 'white' },
});
