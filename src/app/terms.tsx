import type { ReactElement } from 'react';

import { LegalScreen } from '@/features/billing/LegalScreen';

export default function TermsRoute(): ReactElement {
  return <LegalScreen page="terms" />;
}
