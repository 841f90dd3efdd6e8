import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { durationMs, softSpring } from '@/shared/theme';

import { useCompletionSummary } from '../completionSummary';

const VISIBLE_MS = 1600;

/** A check mark that appears briefly when a focus completes on screen. */
export function CompletionCheck({ height }: { height: number }): ReactElement {
  const completedId = useCompletionSummary((summary) =>
    summary?.wasAway === false ? summary.session.id : null,
  );
  const visibility = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ scale: 0.6 + visibility.get() }],
  }));

  useEffect(() => {
    if (!completedId) return;
    const fadeOut = withDelay(VISIBLE_MS, withTiming(0, { duration: durationMs.slow }));
    visibility.set(withSequence(withSpring(1, softSpring), fadeOut));
  }, [completedId, visibility]);

  return (
    <Animated.View style={[{ height }, style]}>
      <Check size={height} color="white" />
    </Animated.View>
  );
}
