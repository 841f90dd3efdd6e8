import { router } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { markTokenRejected } from '@/features/account/accountSession';
import { useAccountChangeEffect, useAccountQuery } from '@/features/account/useAccount';
import { refreshEntitlement } from '@/features/billing/refreshEntitlement';
import { usePremium } from '@/features/billing/usePremium';
import { showToast } from '@/shared/components/toast';
import { useDatabase } from '@/shared/database/useDatabase';
import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';
import { useServices } from '@/shared/services/services';
import type { Unsubscribe } from '@/shared/services/system';

import { strings } from './strings';
import { useStoppedSyncToast } from './useStoppedSyncToast';
import { useSyncController, useSyncSnapshot } from './useSync';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS reports `inactive` while a system overlay covers an app that is still on screen. */
function getIsForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Runs the sync controller, and keeps it, the account and the entitlement consistent. */
export function SyncRuntime(): null {
  const database = useDatabase();
  const { billing, secureStore, clock } = useServices();
  const controller = useSyncController();
  const { data: account, isError: isAccountUnreadable, refetch } = useAccountQuery();
  const isPremium = usePremium();
  const isForeground = useSyncExternalStore(subscribeToAppState, getIsForeground);
  const isLapsed = useSyncSnapshot(({ status }) => status.kind === 'lapsed');

  useEffect(() => controller.start(), [controller]);
  useStoppedSyncToast();

  useEffect(() => {
    if (account === undefined) return;
    // A rejected token pauses sync as a lapse does, also after a restart.
    controller.setInputs({ account, isPremium: isPremium && !account?.rejectedAt, isForeground });
  }, [controller, account, isPremium, isForeground]);

  useForegroundEffect(() => {
    if (isAccountUnreadable) void refetch();
  });

  useAccountChangeEffect(async (session) => {
    if (session?.rejectedAt) {
      const action = { label: strings.actions.signIn, onPress: () => router.navigate('/sign-in') };
      showToast({ message: strings.signInExpired, action });
      return;
    }
    if (!session) await controller.forgetAccount();
    await refreshEntitlement(database, billing);
  });

  useEffect(() => {
    if (!account) return;
    // A transition, not the current status: after a new sign-in that still describes the old token.
    return controller.store.subscribe(({ status }, previous) => {
      if (status.kind === 'signInAgain' && previous.status.kind !== 'signInAgain') {
        // If this write fails, the next 401 repeats it.
        markTokenRejected(secureStore, account.token, clock.now()).catch(() => undefined);
      }
    });
  }, [controller, account, secureStore, clock]);

  useEffect(() => {
    // A 403 has contradicted the cached entitlement.
    if (isLapsed && isPremium) void refreshEntitlement(database, billing);
  }, [isLapsed, isPremium, database, billing]);

  return null;
}
