/** Retry-After holds a number of seconds or an HTTP date. Returns null for any other value. */
export function parseRetryAfterMs(header: string | null | undefined): number | null {
  if (!header) return null;
  const delayMs = /^[\d.]+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isFinite(delayMs) ? Math.max(0, delayMs) : null;
}
