import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { Banner } from '@/shared/components/Banner';

import { strings } from './strings';
import type { BillingOutcome } from './useBilling';

/** Explains a purchase or restore that left the user without premium. */
export function OutcomeBanner({
  outcome,
}: {
  outcome: BillingOutcome | null;
}): ReactElement | null {
  switch (outcome) {
    case 'failed':
    case 'saveFailed':
    case 'restoreFailed':
      return <Banner tone="error" icon={CircleAlert} message={strings.outcomes[outcome]} />;
    case 'pending':
      return <Banner icon={Hourglass} message={strings.outcomes.pending} />;
    case 'cancelled':
    case 'nothingToRestore':
      return <Banner message={strings.outcomes[outcome]} />;
    default:
      return null;
  }
}
