export const DOUBLE_TAP_INTERVAL_MS = 500;
/** Less than a touch target, so that a quick tap on the adjacent control is accepted. */
const DOUBLE_TAP_RADIUS = 32;

interface TapEvent {
  timeStamp: number;
  /** A press by TalkBack, a switch or a keyboard has no position. */
  nativeEvent: { pageX?: number; pageY?: number };
}

let previousTap = { timeStamp: -Infinity, pageX: 0, pageY: 0, isRepeatable: false };

/**
 * Returns false for the second tap of a double tap, which would hit whatever the first moved under the finger,
 * unless both taps hit a repeatable control. It uses the time of the touch, which a slow render does not delay.
 */
export function acceptTap({ timeStamp, nativeEvent }: TapEvent, { isRepeatable = false } = {}): boolean {
  const { pageX, pageY } = nativeEvent;
  if (pageX === undefined || pageY === undefined) return true;

  const elapsedMs = timeStamp - previousTap.timeStamp;
  const distance = Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY);
  const isSecondTap = elapsedMs > 0 && elapsedMs < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_RADIUS;
  if (isSecondTap && !(isRepeatable && previousTap.isRepeatable)) return false;
  previousTap = { timeStamp, pageX, pageY, isRepeatable };
  return true;
}
