import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { formatWeekdayIndex } from '@/shared/format/date';
import { formatDuration } from '@/shared/format/duration';
import { applyOpacity, createStyles, iconSize, radius, spacing, useTheme } from '@/shared/theme';

import { strings } from '../strings';

/** From Monday. One minute is drawn one point high. */
const DAY_MINUTES = [45, 65, 100, 110, 100, 125, 145];
const GOAL_MIN = 90;

/** A week of bars that grow past the goal line. */
export function StreakFigure(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const totalMinutes = DAY_MINUTES.reduce((sum, minutes) => sum + minutes);
  const metDayCount = DAY_MINUTES.filter((minutes) => minutes >= GOAL_MIN).length;

  return (
    <Card style={styles.card}>
      <Text allowFontScaling={false} variant="overline" color="textSecondary">
        {strings.streak.weekLabel}
      </Text>
      <Text allowFontScaling={false} variant="largeTitle">
        {formatDuration(totalMinutes)}
      </Text>
      <View style={styles.row}>
        <View style={styles.goalLine} />
        {DAY_MINUTES.map((minutes, index) => (
          <View
            key={index}
            style={[styles.bar, { height: minutes }, minutes >= GOAL_MIN && styles.metBar]}
          />
        ))}
      </View>
      <View style={styles.row}>
        {DAY_MINUTES.map((_, index) => (
          <Text
            key={index}
            allowFontScaling={false}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {formatWeekdayIndex(index + 1, 'narrow')}
          </Text>
        ))}
      </View>
      <View style={styles.streak}>
        <Flame size={iconSize.md} color={colors.onAccent} />
        <Text allowFontScaling={false} variant="headline" color="onAccent">
          {strings.streak.streakLabel(metDayCount)}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    width: 300,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginTop: spacing.sm },
  goalLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: GOAL_MIN,
    height: 1,
    backgroundColor: applyOpacity(colors.text, 0.25),
  },
  bar: { flex: 1, borderRadius: 9, backgroundColor: applyOpacity(colors.focusAccent, 0.28) },
  metBar: { backgroundColor: colors.focusAccent },
  weekday: { flex: 1 },
  streak: {
    position: 'absolute',
    top: -spacing.lg,
    right: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.capsule,
    backgroundColor: colors.focusAccent,
    boxShadow: shadows.floating,
    transform: [{ rotate: '5deg' }],
  },
}));
