import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { Settings } from '@/features/preferences/settings';
import { useSettings } from '@/features/preferences/useSettings';
import { useTodayFocusSec } from '@/features/stats/hooks/useTodayFocusSec';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { durationMs, spacing } from '@/shared/theme';
import { getWholeMinutes } from '@/shared/time';

import { getNextPosition, getPhaseKind, getPhaseMin } from '../machine/phaseSequence';
import type { TimerState } from '../machine/timerState';
import { strings } from '../strings';
import { useRunningFocus } from '../useRunningFocus';
import { useTimerState } from '../useTimerState';

export function GoalCard(): ReactElement {
  const state = useTimerState();
  const settings = useSettings();
  const focusMin = getWholeMinutes(useTodayFocusSec(useRunningFocus()) ?? 0);
  const { dailyGoalMin } = settings;
  const isMet = focusMin >= dailyGoalMin;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text weight="semibold">{strings.goal.title}</Text>
        {isMet && (
          <Animated.View entering={ZoomIn.duration(durationMs.normal)}>
            <Badge tone="break" icon={Check} label={strings.goal.met} />
          </Animated.View>
        )}
        <Text color="textSecondary" align="right" style={styles.total}>
          <Text weight="bold">{focusMin}</Text>
          {strings.goal.target(dailyGoalMin)}
        </Text>
      </View>
      <ProgressBar
        progress={focusMin / dailyGoalMin}
        tone={isMet ? 'break' : 'focus'}
        label={strings.goal.label}
        valueText={strings.goal.value(focusMin, dailyGoalMin)}
      />
      <Text variant="footnote" color="textSecondary">
        {getCaption(state, settings, dailyGoalMin - focusMin)}
      </Text>
    </Card>
  );
}

function getCaption(state: TimerState, settings: Settings, missingMin: number): string {
  if (state.session) {
    const next = getNextPosition(state.position);
    return strings.goal.upNext(getPhaseMin(next, settings), getPhaseKind(next, settings));
  }
  return missingMin > 0 ? strings.goal.remaining(missingMin) : strings.goal.metCaption;
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: spacing.md },
  heading: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  total: { flexGrow: 1 },
});
