import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { spacing } from '@/shared/theme';

import type { Description } from '../labels';

interface HeadlineProps {
  value: Description;
  badge?: ReactNode;
  /** Describes the selected bar, in place of a y-axis. */
  caption: Description | undefined;
}

export function Headline({ value, badge, caption }: HeadlineProps): ReactElement {
  return (
    <View style={styles.headline}>
      <View style={styles.value}>
        <Text variant="display" aria-label={value.spokenText}>
          {value.text}
        </Text>
        {badge}
      </View>
      {/* A blank caption keeps its line, so the chart does not move between periods. */}
      <Text
        variant="footnote"
        color="textSecondary"
        aria-label={caption?.spokenText}
        aria-hidden={!caption}
      >
        {caption?.text ?? '\u00A0'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 2 },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
