import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { iconSize, spacing, useTheme } from '@/shared/theme';

interface CardHeaderProps {
  title: string;
  detail?: string;
  /** Marks a card that opens a screen. */
  hasChevron?: boolean;
}

export function CardHeader({ title, detail, hasChevron }: CardHeaderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {detail && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
      {hasChevron && <ChevronRight size={iconSize.sm} color={colors.textSecondary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1 },
});
