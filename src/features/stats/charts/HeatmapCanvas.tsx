import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { mixColors, useTheme, type Theme } from '@/shared/theme';

import { DAYS_PER_WEEK, type HeatmapCell } from '../rules/heatmap';
import { HOURS_PER_DAY } from '../rules/hourSlices';
import { findSlotIndex } from './findSlotIndex';
import type { Size } from './useMeasuredSize';

export interface GridGeometry extends Size {
  /** Hours run left to right and days top to bottom; otherwise the reverse. */
  isHorizontal: boolean;
}

interface CellFrame extends Size {
  x: number;
  y: number;
  r: number;
}

/** The accent's opacity at each level above 0. */
const LEVEL_OPACITIES = [0.29, 0.5, 0.74, 1];

/** The colour of each `HeatmapCell.level`. */
export function listLevelColors({ colors }: Theme): string[] {
  const shades = LEVEL_OPACITIES.map((opacity) =>
    mixColors(colors.focusAccent, colors.card, opacity),
  );
  return [mixColors(colors.inputBackground, colors.card, 0.7), ...shades];
}

export function getCellFrame(index: number, geometry: GridGeometry): CellFrame {
  const day = Math.floor(index / HOURS_PER_DAY);
  const hour = index % HOURS_PER_DAY;
  const { isHorizontal } = geometry;
  const slotWidth = geometry.width / (isHorizontal ? HOURS_PER_DAY : DAYS_PER_WEEK);
  const slotHeight = geometry.height / (isHorizontal ? DAYS_PER_WEEK : HOURS_PER_DAY);
  const shortSide = Math.min(slotWidth, slotHeight);
  const gap = shortSide < 16 ? 2 : 3;
  return {
    x: slotWidth * (isHorizontal ? hour : day) + gap / 2,
    y: slotHeight * (isHorizontal ? day : hour) + gap / 2,
    width: slotWidth - gap,
    height: slotHeight - gap,
    r: Math.min(6, shortSide / 4),
  };
}

/** The index of the cell at, or nearest to, a point. */
export function findCellIndex({ x, y }: { x: number; y: number }, geometry: GridGeometry): number {
  const { width, height, isHorizontal } = geometry;
  return isHorizontal
    ? findSlotIndex(y, height, DAYS_PER_WEEK) * HOURS_PER_DAY +
        findSlotIndex(x, width, HOURS_PER_DAY)
    : findSlotIndex(x, width, DAYS_PER_WEEK) * HOURS_PER_DAY +
        findSlotIndex(y, height, HOURS_PER_DAY);
}

/** Memoised, so that moving the selection does not draw the cells again. */
export const HeatmapCanvas = memo(function HeatmapCanvas({
  cells,
  ...geometry
}: GridGeometry & { cells: HeatmapCell[] }): ReactElement | null {
  const levelColors = listLevelColors(useTheme());
  const { width, height } = geometry;
  if (width === 0) return null;
  return (
    <Canvas style={StyleSheet.flatten([styles.canvas, { width, height }])}>
      {cells.map((cell, index) => (
        <RoundedRect
          key={index}
          {...getCellFrame(index, geometry)}
          color={levelColors[cell.level]}
        />
      ))}
    </Canvas>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
