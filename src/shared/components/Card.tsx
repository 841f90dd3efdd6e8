import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radius, spacing } from '@/shared/theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?(): unknown;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={[styles.card, style]} />
  ) : (
    <View {...viewProps} style={[styles.card, style]} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.card },
}));
