import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { RadioMark } from '@/shared/components/RadioMark';
import { Text } from '@/shared/components/Text';
import { formatPercent } from '@/shared/format/number';
import type { Plan } from '@/shared/services/billingService';
import { createStyles, spacing } from '@/shared/theme';

import { strings } from './strings';

interface PlanCardProps {
  plan: Plan;
  /** A fraction; 0 shows no badge. */
  saving: number;
  isSelected: boolean;
  onSelect(): void;
}

const MIN_WIDTH = 130;

export function PlanCard({ plan, saving, isSelected, onSelect }: PlanCardProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const name = strings.planNames[plan.period];
  const period = strings.perPeriod[plan.period];
  const savingLabel = saving > 0 ? strings.saving(formatPercent(saving)) : undefined;

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, `${plan.priceLabel} ${period}`, savingLabel].filter(Boolean).join(', ')}
      onPress={onSelect}
      style={[styles.card, { flexBasis: MIN_WIDTH * fontScale }, isSelected && styles.selectedCard]}
    >
      <View style={styles.line}>
        <Text weight="semibold">{name}</Text>
        <RadioMark isSelected={isSelected} />
      </View>
      <Text variant="title">{plan.priceLabel}</Text>
      <View style={styles.line}>
        {savingLabel ? (
          <Badge label={savingLabel} tone="focus" />
        ) : (
          <Text variant="footnote" color="textSecondary">
            {period}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1, padding: spacing.md, borderWidth: 2, borderColor: colors.card },
  selectedCard: { borderColor: colors.focusAccent },
  line: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
