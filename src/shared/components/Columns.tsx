import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';

import { useWindowLayout } from './useWindowLayout';

interface ColumnsProps {
  start: ReactNode;
  end: ReactNode;
  gap?: number;
}

/** Side by side on a two-column window; otherwise `start` above `end`. */
export function Columns({ start, end, gap = spacing.xl }: ColumnsProps): ReactElement {
  const { isTwoColumn } = useWindowLayout();
  const columnStyle = [{ gap }, isTwoColumn && styles.column];
  return (
    <View style={[{ gap }, isTwoColumn && styles.row]}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
