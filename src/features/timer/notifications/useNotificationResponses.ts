import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { NotificationResponse } from '@/shared/services/notifier';
import { useServices } from '@/shared/services/services';

import { useTimerCommand } from '../useTimerCommand';
import { getResponseCommand } from './responseCommand';

/** Runs the action of a pressed notification and shows the Timer. */
export function useNotificationResponses(): void {
  const { notifier } = useServices();
  const runCommand = useTimerCommand();

  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    const command = getResponseCommand(response);
    if (command) runCommand(command);
    // Over a stack screen, `navigate` would push a second copy of the tabs.
    if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
  });
  useEffect(
    () => notifier.subscribeToResponses((response) => handleResponse(response)),
    [notifier],
  );
}
