import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { showToast } from '@/shared/components/toast';

import { strings } from './strings';
import type { SyncSnapshot } from './syncStatus';
import { useSyncSnapshot } from './useSync';

const SYNC_HREF = '/sync';

function selectMessage({ status }: SyncSnapshot): string | null {
  if (status.kind === 'updateRequired') return strings.stopped.updateRequired;
  return 'wasResetElsewhere' in status && status.wasResetElsewhere ? strings.stopped.reset : null;
}

/** Reports that another device has stopped this one's sync: once a launch, until sync recovers. */
export function useStoppedSyncToast(): void {
  const message = useSyncSnapshot(selectMessage);
  const isUpToDate = useSyncSnapshot(({ status }) => status.kind === 'upToDate');
  const isSyncScreenOpen = usePathname() === SYNC_HREF;
  const wasReported = useRef(false);

  useEffect(() => {
    if (isUpToDate) wasReported.current = false;
    if (message === null || wasReported.current) return;
    wasReported.current = true;
    if (isSyncScreenOpen) return;
    const action = { label: strings.stopped.open, onPress: () => router.navigate(SYNC_HREF) };
    showToast({ message, action });
  }, [message, isUpToDate, isSyncScreenOpen]);
}
