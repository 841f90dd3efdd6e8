import { Canvas, DashPathEffect, Line } from '@shopify/react-native-skia';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/shared/components/Text';
import { useWindowLayout } from '@/shared/components/useWindowLayout';
import { playHaptic } from '@/shared/haptics';
import { clamp } from '@/shared/limits';
import { applyOpacity, mixColors, spacing, useTheme, type Tone } from '@/shared/theme';

import type { Description } from '../labels';
import { AnimatedBar } from './AnimatedBar';
import { AXIS_MAX_FONT_SCALE, AxisLabels } from './AxisLabels';
import { findSlotIndex } from './findSlotIndex';
import { useMeasuredSize } from './useMeasuredSize';

const HEIGHT_LIMIT = { min: 84, max: 240 };
/** The share of the window's height. A wide window has a column for the chart to fill. */
const HEIGHT_RATIO = { oneColumn: 0.165, twoColumn: 0.24 };
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 56;
const BAR_WIDTH_RATIO = 0.7;
const DRAG_THRESHOLD = 8;
const GUIDE_LABEL_HEIGHT = 38;

interface ChartBar {
  /** Null draws a neutral stub, which differs from a value of zero. */
  value: number | null;
  axisLabel: string | undefined;
  spokenText: string;
}

interface BarChartProps {
  bars: ChartBar[];
  selectedIndex: number | null;
  onSelect(index: number): void;
  /** A dashed line across the chart, with its label beside it. */
  guide?: Description & { value: number };
  tone?: Tone;
  /** Shown over a chart that has no values. */
  emptyMessage?: string;
  /** Shown under `emptyMessage`. */
  emptyAction?: ReactNode;
}

/** Each bar is a labelled button, and dragging across the chart moves the selection. */
export function BarChart(props: BarChartProps): ReactElement {
  const { bars, selectedIndex, onSelect, guide, tone = 'focus' } = props;
  const { colors, tones, isDark } = useTheme();
  const heightRatio = HEIGHT_RATIO[useWindowLayout().isTwoColumn ? 'twoColumn' : 'oneColumn'];
  const height = clamp(Math.round(useWindowDimensions().height * heightRatio), HEIGHT_LIMIT);
  const [{ width }, handleLayout] = useMeasuredSize();
  const [hasDragged, setHasDragged] = useState(false);
  const isEmpty = bars.every((bar) => bar.value === null);
  const maxValue = Math.max(...bars.map((bar) => bar.value ?? 0), guide?.value ?? 0) || 1;
  const toHeight = (value: number): number => (value / maxValue) * (height - 1);
  const slotWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
  const guideY = height - toHeight(guide?.value ?? 0);
  const accent = tones[tone].color;
  const unselectedColor = mixColors(accent, colors.card, isDark ? 0.4 : 0.32);

  function getBarColor({ value }: ChartBar, index: number): string {
    if (index === selectedIndex) return value === null ? colors.textSecondary : accent;
    return value === null ? colors.inputBackground : unselectedColor;
  }

  function selectBar(index: number): void {
    if (index === selectedIndex) return;
    playHaptic('selection');
    onSelect(index);
  }

  // Releasing a mouse after a drag also presses the bar on which the drag began.
  function pressBar(index: number): void {
    if (!hasDragged) selectBar(index);
    setHasDragged(false);
  }

  const drag = Gesture.Pan()
    .enabled(!isEmpty)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => setHasDragged(false))
    .onStart(() => setHasDragged(true))
    .onUpdate(({ x }) => selectBar(findSlotIndex(x, width, bars.length)));

  return (
    <View style={styles.chart}>
      <View style={styles.fill}>
        <GestureDetector gesture={drag} touchAction="pan-y">
          <View
            onLayout={handleLayout}
            collapsable={false}
            style={[styles.plot, { minHeight: height }]}
          >
            {width > 0 && (
              <Canvas style={StyleSheet.flatten([styles.canvas, { width, height }])}>
                {bars.map((bar, index) => (
                  <AnimatedBar
                    key={index}
                    x={slotWidth * (index + 0.5) - barWidth / 2}
                    width={barWidth}
                    height={Math.max(MIN_BAR_HEIGHT, toHeight(bar.value ?? 0))}
                    baseline={height}
                    color={getBarColor(bar, index)}
                  />
                ))}
                {guide && (
                  <Line
                    p1={{ x: 0, y: guideY }}
                    p2={{ x: width, y: guideY }}
                    strokeWidth={1}
                    color={applyOpacity(colors.textSecondary, 0.7)}
                  >
                    <DashPathEffect intervals={[4, 4]} />
                  </Line>
                )}
              </Canvas>
            )}
            {isEmpty ? (
              <View style={styles.empty}>
                <Text color="textSecondary" align="center">
                  {props.emptyMessage}
                </Text>
                {props.emptyAction}
              </View>
            ) : (
              bars.map((bar, index) => (
                <Pressable
                  key={index}
                  role="button"
                  aria-label={bar.spokenText}
                  aria-selected={index === selectedIndex}
                  onPress={() => pressBar(index)}
                  style={styles.fill}
                />
              ))
            )}
          </View>
        </GestureDetector>
        <AxisLabels labels={bars.map((bar) => bar.axisLabel)} selectedIndex={selectedIndex} />
      </View>
      {guide && (
        <View accessible aria-label={guide.spokenText} style={[styles.guide, { top: guideY }]}>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}>
            {guide.text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  plot: { flexDirection: 'row' },
  canvas: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  guide: {
    height: GUIDE_LABEL_HEIGHT,
    marginTop: -GUIDE_LABEL_HEIGHT / 2,
    justifyContent: 'center',
  },
});
