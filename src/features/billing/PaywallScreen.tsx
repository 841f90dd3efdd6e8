import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { StackScreen } from '@/shared/components/StackScreen';
import { useWindowLayout } from '@/shared/components/useWindowLayout';
import { layout, spacing } from '@/shared/theme';

import { BenefitGrid, BenefitList } from './BenefitList';
import { OutcomeBanner } from './OutcomeBanner';
import { PaywallHero } from './PaywallHero';
import { PlanPicker } from './PlanPicker';
import { strings } from './strings';
import { SubscribedScreen } from './SubscribedScreen';
import { usePurchase, useRestore, type BillingOutcome } from './useBilling';
import { usePremium } from './usePremium';

/** At the default font size. With less, the plans stack and a pinned offer would fill the screen. */
const MIN_PINNED_WIDTH = 320;
/** The window height at which the benefits fit above the offer with their subtitles. */
const MIN_LIST_HEIGHT = 740;

export function PaywallScreen(): ReactElement {
  const isPremium = usePremium();
  const [wasPremiumAtOpen] = useState(isPremium);
  return isPremium ? <SubscribedScreen isNew={!wasPremiumAtOpen} /> : <OfferScreen />;
}

function OfferScreen(): ReactElement {
  const { isTwoColumn, isShort } = useWindowLayout();
  const { width, height, fontScale } = useWindowDimensions();
  const isOfferPinned = width < layout.sheetWidth && width / fontScale >= MIN_PINNED_WIDTH;
  const { isPurchasing, purchase } = usePurchase();
  const { isRestoring, restore } = useRestore();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  async function showOutcome(request: Promise<BillingOutcome>): Promise<void> {
    setOutcome(null);
    setOutcome(await request);
  }

  const offer = (
    <View>
      <View style={styles.purchase}>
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
  );

  return (
    <StackScreen leading="close" parentHref="/" footer={isOfferPinned && offer}>
      <View
        style={[
          styles.content,
          !isOfferPinned && styles.centered,
          isTwoColumn && styles.twoColumns,
          isShort && styles.shortContent,
        ]}
      >
        <View style={[styles.benefits, isOfferPinned && styles.fill, isTwoColumn && styles.column]}>
          <PaywallHero />
          {height < MIN_LIST_HEIGHT ? <BenefitGrid /> : <BenefitList />}
        </View>
        {!isOfferPinned && <View style={isTwoColumn && styles.column}>{offer}</View>}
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
  centered: { justifyContent: 'center' },
  twoColumns: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  shortContent: { alignItems: 'flex-start' },
  fill: { flexGrow: 1 },
  column: { flex: 1 },
  benefits: { gap: spacing.md },
  purchase: { gap: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
