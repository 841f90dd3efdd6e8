import type { LockScreen } from '@/shared/services/lockScreen';

/** Implemented per platform, because each library is linked on one platform only. */
export function createLockScreen(): LockScreen;
