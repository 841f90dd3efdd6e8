import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { sendAuthorizedRequest } from '@/features/account/authorizedRequest';
import { useAccount } from '@/features/account/useAccount';
import type { Database } from '@/shared/database/database';
import { useDatabase } from '@/shared/database/useDatabase';
import { useServices, type Services } from '@/shared/services/services';

import { getStatusLabel } from './describeStatus';
import { createSyncController, type SyncController } from './engine/syncController';
import type { SyncSnapshot, SyncStatus } from './syncStatus';

const SIGN_IN_AGAIN: SyncStatus = { kind: 'signInAgain' };

const controllersByDatabase = new WeakMap<Database, SyncController>();

function getOrCreateController(database: Database, services: Services): SyncController {
  const controller =
    controllersByDatabase.get(database) ?? createSyncController(database, services);
  controllersByDatabase.set(database, controller);
  return controller;
}

/** The app's one controller. `SyncRuntime` starts it and supplies its inputs. */
export function useSyncController(): SyncController {
  return getOrCreateController(useDatabase(), useServices());
}

/** Re-renders only when the selected value changes. */
export function useSyncSnapshot<Value>(select: (snapshot: SyncSnapshot) => Value): Value {
  return useStore(useSyncController().store, select);
}

export function useSyncStatus(): SyncStatus {
  const status = useSyncSnapshot((snapshot) => snapshot.status);
  const account = useAccount();
  // The controller reports a rejected token as a lapse, but a renewal would not end it.
  return status.kind === 'lapsed' && account?.rejectedAt ? SIGN_IN_AGAIN : status;
}

export function usePendingCount(): number {
  return useSyncSnapshot((snapshot) => snapshot.pendingCount);
}

export function useSyncStatusLabel(): string {
  return getStatusLabel(useSyncStatus(), usePendingCount());
}

export function useSetSyncOn(): UseMutationResult<void, Error, boolean> {
  const controller = useSyncController();
  return useMutation({
    mutationFn: (isOn) => (isOn ? controller.turnOn() : controller.turnOff()),
    meta: { reportsWriteFailure: true },
  });
}

export function useDeleteCloudCopy(): UseMutationResult<void, Error, void> {
  const controller = useSyncController();
  const services = useServices();
  return useMutation({
    // With sync off, the status does not report a 401, so it is recorded here.
    mutationFn: () => sendAuthorizedRequest(services, () => controller.deleteCloudCopy()),
  });
}
