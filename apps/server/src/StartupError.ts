/** A failure that the operator can fix. The message says how and holds no secret, so commands print it. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}
