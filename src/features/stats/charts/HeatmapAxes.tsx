import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { formatWeekdayIndex } from '@/shared/format/date';
import { formatHour } from '@/shared/format/time';
import { spacing } from '@/shared/theme';

import { describeHeatmapDay } from '../labels';
import { DAYS_PER_WEEK, type HeatmapCell } from '../rules/heatmap';
import { HOURS_PER_DAY } from '../rules/hourSlices';
import { AXIS_MAX_FONT_SCALE, AxisLabels } from './AxisLabels';

const HOUR_LABEL_WIDTH = 46;

interface HeatmapAxesProps {
  cells: HeatmapCell[];
  isHorizontal: boolean;
  /** The hours between two labels. */
  hourInterval: number;
  selectedWeekday?: number;
  /** The grid, which fills the space between the labels. */
  children: ReactNode;
}

/** A weekday's label is also its summary for screen readers. */
export function HeatmapAxes(props: HeatmapAxesProps): ReactElement {
  const { cells, isHorizontal, hourInterval, selectedWeekday, children } = props;
  const hourLabels = Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
    hour % hourInterval === 0 ? formatHour(hour) : undefined,
  );
  const dayLabels = Array.from({ length: DAYS_PER_WEEK }, (_, day) => {
    const dayCells = cells.slice(day * HOURS_PER_DAY, (day + 1) * HOURS_PER_DAY);
    const { weekday } = dayCells[0]!;
    return (
      <View key={day} accessible aria-label={describeHeatmapDay(dayCells)} style={styles.slot}>
        <Text
          variant="caption"
          weight={weekday === selectedWeekday ? 'bold' : 'medium'}
          color={weekday === selectedWeekday ? 'text' : 'textSecondary'}
          align={isHorizontal ? undefined : 'center'}
          numberOfLines={1}
          // Seven labels fill the width of a small phone at the default size.
          maxFontSizeMultiplier={isHorizontal ? AXIS_MAX_FONT_SCALE : 1}
        >
          {formatWeekdayIndex(weekday, 'short')}
        </Text>
      </View>
    );
  });

  if (isHorizontal) {
    return (
      <View style={styles.row}>
        <View style={styles.dayColumn}>
          <View style={styles.fill}>{dayLabels}</View>
          <AxisLabels labels={[]} />
        </View>
        <View style={styles.fill}>
          {children}
          <AxisLabels labels={hourLabels} />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.fill}>
      <View style={styles.dayRow}>{dayLabels}</View>
      <View style={styles.row}>
        <View aria-hidden style={styles.hourColumn}>
          {hourLabels.filter(Boolean).map((label) => (
            <Text
              key={label}
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
              style={styles.fill}
            >
              {label}
            </Text>
          ))}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexGrow: 1, flexDirection: 'row' },
  slot: { flex: 1, justifyContent: 'center' },
  dayColumn: { minWidth: 36, paddingRight: spacing.sm },
  dayRow: { flexDirection: 'row', paddingLeft: HOUR_LABEL_WIDTH, paddingBottom: spacing.xs },
  hourColumn: { width: HOUR_LABEL_WIDTH, paddingTop: 1 },
});
