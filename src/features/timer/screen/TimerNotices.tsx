import BellOff from 'lucide-react-native/icons/bell-off';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactElement } from 'react';

import { useSettings } from '@/features/preferences/useSettings';
import { Banner } from '@/shared/components/Banner';
import { useServices } from '@/shared/services/services';

import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { strings } from '../strings';
import { useTimerState } from '../useTimerState';
import { CompletionBanner } from './CompletionBanner';

export function TimerNotices(): ReactElement {
  const { permission, requestPermission } = useNotificationPermission();
  const { notifier } = useServices();
  const { isFromOtherDevice } = useTimerState();
  const { syncOn } = useSettings();
  const permissionAction =
    permission === 'denied'
      ? { label: strings.permission.openSettings, onPress: () => notifier.openSystemSettings() }
      : { label: strings.permission.request, onPress: requestPermission };

  return (
    <>
      <CompletionBanner />
      {(permission === 'denied' || permission === 'refused') && (
        <Banner
          tone="focus"
          icon={BellOff}
          message={strings.permission.message}
          action={permissionAction}
        />
      )}
      {syncOn && isFromOtherDevice && (
        <Banner icon={MonitorSmartphone} message={strings.otherDevice} />
      )}
    </>
  );
}
