import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { playHaptic } from '@/shared/haptics';
import { softSpring, useTheme } from '@/shared/theme';

import { describeCellFocus, formatCellName } from '../labels';
import { findNextActiveIndex, type HeatmapCell } from '../rules/heatmap';
import { strings } from '../strings';
import { HeatmapAxes } from './HeatmapAxes';
import { findCellIndex, getCellFrame, HeatmapCanvas, type GridGeometry } from './HeatmapCanvas';
import { useMeasuredSize } from './useMeasuredSize';

const RING_WIDTH = 2;
/** From the cell's edge to the ring's outer edge. */
const RING_OUTSET = 3;

interface HeatmapGridProps {
  cells: HeatmapCell[];
  isHorizontal: boolean;
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Cells are below the minimum touch target, so the selection follows a drag or a screen reader's swipes. */
export function HeatmapGrid(props: HeatmapGridProps): ReactElement {
  const { cells, isHorizontal, selectedIndex, onSelect } = props;
  const [size, handleLayout] = useMeasuredSize();
  const geometry = { ...size, isHorizontal };
  const cell = cells[selectedIndex]!;

  function selectPoint(point: { x: number; y: number }): void {
    const index = findCellIndex(point, geometry);
    if (index === selectedIndex) return;
    playHaptic('selection');
    onSelect(index);
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(findNextActiveIndex(cells, selectedIndex, step));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(selectPoint)
    .onUpdate(selectPoint);

  return (
    <HeatmapAxes
      cells={cells}
      isHorizontal={isHorizontal}
      hourInterval={3}
      selectedWeekday={cell.weekday}
    >
      <GestureDetector gesture={drag}>
        <View
          accessible
          // iOS has no trait for `role="slider"`, so VoiceOver could not adjust it.
          accessibilityRole="adjustable"
          aria-label={strings.heatmap.gridLabel}
          aria-valuetext={`${formatCellName(cell)}, ${describeCellFocus(cell).spokenText}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={handleAction}
          onLayout={handleLayout}
          style={isHorizontal ? styles.horizontalGrid : styles.verticalGrid}
        >
          <HeatmapCanvas cells={cells} {...geometry} />
          {size.width > 0 && <SelectionRing index={selectedIndex} geometry={geometry} />}
        </View>
      </GestureDetector>
    </HeatmapAxes>
  );
}

function SelectionRing({
  index,
  geometry,
}: {
  index: number;
  geometry: GridGeometry;
}): ReactElement {
  const { colors } = useTheme();
  const { x, y, width, height, r } = getCellFrame(index, geometry);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(x, softSpring) },
      { translateY: withSpring(y, softSpring) },
    ],
  }));
  const shapeStyle = {
    width: width + 2 * RING_OUTSET,
    height: height + 2 * RING_OUTSET,
    borderRadius: r + RING_OUTSET,
    borderColor: colors.text,
  };
  return <Animated.View style={[styles.ring, shapeStyle, positionStyle]} />;
}

const styles = StyleSheet.create({
  horizontalGrid: { flexGrow: 1, minHeight: 126 },
  verticalGrid: { flex: 1, minHeight: 264 },
  ring: {
    position: 'absolute',
    top: -RING_OUTSET,
    left: -RING_OUTSET,
    borderWidth: RING_WIDTH,
    pointerEvents: 'none',
  },
});
