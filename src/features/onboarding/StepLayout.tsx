import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from '@/shared/components/Text';
import { useAnnouncement } from '@/shared/components/useAnnouncement';
import { useWindowLayout } from '@/shared/components/useWindowLayout';
import { durationMs, spacing } from '@/shared/theme';

interface StepLayoutProps {
  title: string;
  message: string;
  /** `size` is the side of the square that is free for the figure. */
  renderFigure(size: number): ReactNode;
  footer: ReactNode;
}

const COLUMN_WIDTH = 440;
const MAX_FIGURE_SIZE = 340;

/** A figure above a heading, or beside it in landscape, with the step's buttons pinned below. */
export function StepLayout({
  title,
  message,
  renderFigure,
  footer,
}: StepLayoutProps): ReactElement {
  const { isTwoColumn } = useWindowLayout();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const isCompact = area.height > 0 && area.height < 440;
  const freeHeight = isTwoColumn ? area.height : area.height - (isCompact ? 170 : 230);
  const freeWidth = isTwoColumn ? area.width / 2 : area.width;
  const figureSize = Math.max(160, Math.min(MAX_FIGURE_SIZE, freeWidth - spacing.xxxl, freeHeight));
  useAnnouncement(title);

  const figure = (
    <View style={[styles.figure, { minHeight: figureSize }]}>{renderFigure(figureSize)}</View>
  );
  const heading = (
    <View style={styles.heading}>
      <Text role="heading" variant={isCompact ? 'title' : 'display'}>
        {isCompact ? title.replace('\n', ' ') : title}
      </Text>
      <Text variant={isCompact ? 'body' : 'lead'} color="textSecondary">
        {message}
      </Text>
    </View>
  );
  const buttons = <View style={styles.footer}>{footer}</View>;

  return (
    <Animated.View entering={FadeIn.duration(durationMs.normal)} style={styles.step}>
      <ScrollView
        onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
        contentContainerStyle={[styles.content, isTwoColumn && styles.twoColumns]}
      >
        <View style={styles.column}>
          {figure}
          {!isTwoColumn && heading}
        </View>
        {isTwoColumn && (
          <View style={styles.column}>
            {heading}
            {buttons}
          </View>
        )}
      </ScrollView>
      {!isTwoColumn && <View style={styles.pinned}>{buttons}</View>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  twoColumns: { flexDirection: 'row' },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  figure: { alignItems: 'center', justifyContent: 'center' },
  heading: { gap: spacing.sm, paddingTop: spacing.sm },
  pinned: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  footer: { gap: spacing.xs, paddingTop: spacing.sm },
});
