import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { refreshEntitlement } from '@/features/billing/refreshEntitlement';
import { showToast } from '@/shared/components/toast';
import { useDatabase } from '@/shared/database/useDatabase';
import { useServices } from '@/shared/services/services';

import type { StatusAction } from '../describeStatus';
import { strings } from '../strings';
import { useSetSyncOn, useSyncController } from '../useSync';

export function useStatusActions(): Record<StatusAction, () => unknown> {
  const controller = useSyncController();
  const database = useDatabase();
  const { billing } = useServices();
  const setSyncOn = useSetSyncOn();
  const accountConfirmation = useMutation({
    mutationFn: controller.confirmAccount,
    meta: { reportsWriteFailure: true },
  });

  return {
    signIn: () => router.navigate('/sign-in'),
    seePremium: () => router.navigate('/paywall'),
    // Both show a toast, because the status does not change if the attempt fails again.
    retry() {
      showToast({ message: strings.retrying });
      controller.syncNow();
    },
    async checkAgain() {
      showToast({ message: strings.checking });
      await refreshEntitlement(database, billing);
      controller.syncNow();
    },
    confirmAccount: () => accountConfirmation.mutateAsync(),
    turnOff: () => setSyncOn.mutateAsync(false),
  };
}
