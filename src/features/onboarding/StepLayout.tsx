import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/shared/components/Text';
import { useAnnouncement } from '@/shared/components/useAnnouncement';
import { useWindowLayout } from '@/shared/components/useWindowLayout';
import { clamp } from '@/shared/limits';
import { durationMs, spacing } from '@/shared/theme';

interface StepLayoutProps {
  title: string;
  message: string;
  /** `size` is the side of the square that is free for the figure. */
  renderFigure(size: number): ReactNode;
  footer: ReactNode;
}

const COLUMN_WIDTH = 440;
const FIGURE_SIZE_LIMIT = { min: 160, max: 380 };
/** Room for two buttons, so the heading is at the same height on every step. */
const FOOTER_HEIGHT = 110;
const COMPACT_MAX_HEIGHT = 700;
/** The height that everything except the figure needs. */
const RESERVED_HEIGHT = { twoColumn: 76, compact: 330, regular: 400 };

/** A figure above the heading and buttons, or beside them in landscape. */
export function StepLayout({
  title,
  message,
  renderFigure,
  footer,
}: StepLayoutProps): ReactElement {
  const { isTwoColumn } = useWindowLayout();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompact = height < COMPACT_MAX_HEIGHT;
  const oneColumnMode = isCompact ? 'compact' : 'regular';
  const reservedHeight = RESERVED_HEIGHT[isTwoColumn ? 'twoColumn' : oneColumnMode];
  const freeHeight = height - insets.top - insets.bottom - reservedHeight;
  const freeWidth = (isTwoColumn ? width / 2 : width) - spacing.huge;
  const figureSize = clamp(Math.min(freeWidth, freeHeight), FIGURE_SIZE_LIMIT);
  useAnnouncement(title);

  return (
    <Animated.View
      entering={FadeIn.duration(durationMs.normal)}
      style={[styles.step, isTwoColumn && styles.twoColumns]}
    >
      <View style={[styles.column, styles.figure, { minHeight: figureSize }]}>
        {renderFigure(figureSize)}
      </View>
      <View style={styles.column}>
        <Text role="heading" variant={isCompact ? 'title' : 'display'}>
          {isCompact ? title.replace('\n', ' ') : title}
        </Text>
        <Text variant={isCompact ? 'body' : 'lead'} color="textSecondary">
          {message}
        </Text>
        <View style={styles.footer}>{footer}</View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', rowGap: spacing.md },
  twoColumns: { flexDirection: 'row' },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  figure: { flexGrow: 1, maxHeight: 520, alignItems: 'center', justifyContent: 'center' },
  footer: { minHeight: FOOTER_HEIGHT, justifyContent: 'flex-end', gap: spacing.xs },
});
