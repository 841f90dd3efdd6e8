import { useEffect } from 'react';

import { useDatabase } from '@/shared/database/useDatabase';
import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';
import { useServices } from '@/shared/services/services';

import { refreshEntitlement } from './refreshEntitlement';
import { usePastExpiry } from './usePastExpiry';

/** Rechecks the entitlement at launch, on foreground, and when it expires with the app open. */
export function EntitlementRuntime(): null {
  const database = useDatabase();
  const { billing } = useServices();
  const isPastExpiry = usePastExpiry();

  useForegroundEffect(() => void refreshEntitlement(database, billing));
  useEffect(() => {
    if (isPastExpiry) void refreshEntitlement(database, billing);
  }, [isPastExpiry, database, billing]);
  return null;
}
