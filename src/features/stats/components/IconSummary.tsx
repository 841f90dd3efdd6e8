import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/shared/components/IconTile';
import { Text } from '@/shared/components/Text';
import type { IconComponent } from '@/shared/components/types';
import { spacing } from '@/shared/theme';

interface IconSummaryProps {
  icon: IconComponent;
  title: string;
  message: string;
  badge?: ReactNode;
  /** Shown under the message. */
  children?: ReactNode;
}

export function IconSummary({
  icon,
  title,
  message,
  badge,
  children,
}: IconSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text weight="bold" style={styles.title}>
            {title}
          </Text>
          {badge}
        </View>
        <Text variant="footnote" color="textSecondary">
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
