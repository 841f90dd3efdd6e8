import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { spacing, useTheme } from '@/shared/theme';

import { strings } from './strings';

/** The intensities, from 0 to 1, of a decorative heatmap, by column. */
const HEATMAP_COLUMNS = [
  [0.08, 0.2, 0.12, 0.08],
  [0.2, 0.55, 0.3, 0.12],
  [0.4, 1, 0.7, 0.25],
  [0.25, 0.7, 1, 0.45],
];
const MIN_WIDTH_WITH_HEATMAP = 360;

export function PaywallHero(): ReactElement {
  const [darkColor, middleColor, highlightColor] = useTheme().dialGradients.focus;
  const { width, fontScale } = useWindowDimensions();

  return (
    <LinearGradient
      colors={[darkColor, middleColor]}
      start={{ x: 0.1, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      <View style={styles.labels}>
        <Text role="heading" variant="title" style={styles.text}>
          {strings.title}
        </Text>
        <Text variant="footnote" weight="medium" style={styles.text}>
          {strings.subtitle}
        </Text>
      </View>
      {width / fontScale >= MIN_WIDTH_WITH_HEATMAP && (
        <View style={styles.heatmap}>
          {HEATMAP_COLUMNS.map((column, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {column.map((opacity, rowIndex) => (
                <View
                  key={rowIndex}
                  style={[styles.cell, { opacity, backgroundColor: highlightColor }]}
                />
              ))}
            </View>
          ))}
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: 22,
  },
  labels: { flex: 1, gap: spacing.xs },
  text: { color: '#FFFFFF' },
  heatmap: { flexDirection: 'row', gap: 3 },
  column: { gap: 3 },
  cell: { width: 18, height: 14, borderRadius: spacing.xs },
});
