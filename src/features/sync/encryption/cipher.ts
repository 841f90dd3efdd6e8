import { gcm } from '@noble/ciphers/aes.js';

import { decodeBase64, encodeBase64 } from './base64';

export const NONCE_BYTE_COUNT = 12;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** AES-256-GCM. Returns `nonce`, the ciphertext and the tag as one base64 string. */
export function encryptText(
  key: Uint8Array,
  nonce: Uint8Array,
  associatedData: string,
  text: string,
): string {
  const encrypted = gcm(key, nonce, encoder.encode(associatedData)).encrypt(encoder.encode(text));
  const bytes = new Uint8Array(NONCE_BYTE_COUNT + encrypted.length);
  bytes.set(nonce);
  bytes.set(encrypted, NONCE_BYTE_COUNT);
  return encodeBase64(bytes);
}

/** Returns null unless `ciphertext` was encrypted with `key` and `associatedData`. */
export function decryptText(
  key: Uint8Array,
  associatedData: string,
  ciphertext: string,
): string | null {
  try {
    const bytes = decodeBase64(ciphertext);
    const cipher = gcm(key, bytes.subarray(0, NONCE_BYTE_COUNT), encoder.encode(associatedData));
    return decoder.decode(cipher.decrypt(bytes.subarray(NONCE_BYTE_COUNT)));
  } catch {
    return null;
  }
}
