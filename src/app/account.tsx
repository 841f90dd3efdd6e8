import type { ReactElement } from 'react';

import { AccountScreen } from '@/features/account/AccountScreen';
import { useDeleteCloudCopy, usePendingCount, useSyncStatusLabel } from '@/features/sync/useSync';

export default function AccountRoute(): ReactElement {
  const syncStatusLabel = useSyncStatusLabel();
  const pendingCount = usePendingCount();
  const cloudCopyDeletion = useDeleteCloudCopy();
  return (
    <AccountScreen
      syncStatusLabel={syncStatusLabel}
      pendingCount={pendingCount}
      cloudCopyDeletion={cloudCopyDeletion}
    />
  );
}
