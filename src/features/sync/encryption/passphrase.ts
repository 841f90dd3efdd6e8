import { countCodePoints } from '@/shared/text';

/** In code points, after normalisation. */
export const MIN_PASSPHRASE_LENGTH = 10;

/** Keyboards differ in the code points that they produce for the same text. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC');
}

export function isPassphraseLongEnough(passphrase: string): boolean {
  return countCodePoints(normalizePassphrase(passphrase)) >= MIN_PASSPHRASE_LENGTH;
}
