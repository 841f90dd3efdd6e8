import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { Row } from '@/shared/components/Row';
import { showToast } from '@/shared/components/toast';

import { strings } from './strings';
import { useRestore } from './useBilling';

export function RestoreRow(): ReactElement {
  const { isRestoring, restore } = useRestore();

  async function handlePress(): Promise<void> {
    const outcome = await restore();
    if (outcome !== 'signInRequired') showToast({ message: strings.outcomes[outcome] });
  }

  return (
    <Row
      icon={RotateCcw}
      title={strings.restorePurchases}
      value={isRestoring ? strings.restoring : undefined}
      chevron={false}
      onPress={handlePress}
    />
  );
}
