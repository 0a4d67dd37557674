/** A failure that the operator can fix, with a one-line message that names the file or the option. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
}
