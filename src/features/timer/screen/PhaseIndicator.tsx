import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/preferences/useSettings';
import { Text } from '@/shared/components/Text';
import { applyOpacity, radius, spacing, useTheme } from '@/shared/theme';

import { getPhaseKind, getSetSize } from '../machine/phaseSequence';
import { strings } from '../strings';
import { useTimerState } from '../useTimerState';

/** The phase's name over one dot for each cycle of the current set. */
export function PhaseIndicator({ isInline }: { isInline: boolean }): ReactElement {
  const { position } = useTimerState();
  const settings = useSettings();
  const { color, tint } = useTheme().tones[position.phase];
  const setSize = getSetSize(settings);
  const currentIndex = position.cycleIndex % setSize;
  const phaseName = strings.phases[getPhaseKind(position, settings)];
  const cycleName = strings.cycle(position.cycleIndex + 1);

  return (
    <View
      accessible
      role="heading"
      aria-label={`${phaseName}, ${cycleName}`}
      style={[styles.container, isInline && styles.inline]}
    >
      <View
        style={[styles.capsule, { backgroundColor: tint, borderColor: applyOpacity(color, 0.22) }]}
      >
        <Text variant="overline" style={[styles.phaseName, { color }]}>
          {phaseName}
        </Text>
      </View>
      <View style={styles.cycle}>
        {Array.from({ length: setSize }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index === currentIndex && styles.currentDot,
              { backgroundColor: index <= currentIndex ? color : applyOpacity(color, 0.22) },
            ]}
          />
        ))}
        <Text variant="footnote" weight="semibold" color="textSecondary" style={styles.cycleName}>
          {cycleName}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  inline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  capsule: {
    paddingHorizontal: 13,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.capsule,
  },
  phaseName: { letterSpacing: 1.2 },
  cycle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: radius.capsule },
  currentDot: { width: 20 },
  cycleName: { marginLeft: 6 },
});
