import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { Text } from '@/shared/components/Text';
import { spacing } from '@/shared/theme';

import { strings } from '../strings';
import { useHiddenSessionCount } from './useHiddenSessionCount';

export function UpgradeRow(): ReactElement {
  const { data: hiddenCount = 0 } = useHiddenSessionCount();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={CalendarClock} size={44} />
        <View style={styles.labels}>
          <Text role="heading" variant="headline">
            {strings.upgrade.title}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {strings.upgrade.message(hiddenCount)}
          </Text>
        </View>
      </View>
      <Button
        label={strings.seePremium}
        variant="tinted"
        size="small"
        onPress={() => router.navigate('/paywall')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
});
