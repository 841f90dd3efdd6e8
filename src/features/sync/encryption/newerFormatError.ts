/** The account holds a record or a key that only a later version of the app can read. */
export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';
}
