import type { ReactElement } from 'react';

import { PremiumGate } from '@/features/billing/PremiumGate';
import { ExportScreen } from '@/features/export/ExportScreen';

export default function ExportRoute(): ReactElement {
  return (
    <PremiumGate feature="export">
      <ExportScreen />
    </PremiumGate>
  );
}
