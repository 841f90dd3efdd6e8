import type { ReactElement } from 'react';

import { PremiumGate } from '@/features/billing/PremiumGate';
import { useTagUsage } from '@/features/sessions/useTagUsage';
import { TagsScreen } from '@/features/tags/manager/TagsScreen';

export default function TagsRoute(): ReactElement {
  const usageQuery = useTagUsage();
  return (
    <PremiumGate feature="tags">
      <TagsScreen usageQuery={usageQuery} />
    </PremiumGate>
  );
}
