import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/Card';
import { spacing } from '@/shared/theme';

import { useInsights } from '../hooks/useInsights';
import { describeRecommendation } from '../labels';
import type { RunningFocus } from '../runningFocus';
import { strings } from '../strings';
import { CardHeader } from './CardHeader';
import { IconSummary } from './IconSummary';
import { RECOMMENDATION_ICONS } from './recommendationIcons';

/** Previews the first recommendation. */
export function InsightsCard({
  runningFocus,
}: {
  runningFocus: RunningFocus | null;
}): ReactElement {
  const [first, ...others] = useInsights(runningFocus).data?.recommendations ?? [];
  const text = strings.insights;
  const { title, message } = first ? describeRecommendation(first) : text.summary;

  return (
    <Card
      aria-label={[text.title, title, message].join('. ')}
      onPress={() => router.navigate('/insights')}
      style={styles.card}
    >
      <CardHeader
        title={text.title}
        detail={others.length > 0 ? text.moreRecommendations(others.length) : undefined}
        hasChevron
      />
      <IconSummary
        icon={first ? RECOMMENDATION_ICONS[first.kind] : Lightbulb}
        title={title}
        message={message}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md },
});
