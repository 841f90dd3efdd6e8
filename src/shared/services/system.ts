export interface Clock {
  /** Device time in epoch milliseconds. */
  now(): number;
}

/** A cryptographically secure source of random values. */
export interface RandomSource {
  createBytes(byteCount: number): Uint8Array;
  createUuid(): string;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ScryptParameters {
  n: number;
  r: number;
  p: number;
}

export interface KeyDerivation {
  /** Derives a 32-byte key with scrypt. The caller normalises `passphrase`. */
  deriveKey(
    passphrase: string,
    salt: Uint8Array,
    parameters: ScryptParameters,
  ): Promise<Uint8Array>;
}

export type Unsubscribe = () => void;
