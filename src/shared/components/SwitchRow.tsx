import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { playHaptic } from '@/shared/haptics';
import { applyOpacity, createStyles, radius, softSpring } from '@/shared/theme';

import { RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

export function SwitchRow({ value, onChange, ...contentProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, softSpring) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={contentProps.title}
      aria-checked={value}
      accessibilityHint={contentProps.subtitle}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <RowContent
        {...contentProps}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
          </View>
        }
      />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, shadows, isDark }) => ({
  pressed: { opacity: 0.8 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.capsule,
    backgroundColor: applyOpacity(colors.textSecondary, 0.3),
  },
  trackOn: { backgroundColor: colors.focusAccent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.capsule,
    backgroundColor: isDark ? colors.textSecondary : colors.card,
    boxShadow: shadows.raised,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
