/** Valhalla is unreachable, late, or refused a request. */
export class RoutingError extends Error {
  override readonly name = 'RoutingError';
  /** `VALHALLA_` and Valhalla's error code, `NO_VALID_RESPONSE` or `TOO_MANY_REQUESTS`. The log shows it. */
  readonly code: string;

  constructor(code: string, options?: ErrorOptions) {
    super(`A routing request failed with ${code}`, options);
    this.code = code;
  }
}
