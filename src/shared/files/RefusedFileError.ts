/** A picked file that cannot be used. `message` gives the user the cause and the fix. */
export class RefusedFileError extends Error {
  /** The file belongs on the other screen: a backup in Import, or a CSV file in Restore. */
  readonly isForOtherScreen: boolean;

  constructor(message: string, { isForOtherScreen = false } = {}) {
    super(message);
    this.name = 'RefusedFileError';
    this.isForOtherScreen = isForOtherScreen;
  }
}
