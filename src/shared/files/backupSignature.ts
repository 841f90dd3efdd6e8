/** The value of `format` in a backup file. */
export const BACKUP_FORMAT = 'marzano-backup';

const SIGNATURE_PATTERN = new RegExp(String.raw`"format"\s*:\s*"${BACKUP_FORMAT}"`);

/** Holds for a truncated backup too, since `format` is the first property written. */
export function hasBackupSignature(text: string): boolean {
  return SIGNATURE_PATTERN.test(text);
}
