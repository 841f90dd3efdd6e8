import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationMs } from '@/shared/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Further presses are ignored until a returned promise settles. The caller reports its errors. */
  onPress?(): unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  onPress,
  onPressIn,
  onPressOut,
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isPending = useRef(false);
  const pressProgress = useSharedValue(0);
  const scaleReduction = useReducedMotion() ? 0 : 0.03;
  const restingOpacity = disabled ? 0.45 : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - scaleReduction * pressProgress.get() }],
  }));

  async function handlePress(): Promise<void> {
    if (isPending.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    await Promise.allSettled([result]);
    isPending.current = false;
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={() => void handlePress()}
      onPressIn={(event) => {
        pressProgress.set(withTiming(1, { duration: durationMs.fast / 2 }));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withTiming(0, { duration: durationMs.fast }));
        onPressOut?.(event);
      }}
      style={[style, pressStyle]}
    />
  );
}
