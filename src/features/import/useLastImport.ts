import { create } from 'zustand';

import { findSession } from '@/features/sessions/sessionRepository';
import { sessions } from '@/shared/database/schema';
import { useDatabaseQuery } from '@/shared/database/useDatabase';

import type { ImportReceipt } from './importRepository';

const useReceiptStore = create<{ receipt: ImportReceipt | null }>(() => ({ receipt: null }));

export function setLastImport(receipt: ImportReceipt | null): void {
  useReceiptStore.setState({ receipt });
}

/**
 * The import that can still be undone. It outlives the screen, so that the user can look at
 * History first, and lasts until the app restarts or its sessions are erased.
 */
export function useLastImport(): ImportReceipt | null {
  const { receipt } = useReceiptStore();
  const sessionId = receipt?.sessionIds[0] ?? '';
  const { data: session } = useDatabaseQuery({
    queryKey: ['lastImport', sessionId],
    tables: [sessions],
    read: (tx) => findSession(tx, sessionId),
  });
  return session ? receipt : null;
}
