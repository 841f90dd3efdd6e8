import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { LoadingState } from '@/shared/components/LoadingState';
import { Text } from '@/shared/components/Text';
import { spacing } from '@/shared/theme';

import { PlanCard } from './PlanCard';
import { getYearlySaving } from './plans';
import { strings } from './strings';
import { usePlans } from './useBilling';

interface PlanPickerProps {
  isPurchasing: boolean;
  onBuy(productId: string): Promise<void>;
}

export function PlanPicker({ isPurchasing, onBuy }: PlanPickerProps): ReactElement {
  const { data: plans, isFetching, refetch } = usePlans();
  const [selectedId, setSelectedId] = useState<string>();

  if (isFetching) {
    return (
      <Card>
        <LoadingState message={strings.loadingPlans} />
      </Card>
    );
  }
  if (!plans) {
    const { title, message, action } = strings.plansFailed;
    return (
      <Banner
        icon={CloudOff}
        title={title}
        message={message}
        action={{ label: action, onPress: refetch }}
      />
    );
  }
  const selectedPlan = plans.find(({ productId }) => productId === selectedId) ?? plans[0];
  if (!selectedPlan) return <Banner {...strings.unavailable} />;

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={strings.plans} style={styles.plans}>
        {plans.map((plan) => (
          <PlanCard
            key={plan.productId}
            plan={plan}
            saving={getYearlySaving(plan, plans)}
            isSelected={plan === selectedPlan}
            onSelect={() => {
              if (!isPurchasing) setSelectedId(plan.productId);
            }}
          />
        ))}
      </View>
      <Button
        label={isPurchasing ? strings.purchasing : strings.buy(selectedPlan)}
        loading={isPurchasing}
        onPress={() => onBuy(selectedPlan.productId)}
      />
      <Text variant="footnote" color="textSecondary" align="center">
        {strings.renewal(selectedPlan)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
