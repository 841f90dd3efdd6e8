import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, durationMs, radius, useTheme, type Tone } from '@/shared/theme';

interface ProgressBarProps {
  /** From 0 to 1; values outside are clamped. */
  progress: number;
  label: string;
  /** Spoken instead of the percentage. */
  valueText?: string;
  tone?: Tone;
}

export function ProgressBar({
  progress,
  label,
  valueText,
  tone = 'focus',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { color } = useTheme().tones[tone];
  const percent = Math.min(1, Math.max(0, progress)) * 100;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durationMs.slow }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      aria-valuetext={valueText}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 8,
    borderRadius: radius.capsule,
    overflow: 'hidden',
    backgroundColor: colors.inputBackground,
  },
  fill: { height: '100%', borderRadius: radius.capsule },
}));
