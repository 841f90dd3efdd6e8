import Check from 'lucide-react-native/icons/check';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { updateSettings } from '@/features/preferences/settingsRepository';
import { useSettings } from '@/features/preferences/useSettings';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { showToast } from '@/shared/components/toast';
import { useDatabaseMutation } from '@/shared/database/useDatabase';
import { playHaptic } from '@/shared/haptics';
import { spacing } from '@/shared/theme';

import { describeRecommendation } from '../labels';
import type { Recommendation } from '../rules/insights';
import { strings } from '../strings';
import { CardHeader } from './CardHeader';
import { IconSummary } from './IconSummary';
import { RECOMMENDATION_ICONS } from './recommendationIcons';

/** Recommendations share a row where each gets this width. */
const MIN_ITEM_WIDTH = 300;

export function RecommendationList({
  recommendations,
}: {
  recommendations: Recommendation[];
}): ReactElement {
  return (
    <Card style={styles.card}>
      <CardHeader title={strings.recommendations.title} />
      <View style={styles.list}>
        {recommendations.map((recommendation) => (
          <View key={recommendation.kind} style={styles.item}>
            <IconSummary
              icon={RECOMMENDATION_ICONS[recommendation.kind]}
              {...describeRecommendation(recommendation)}
            >
              {recommendation.kind === 'shorterSessions' && (
                <View style={styles.action}>
                  <ApplyFocusLength suggestedMin={recommendation.suggestedMin} />
                </View>
              )}
            </IconSummary>
          </View>
        ))}
        {recommendations.length === 0 && (
          <View style={styles.item}>
            <IconSummary icon={Sprout} {...strings.recommendations.tooLittleData} />
          </View>
        )}
      </View>
    </Card>
  );
}

function ApplyFocusLength({ suggestedMin }: { suggestedMin: number }): ReactElement {
  const { focusMin } = useSettings();
  const mutation = useDatabaseMutation(updateSettings);
  const text = strings.recommendations.shorterSessions;

  async function applySuggestion(): Promise<void> {
    await mutation.mutateAsync({ focusMin: suggestedMin });
    playHaptic('success');
    showToast({
      message: text.toast,
      action: { label: text.undo, onPress: () => mutation.mutate({ focusMin }) },
    });
  }

  return focusMin <= suggestedMin ? (
    <Badge label={text.applied(focusMin)} tone="break" icon={Check} />
  ) : (
    <Button
      variant="tinted"
      size="small"
      label={text.apply(suggestedMin)}
      onPress={applySuggestion}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl, rowGap: spacing.lg },
  item: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_ITEM_WIDTH },
  action: { alignItems: 'flex-start', marginTop: spacing.sm },
});
