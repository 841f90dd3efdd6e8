import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationMs } from '@/shared/theme';

interface FadeProps extends ViewProps {
  isHidden: boolean;
}

/** Hides its children without giving up their space. */
export function Fade({ isHidden, style, ...viewProps }: FadeProps): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isHidden ? 0 : 1, {
      duration: isHidden ? durationMs.slow : durationMs.fast,
    }),
  }));
  return <Animated.View aria-hidden={isHidden} style={[style, opacityStyle]} {...viewProps} />;
}
