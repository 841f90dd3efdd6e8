import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';

import { Text } from './Text';

export function SectionLabel({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View style={styles.label}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {detail && (
        <Text variant="caption" weight="semibold" color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
});
