import type { ReactElement } from 'react';

import { PremiumGate } from '@/features/billing/PremiumGate';
import { InsightsScreen } from '@/features/stats/InsightsScreen';
import { useRunningFocus } from '@/features/timer/useRunningFocus';

export default function InsightsRoute(): ReactElement {
  const runningFocus = useRunningFocus();
  return (
    <PremiumGate feature="insights">
      <InsightsScreen runningFocus={runningFocus} />
    </PremiumGate>
  );
}
