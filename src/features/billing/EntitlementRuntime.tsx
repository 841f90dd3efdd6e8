import { useDatabase } from '@/shared/database/useDatabase';
import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';
import { useServices } from '@/shared/services/services';

import { refreshEntitlement } from './refreshEntitlement';

/** Rechecks the entitlement at launch and on each return to the foreground. */
export function EntitlementRuntime(): null {
  const database = useDatabase();
  const { billing } = useServices();
  useForegroundEffect(() => void refreshEntitlement(database, billing));
  return null;
}
