import { clamp } from 'es-toolkit';

/** Returns 0 up to `min` and 1 from `max`. */
export function scaleLogarithmically(value: number, min: number, max: number): number {
  return Math.log(clamp(value, min, max) / min) / Math.log(max / min);
}
