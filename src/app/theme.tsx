import type { ReactElement } from 'react';

import { PremiumGate } from '@/features/billing/PremiumGate';
import { ThemeScreen } from '@/features/settings/ThemeScreen';

export default function ThemeRoute(): ReactElement {
  return (
    <PremiumGate feature="themes">
      <ThemeScreen />
    </PremiumGate>
  );
}
