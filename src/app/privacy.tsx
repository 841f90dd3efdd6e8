import type { ReactElement } from 'react';

import { LegalScreen } from '@/features/billing/LegalScreen';

export default function PrivacyRoute(): ReactElement {
  return <LegalScreen page="privacy" />;
}
