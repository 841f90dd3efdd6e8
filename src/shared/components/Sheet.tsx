import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  applyOpacity,
  createStyles,
  durationMs,
  layout,
  radius,
  softSpring,
  spacing,
} from '@/shared/theme';

import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { strings } from './strings';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  title: string;
  onDismiss(): void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

/** `children` are mounted only while `visible` is true. */
export function Sheet({ visible, ...panelProps }: SheetProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Overlay alignment="flex-end" onDismiss={panelProps.onDismiss}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  onDismiss,
  footer,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(useWindowDimensions().height / 2);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: durationMs.normal, easing: Easing.out(Easing.cubic) }));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      offsetY.set(withSpring(0, { ...softSpring, overshootClamping: true }));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) onDismiss();
    });

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.lg) }, offsetStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={strings.close} onPress={onDismiss} />
          </View>
        </View>
      </GestureDetector>
      <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    width: '100%',
    maxWidth: layout.sheetWidth,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${applyOpacity(colors.text, 0.14)}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radius.capsule,
    backgroundColor: applyOpacity(colors.textSecondary, 0.35),
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
