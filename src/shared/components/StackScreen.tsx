import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/shared/hooks/useBackButton';
import { createStyles, layout, spacing } from '@/shared/theme';

import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { strings } from './strings';
import { Text } from './Text';
import { useScrollEdge } from './useScrollEdge';
import { useWindowLayout } from './useWindowLayout';

interface StackScreenProps {
  title?: string;
  /** Where Back leads when a deep link opened the screen. */
  parentHref: Href;
  leading?: 'back' | 'close';
  /** Replaces the navigation of the leading button and of Android's Back. */
  onBack?(): void;
  action?: ReactNode;
  /** Pinned above the keyboard and the home indicator; on a short window it scrolls. */
  footer?: ReactNode;
  /** Allows the two-column width. */
  wide?: boolean;
  gap?: number;
  children: ReactNode;
}

export function StackScreen({
  title,
  parentHref,
  leading = 'back',
  onBack,
  action,
  footer,
  wide,
  gap = spacing.xl,
  children,
}: StackScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sidePadding: paddingHorizontal, isShort } = useWindowLayout(wide);
  const { headerStyle, onScroll } = useScrollEdge();
  useBackButton(onBack);
  const isFooterPinned = !!footer && !isShort;
  const paddingTop = Math.max(insets.top, spacing.sm) + spacing.xs;
  const bottomInset = Math.max(insets.bottom, spacing.lg);
  const contentStyle = {
    gap,
    paddingHorizontal,
    paddingBottom: isFooterPinned ? spacing.lg : bottomInset,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so its inset is not needed above the keyboard.
      keyboardVerticalOffset={spacing.md - bottomInset}
      style={styles.screen}
    >
      <View style={[styles.header, headerStyle, { paddingTop, paddingHorizontal }]}>
        <IconButton
          icon={leading === 'back' ? ChevronLeft : X}
          label={strings[leading]}
          onPress={onBack ?? (() => navigateBack(parentHref))}
        />
        <View style={styles.title}>
          {title && (
            <Text role="heading" variant="headline" align="center" numberOfLines={2}>
              {title}
            </Text>
          )}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      <FormScrollView onScroll={onScroll} contentContainerStyle={[styles.content, contentStyle]}>
        {children}
        {!isFooterPinned && footer && <View style={styles.footer}>{footer}</View>}
      </FormScrollView>
      {isFooterPinned && (
        <View style={[styles.footer, { paddingHorizontal, paddingBottom: bottomInset }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  action: { minWidth: layout.minTarget, alignItems: 'flex-end' },
  content: { flexGrow: 1, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
}));
