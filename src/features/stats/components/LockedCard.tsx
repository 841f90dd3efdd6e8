import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/Card';
import { PremiumBadge } from '@/shared/components/PremiumBadge';
import type { IconComponent } from '@/shared/components/types';

import { strings } from '../strings';
import { IconSummary } from './IconSummary';

interface LockedCardProps {
  icon: IconComponent;
  title: string;
  message: string;
}

export function LockedCard(props: LockedCardProps): ReactElement {
  return (
    <Card
      aria-label={strings.premiumLabel(props.title)}
      accessibilityHint={props.message}
      onPress={() => router.navigate('/paywall')}
      style={styles.card}
    >
      <IconSummary {...props} badge={<PremiumBadge />} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
