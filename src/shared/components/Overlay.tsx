import {
  Suspense,
  useEffect,
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useBackButton } from '@/shared/hooks/useBackButton';
import { useDoubleTapGuard } from '@/shared/hooks/useDoubleTapGuard';
import { createStyles, durationMs, spacing } from '@/shared/theme';

/** The open overlays, from bottom to top. */
const useOverlayStore = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Hides `children` from screen readers while a sheet or dialog covers them. */
export function OverlayBackground({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isCovered = useOverlayStore((state) => state.ids.length > 0);
  return (
    // Not collapsable, or each change of `aria-hidden` would remount the native views under it.
    <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
      {children}
    </View>
  );
}

interface OverlayProps {
  alignment: 'center' | 'flex-end';
  onDismiss(): void;
  children: ReactNode;
}

/** The scrim under a sheet or dialog. A tap on it, Back and the escape gesture call `onDismiss`. */
export function Overlay({ alignment, onDismiss, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const id = useId();
  const { isGuarded } = useDoubleTapGuard({ startsOnMount: true });
  const isCovered = useOverlayStore(({ ids }) => ids.slice(0, -1).includes(id));
  useBackButton(onDismiss);

  // `KeyboardAvoidingView` does not avoid a keyboard that opened before it mounted.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    useOverlayStore.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => {
      useOverlayStore.setState(({ ids }) => ({ ids: ids.filter((openId) => openId !== id) }));
    };
  }, [id]);

  return (
    <Portal>
      <View
        collapsable={false}
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        onAccessibilityEscape={onDismiss}
        style={styles.fill}
      >
        <Animated.View entering={FadeIn.duration(durationMs.fast)} style={styles.scrim}>
          <Pressable aria-hidden onPress={onDismiss} style={styles.fill} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.content,
            { justifyContent: alignment, paddingTop: insets.top + spacing.lg },
          ]}
        >
          <Suspense>{children}</Suspense>
        </KeyboardAvoidingView>
        {isGuarded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </View>
    </Portal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
}));
