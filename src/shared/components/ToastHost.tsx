import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { createStyles, durationMs, layout, radius, spacing } from '@/shared/theme';

import { Text } from './Text';
import { hideToast, useToastStore } from './toast';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useTabBarMetrics } from './useTabBarMetrics';

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 6000;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const { occupiedHeight, miniTimerHeight } = useTabBarMetrics();
  const bottom = useKeyboardHeight() + occupiedHeight + miniTimerHeight + spacing.sm;
  useAnnouncement(toast?.message);

  useEffect(() => hideToast, []);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(hideToast, toast.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;

  return (
    <Portal>
      <View testID="toast" style={[styles.anchor, { bottom }]}>
        <Animated.View
          entering={FadeInDown.duration(durationMs.normal)}
          style={[styles.toast, action ? styles.toastWithAction : styles.passiveToast]}
        >
          <Text weight="medium" color="background" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Touchable
              aria-label={action.label}
              onPress={() => {
                hideToast();
                return action.onPress();
              }}
              style={styles.action}
            >
              <Text weight="bold">{action.label}</Text>
            </Touchable>
          )}
        </Animated.View>
      </View>
    </Portal>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  anchor: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: layout.sheetWidth,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  toastWithAction: { paddingRight: 5 },
  passiveToast: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: {
    minHeight: layout.minTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.capsule,
    backgroundColor: colors.background,
  },
}));
