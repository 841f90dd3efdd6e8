import type { ReactElement } from 'react';

import { PremiumGate } from '@/features/billing/PremiumGate';
import { HeatmapScreen } from '@/features/stats/HeatmapScreen';
import { useRunningFocus } from '@/features/timer/useRunningFocus';

export default function HeatmapRoute(): ReactElement {
  const runningFocus = useRunningFocus();
  return (
    <PremiumGate feature="heatmap">
      <HeatmapScreen runningFocus={runningFocus} />
    </PremiumGate>
  );
}
