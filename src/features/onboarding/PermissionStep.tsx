import type { ReactElement } from 'react';

import { useNotificationPermission } from '@/features/timer/notifications/useNotificationPermission';
import { Button } from '@/shared/components/Button';
import { useServices } from '@/shared/services/services';

import { Figure } from './figures/Figure';
import { NotificationFigure } from './figures/NotificationFigure';
import { StepLayout } from './StepLayout';
import { strings } from './strings';

export function PermissionStep({ onContinue }: { onContinue(): void }): ReactElement {
  const { notifier } = useServices();
  const { permission: status = 'undetermined', requestPermission } = useNotificationPermission();
  const permission = status === 'refused' ? 'denied' : status;
  const text = strings.permission;

  return (
    <StepLayout
      {...text[permission]}
      renderFigure={(size) => (
        <Figure size={size}>
          <NotificationFigure permission={permission} />
        </Figure>
      )}
      footer={
        permission === 'undetermined' ? (
          <>
            <Button label={text.notNow} variant="text" size="small" onPress={onContinue} />
            <Button label={text.allow} onPress={requestPermission} />
          </>
        ) : (
          <>
            {permission === 'denied' && (
              <Button
                label={text.openSettings}
                variant="text"
                size="small"
                onPress={() => notifier.openSystemSettings()}
              />
            )}
            <Button label={strings.continue} onPress={onContinue} />
          </>
        )
      }
    />
  );
}
