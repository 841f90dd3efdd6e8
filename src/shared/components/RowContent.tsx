import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { iconSize, layout, spacing, useTheme } from '@/shared/theme';

import { Text } from './Text';
import type { IconComponent } from './types';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  destructive?: boolean;
  subtitleColor?: 'textSecondary' | 'focusAccent' | 'error';
}

const MIN_TITLE_WIDTH = 64;

/** The layout that all rows share. `trailing` wraps below the title when large text needs it. */
export function RowContent({
  title,
  subtitle,
  icon: Icon,
  leading,
  trailing,
  destructive,
  subtitleColor = 'textSecondary',
  chevron,
}: RowContentProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {Icon && (
        <Icon size={iconSize.md} color={destructive ? colors.error : colors.textSecondary} />
      )}
      {leading}
      <View style={styles.body}>
        <View style={[styles.labels, { flexBasis: MIN_TITLE_WIDTH * fontScale ** 1.5 }]}>
          <Text weight="medium" color={destructive ? 'error' : 'text'}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="footnote" color={subtitleColor}>
              {subtitle}
            </Text>
          )}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {chevron && <ChevronRight size={iconSize.sm} color={colors.textSecondary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  labels: { flexGrow: 1, paddingVertical: spacing.xs },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
});
