import type { ReactElement } from 'react';

import { Button } from '@/shared/components/Button';

import { strings } from '../strings';
import { useSetSyncOn } from '../useSync';

/** Leaves a passphrase form by turning sync off. */
export function TurnOffButton(): ReactElement {
  const setSyncOn = useSetSyncOn();
  return (
    <Button
      variant="text"
      size="small"
      label={strings.actions.turnOff}
      onPress={() => setSyncOn.mutateAsync(false)}
    />
  );
}
