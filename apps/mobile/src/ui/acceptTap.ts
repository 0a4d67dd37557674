export const DOUBLE_TAP_INTERVAL_MS = 500;
/** Less than a touch target, so that a quick tap on the adjacent control is accepted. */
const DOUBLE_TAP_RADIUS = 32;

interface TapEvent {
  timeStamp: number;
  nativeEvent: { pageX: number; pageY: number };
}

let previousTap = { timeStamp: -Infinity, pageX: 0, pageY: 0 };

/** Compares positions, not controls, and uses the time of the touch, which a slow render does not delay. */
export function isSecondTap({ timeStamp, nativeEvent: { pageX, pageY } }: TapEvent): boolean {
  const elapsedMs = timeStamp - previousTap.timeStamp;
  const distance = Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY);
  return elapsedMs > 0 && elapsedMs < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_RADIUS;
}

/** Returns false for the second tap of a double tap, which would hit whatever the first moved under the finger. */
export function acceptTap(event: TapEvent): boolean {
  if (isSecondTap(event)) return false;
  const { pageX, pageY } = event.nativeEvent;
  previousTap = { timeStamp: event.timeStamp, pageX, pageY };
  return true;
}
