import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { readSettings } from '@/features/preferences/settingsRepository';
import { useSettings } from '@/features/preferences/useSettings';
import { showToast } from '@/shared/components/toast';
import { useDatabase } from '@/shared/database/useDatabase';
import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';
import { useServices } from '@/shared/services/services';

import { strings } from '../strings';
import { readTimerState } from '../timerRepository';
import { useTimerState } from '../useTimerState';
import { buildSchedule, reconcileSchedule } from './notificationSchedule';
import { useNotificationPermission } from './useNotificationPermission';

/** Reconciles after every transition, settings change, pull, launch and return to the foreground. */
export function useScheduledNotifications(): void {
  const { notifier, clock } = useServices();
  const database = useDatabase();
  const state = useTimerState();
  const settings = useSettings();
  const { permission } = useNotificationPermission();

  const { mutate: reconcile } = useMutation({
    // Mutations in one scope run in series, and each reads the state afresh.
    scope: { id: 'notifications' },
    async mutationFn() {
      const isGranted = (await notifier.getPermission()) === 'granted';
      const schedule = await database.read(async (tx) =>
        buildSchedule(await readTimerState(tx), await readSettings(tx)),
      );
      await reconcileSchedule(notifier, isGranted ? schedule : [], clock.now());
    },
    onError() {
      if (state.session?.status === 'running') showToast({ message: strings.notifications.failed });
    },
  });

  useEffect(() => reconcile(), [reconcile, state, settings, permission]);
  useForegroundEffect(() => reconcile());
}
