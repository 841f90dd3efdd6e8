/** The value of `format` in a backup file. */
export const BACKUP_FORMAT = 'marzano-backup';

/** Holds for a truncated backup too, since `format` is the first property written. */
export function hasBackupSignature(text: string): boolean {
  return /^\s*\{/.test(text) && text.includes(`"${BACKUP_FORMAT}"`);
}
