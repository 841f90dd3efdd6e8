import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity, createStyles, radius } from '@/shared/theme';

import { strings } from './strings';

export function StepDots({ index, count }: { index: number; count: number }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={strings.progress(index + 1, count)} style={styles.dots}>
      {Array.from({ length: count }, (_, dotIndex) => (
        <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dots: { flexDirection: 'row', gap: 6 },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radius.capsule,
    backgroundColor: applyOpacity(colors.focusAccent, 0.25),
  },
  currentDot: { width: 24, backgroundColor: colors.focusAccent },
}));
