import { scrypt } from 'react-native-quick-crypto';

import type { KeyDerivation } from '@/shared/services/system';

import { KEY_BYTE_COUNT, toScryptOptions } from './scryptOptions';

/** Native, because scrypt in JavaScript takes tens of seconds on Hermes. */
export const keyDerivation: KeyDerivation = {
  deriveKey: (passphrase, salt, parameters) =>
    new Promise((resolve, reject) => {
      scrypt(passphrase, salt, KEY_BYTE_COUNT, toScryptOptions(parameters), (error, key) =>
        key ? resolve(new Uint8Array(key)) : reject(error),
      );
    }),
};
