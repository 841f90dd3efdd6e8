import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSize, spacing, type Tone } from '@/shared/theme';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Action, IconComponent } from './types';
import { useWindowLayout } from './useWindowLayout';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: Action;
  tone?: Tone;
  /** Shown between the icon and the title. */
  badge?: ReactNode;
  /** A smaller layout for use inside a card or sheet. */
  compact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone,
  badge,
  compact,
  children,
}: EmptyStateProps): ReactElement {
  const isDense = useWindowLayout().isShort || compact;
  return (
    <View style={[styles.container, isDense && styles.denseContainer]}>
      <IconTile icon={icon} tone={tone} size={isDense ? 52 : iconSize.xl * 2} />
      {badge}
      <View style={styles.labels}>
        <Text role="heading" variant={compact ? 'headline' : 'title'} align="center">
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Button
          {...action}
          size={compact ? 'small' : 'large'}
          variant={compact ? 'tinted' : 'primary'}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
  },
  denseContainer: { gap: spacing.md, padding: spacing.lg },
  labels: { maxWidth: 340, gap: spacing.sm },
});
