import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { useWindowLayout } from '@/shared/components/useWindowLayout';
import { spacing, useTheme } from '@/shared/theme';

import { AXIS_MAX_FONT_SCALE } from '../charts/AxisLabels';
import { listLevelColors } from '../charts/HeatmapCanvas';
import { HeatmapGrid } from '../charts/HeatmapGrid';
import { describeCellFocus, formatCellName } from '../labels';
import type { HeatmapCell } from '../rules/heatmap';
import { strings } from '../strings';
import { IconSummary } from './IconSummary';

/** Keeps the cells of a tablet's wide grid close to square. */
const MAX_HORIZONTAL_CARD_HEIGHT = 480;

interface HeatmapDetailProps {
  cells: HeatmapCell[];
  peakIndex: number;
}

/** The interactive grid and the figures of its selected cell, which starts at the peak. */
export function HeatmapDetail({ cells, peakIndex }: HeatmapDetailProps): ReactElement {
  const { isTwoColumn, isShort } = useWindowLayout();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const selectedIndex = chosenIndex ?? peakIndex;
  const cell = cells[selectedIndex]!;
  const summary = (
    <IconSummary icon={Clock} title={formatCellName(cell)} message={describeCellFocus(cell).text} />
  );

  return (
    <>
      <Card style={[styles.gridCard, isTwoColumn && styles.horizontalCard]}>
        <HeatmapGrid
          cells={cells}
          isHorizontal={isTwoColumn}
          selectedIndex={selectedIndex}
          onSelect={setChosenIndex}
        />
        <View style={styles.footer}>
          <View style={styles.fill}>{isShort && summary}</View>
          <Legend />
        </View>
      </Card>
      {!isShort && <Card>{summary}</Card>}
    </>
  );
}

function Legend(): ReactElement {
  const levelColors = listLevelColors(useTheme());
  return (
    <View aria-hidden style={styles.legend}>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}>
        {strings.heatmap.less}
      </Text>
      {levelColors.map((color) => (
        <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
      ))}
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}>
        {strings.heatmap.more}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  gridCard: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  horizontalCard: { maxHeight: MAX_HORIZONTAL_CARD_HEIGHT, paddingHorizontal: spacing.lg },
  footer: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 14, height: 14, borderRadius: 4 },
});
