import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';

/** Axis text has no room to grow further. Captions repeat it at full scale. */
export const AXIS_MAX_FONT_SCALE = 1.2;
const LABEL_WIDTH = 64;

interface AxisLabelsProps {
  /** One for each equal slot of the axis. */
  labels: (string | undefined)[];
  selectedIndex?: number | null;
}

export function AxisLabels({ labels, selectedIndex }: AxisLabelsProps): ReactElement {
  return (
    <View aria-hidden style={styles.axis}>
      {labels.map(
        (label, index) =>
          label && (
            <Text
              key={index}
              variant="caption"
              weight={index === selectedIndex ? 'bold' : 'medium'}
              color={index === selectedIndex ? 'text' : 'textSecondary'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
              style={[styles.label, { left: `${(100 * (index + 0.5)) / labels.length}%` }]}
            >
              {label}
            </Text>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 22 },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
