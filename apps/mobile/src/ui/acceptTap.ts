export const DOUBLE_TAP_INTERVAL_MS = 500;
/** Less than a touch target, so that a quick tap on the adjacent control is accepted. */
const DOUBLE_TAP_RADIUS = 32;

interface TapEvent {
  timeStamp: number;
  nativeEvent: { pageX: number; pageY: number };
}

let previousTap = { timeStamp: -Infinity, pageX: 0, pageY: 0 };

/**
 * Returns false for the second tap of a double tap, which would hit whatever the first one moved under the
 * finger. It compares positions, not controls, and uses the time of the touch, which a slow render does not delay.
 */
export function acceptTap({ timeStamp, nativeEvent: { pageX, pageY } }: TapEvent): boolean {
  const elapsedMs = timeStamp - previousTap.timeStamp;
  const distance = Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY);
  if (elapsedMs > 0 && elapsedMs < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_RADIUS) return false;

  previousTap = { timeStamp, pageX, pageY };
  return true;
}
