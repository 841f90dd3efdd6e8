import type { ReactElement } from 'react';

import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { SwitchRow } from '@/shared/components/SwitchRow';

import { devClock, useDevSettings } from '../devSettings';
import { expireSubscription } from '../fakeBilling';
import { restartApp } from './restartApp';

const PURCHASE_OUTCOMES = [
  { value: 'purchased', label: 'Success' },
  { value: 'cancelled', label: 'Cancel' },
  { value: 'failed', label: 'Fail' },
  { value: 'pending', label: 'Pending' },
] as const;

export function BillingSection(): ReactElement {
  const { purchaseOutcome, billingOffline, plansAvailable } = useDevSettings();
  return (
    <>
      <Section title="Billing">
        <Row title="Grant premium" onPress={() => restartApp({ launchSetup: { premium: true } })} />
        <Row
          title="Expire the subscription"
          onPress={() => {
            expireSubscription(useDevSettings, devClock.now());
            return restartApp();
          }}
        />
        <SwitchRow
          title="Store offline"
          value={billingOffline}
          onChange={(isOn) => useDevSettings.setState({ billingOffline: isOn })}
        />
        <SwitchRow
          title="Store has plans"
          value={plansAvailable}
          onChange={(isOn) => useDevSettings.setState({ plansAvailable: isOn })}
        />
      </Section>
      <SegmentedControl
        label="Outcome of a purchase"
        options={PURCHASE_OUTCOMES}
        value={purchaseOutcome}
        onChange={(outcome) => useDevSettings.setState({ purchaseOutcome: outcome })}
      />
    </>
  );
}
