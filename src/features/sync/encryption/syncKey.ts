import type { KeyParameters } from '@/shared/api/types';
import type { Services } from '@/shared/services/services';
import type { KeyDerivation } from '@/shared/services/system';

import { decodeBase64, encodeBase64 } from './base64';
import { decryptText, encryptText, NONCE_BYTE_COUNT } from './cipher';
import { NewerFormatError } from './newerFormatError';
import { normalizePassphrase } from './passphrase';

const KDF = { algorithm: 'scrypt', n: 2 ** 17, r: 8, p: 1 } as const;
const SALT_BYTE_COUNT = 16;
const VERIFIER_TEXT = 'marzano-sync-key';

export interface SyncKey {
  keyId: string;
  bytes: Uint8Array;
}

export async function createSyncKey(
  { keyDerivation, random }: Pick<Services, 'keyDerivation' | 'random'>,
  passphrase: string,
): Promise<{ key: SyncKey; parameters: KeyParameters }> {
  const keyId = random.createUuid();
  const salt = random.createBytes(SALT_BYTE_COUNT);
  const bytes = await keyDerivation.deriveKey(normalizePassphrase(passphrase), salt, KDF);
  const verifier = encryptText(bytes, random.createBytes(NONCE_BYTE_COUNT), keyId, VERIFIER_TEXT);
  return {
    key: { keyId, bytes },
    parameters: { keyId, kdf: KDF, salt: encodeBase64(salt), verifier },
  };
}

/** Returns null when `passphrase` is wrong. */
export async function unlockSyncKey(
  keyDerivation: KeyDerivation,
  parameters: KeyParameters,
  passphrase: string,
): Promise<SyncKey | null> {
  assertKnownKdf(parameters);
  const { keyId, verifier } = parameters;
  const salt = decodeBase64(parameters.salt);
  const bytes = await keyDerivation.deriveKey(normalizePassphrase(passphrase), salt, KDF);
  return decryptText(bytes, keyId, verifier) === VERIFIER_TEXT ? { keyId, bytes } : null;
}

/** A server that chose the parameters could weaken the key or exhaust the device's memory. */
export function assertKnownKdf({ kdf }: KeyParameters): void {
  const names = Object.keys(KDF) as (keyof typeof KDF)[];
  if (names.some((name) => kdf[name] !== KDF[name])) {
    throw new NewerFormatError(`Unsupported key derivation parameters: ${JSON.stringify(kdf)}`);
  }
}
