import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { StackScreen } from '@/shared/components/StackScreen';
import { useWindowLayout } from '@/shared/components/useWindowLayout';
import { layout, spacing } from '@/shared/theme';

import { BenefitList } from './BenefitList';
import { OutcomeBanner } from './OutcomeBanner';
import { PaywallHero } from './PaywallHero';
import { PlanPicker } from './PlanPicker';
import { strings } from './strings';
import { SubscribedScreen } from './SubscribedScreen';
import { usePurchase, useRestore, type BillingOutcome } from './useBilling';
import { usePremium } from './usePremium';

export function PaywallScreen(): ReactElement {
  const isPremium = usePremium();
  const [wasPremiumAtOpen] = useState(isPremium);
  return isPremium ? <SubscribedScreen isNew={!wasPremiumAtOpen} /> : <OfferScreen />;
}

function OfferScreen(): ReactElement {
  const { isTwoColumn, isShort } = useWindowLayout();
  const { isPurchasing, purchase } = usePurchase();
  const { isRestoring, restore } = useRestore();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  async function showOutcome(request: Promise<BillingOutcome>): Promise<void> {
    setOutcome(null);
    setOutcome(await request);
  }

  return (
    <StackScreen leading="close" parentHref="/">
      <View
        style={[styles.content, isTwoColumn && styles.twoColumns, isShort && styles.shortContent]}
      >
        <View style={[styles.pitch, isTwoColumn && styles.column]}>
          <PaywallHero />
          <BenefitList />
        </View>
        <View style={isTwoColumn && styles.column}>
          <View style={styles.offer}>
            <OutcomeBanner outcome={outcome} />
            <PlanPicker
              isPurchasing={isPurchasing}
              onBuy={(productId) => showOutcome(purchase(productId))}
            />
          </View>
          <View style={styles.links}>
            <Button
              variant="text"
              size="small"
              label={strings.restore}
              loading={isRestoring}
              disabled={isPurchasing}
              onPress={() => showOutcome(restore())}
            />
            <Button
              variant="text"
              size="small"
              label={strings.terms.title}
              onPress={() => router.navigate('/terms')}
            />
            <Button
              variant="text"
              size="small"
              label={strings.privacy.title}
              onPress={() => router.navigate('/privacy')}
            />
          </View>
        </View>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: layout.sheetWidth,
    alignSelf: 'center',
    gap: spacing.xl,
  },
  twoColumns: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  shortContent: { alignItems: 'flex-start' },
  column: { flex: 1 },
  pitch: { gap: spacing.lg },
  offer: { gap: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
