import { scryptAsync } from '@noble/hashes/scrypt.js';

import { KEY_BYTE_COUNT, toScryptOptions } from '@/platform/scryptOptions';
import type { KeyDerivation } from '@/shared/services/system';

export const keyDerivation: KeyDerivation = {
  deriveKey: (passphrase, salt, parameters) =>
    scryptAsync(passphrase, salt, { ...toScryptOptions(parameters), dkLen: KEY_BYTE_COUNT }),
};
