import { RoundedRect } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationMs } from '@/shared/theme';

const MAX_RADIUS = 8;

interface AnimatedBarProps {
  x: number;
  width: number;
  height: number;
  /** The y coordinate that the bar stands on. */
  baseline: number;
  color: string;
}

export function AnimatedBar({ x, width, height, baseline, color }: AnimatedBarProps): ReactElement {
  const animatedHeight = useSharedValue(0);
  const y = useDerivedValue(() => baseline - animatedHeight.get());
  useEffect(() => {
    const timing = { duration: durationMs.slow, easing: Easing.out(Easing.cubic) };
    animatedHeight.set(withTiming(height, timing));
  }, [animatedHeight, height]);

  return (
    <RoundedRect
      x={x}
      y={y}
      width={width}
      height={animatedHeight}
      r={Math.min(MAX_RADIUS, width / 2.5)}
      color={color}
    />
  );
}
