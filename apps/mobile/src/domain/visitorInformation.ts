import type { PlaceDetails } from '@tour-guide/contracts';
import type { CurrentVisitorInformation } from '@tour-guide/narration';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Returns the time from `fetchTimeMs` to the next midnight at the sight, when its hours expire. */
export function getHoursLifetimeMs({ utcOffsetMinutes = null }: PlaceDetails, fetchTimeMs: number): number {
  if (utcOffsetMinutes === null) return Infinity;
  return DAY_MS - ((fetchTimeMs + utcOffsetMinutes * MINUTE_MS) % DAY_MS);
}

export function areHoursExpired(details: PlaceDetails, fetchTimeMs: number, currentTimeMs: number): boolean {
  return currentTimeMs - fetchTimeMs >= getHoursLifetimeMs(details, fetchTimeMs);
}

/** Returns what holds at `currentTimeMs`: the hours of an earlier day count as unknown. */
export function getCurrentVisitorInformation(
  details: PlaceDetails,
  fetchTimeMs: number,
  currentTimeMs = fetchTimeMs,
): CurrentVisitorInformation | null {
  const { visitorInformation, utcOffsetMinutes = null } = details;
  if (!visitorInformation || utcOffsetMinutes === null) return null;

  const isExpired = areHoursExpired(details, fetchTimeMs, currentTimeMs);
  const openingHoursToday = isExpired ? null : visitorInformation.openingHoursToday;
  const [, isoTime] = new Date(currentTimeMs + utcOffsetMinutes * MINUTE_MS).toISOString().split('T');
  const localTime = isoTime.slice(0, 'HH:mm'.length);
  const isOpenNow = openingHoursToday?.some(({ from, to }) => from <= localTime && localTime < to) ?? null;
  return { ...visitorInformation, openingHoursToday, localTime, isOpenNow };
}
