import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingState } from '@/shared/components/LoadingState';
import { Text } from '@/shared/components/Text';
import { formatWeekdayIndex } from '@/shared/format/date';
import { formatHour } from '@/shared/format/time';
import { spacing } from '@/shared/theme';

import { HeatmapAxes } from '../charts/HeatmapAxes';
import { HeatmapCanvas } from '../charts/HeatmapCanvas';
import { useMeasuredSize } from '../charts/useMeasuredSize';
import { useHeatmap } from '../hooks/useHeatmap';
import type { Heatmap } from '../rules/heatmap';
import type { RunningFocus } from '../runningFocus';
import { strings } from '../strings';
import { CardHeader } from './CardHeader';

const GRID_HEIGHT = 119;
/** The height with a grid, which the card also holds while it loads. */
const CARD_MIN_HEIGHT = 234;

export function HeatmapCard({ runningFocus }: { runningFocus: RunningFocus | null }): ReactElement {
  const { data: heatmap, isError, retry } = useHeatmap('all', runningFocus);
  const [size, handleLayout] = useMeasuredSize();
  const { title, spans } = strings.heatmap;
  if (isError) {
    return (
      <Card style={styles.card}>
        <ErrorState compact onRetry={retry} />
      </Card>
    );
  }

  const summary = heatmap && summarizeHeatmap(heatmap);
  return (
    <Card
      aria-label={[title, summary].filter(Boolean).join('. ')}
      onPress={() => router.navigate('/heatmap')}
      style={styles.card}
    >
      <CardHeader title={title} detail={spans.all} hasChevron />
      {heatmap ? (
        <View aria-hidden style={styles.content}>
          <Text weight="semibold">{summary}</Text>
          <HeatmapAxes cells={heatmap.cells} isHorizontal hourInterval={6}>
            <View onLayout={handleLayout} style={styles.grid}>
              <HeatmapCanvas cells={heatmap.cells} {...size} isHorizontal />
            </View>
          </HeatmapAxes>
        </View>
      ) : (
        <LoadingState />
      )}
    </Card>
  );
}

function summarizeHeatmap({ cells, peakIndex }: Heatmap): string {
  if (peakIndex === null) return strings.heatmap.empty.title;
  const { weekday, hour } = cells[peakIndex]!;
  return strings.heatmap.peak(formatWeekdayIndex(weekday), formatHour(hour));
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: CARD_MIN_HEIGHT, gap: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md },
  grid: { flexGrow: 1, minHeight: GRID_HEIGHT },
});
