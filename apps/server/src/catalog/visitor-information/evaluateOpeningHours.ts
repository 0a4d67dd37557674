import findTimeZone from '@photostructure/tz-lookup';
import type { VisitorInformation } from '@tour-guide/contracts';
import { noop, range } from 'es-toolkit';
import OpeningHours, { type nominatim_object as Location } from 'opening_hours';
import type { CatalogPlace } from '../catalogTypes';

/** A venue that stays closed for this long is not just closed for the season. */
const INDEFINITE_CLOSURE_DAYS = 366;

export type Venue = Pick<CatalogPlace, 'lat' | 'lng' | 'countryCode' | 'visitorTags'>;
type OpeningStatus = Pick<VisitorInformation, 'openingHoursToday' | 'isClosedIndefinitely'>;

const UNKNOWN_STATUS: OpeningStatus = { openingHoursToday: null, isClosedIndefinitely: null };

/** Evaluates the tag opening_hours for the calendar day that it is at the venue. */
export function evaluateOpeningHours(venue: Venue, now: Date): OpeningStatus {
  const value = venue.visitorTags?.openingHours;
  if (!value) return UNKNOWN_STATUS;

  try {
    return runLibrary(findTimeZone(venue.lat, venue.lng), () =>
      getOpeningStatus(new OpeningHours(value, buildLocation(venue)), now),
    );
  } catch {
    // The library throws strings and errors alike, for a malformed value and for holidays that it lacks.
    return UNKNOWN_STATUS;
  }
}

/**
 * opening_hours knows only the process's time zone, and prints a value that it fails on, which would show in
 * the log what a user looked at. `evaluate` is synchronous, so no other code sees either change.
 */
function runLibrary(timeZone: string, evaluate: () => OpeningStatus): OpeningStatus {
  const processTimeZone = process.env.TZ;
  const printError = console.error;
  process.env.TZ = timeZone;
  console.error = noop;
  try {
    return evaluate();
  } finally {
    console.error = printError;
    if (processTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = processTimeZone;
  }
}

function buildLocation({ lat, lng, countryCode, visitorTags }: Venue): Location {
  const address = { country_code: countryCode?.toLowerCase() ?? '', state: visitorTags?.stateName ?? '' };
  // @ts-expect-error The library declares numbers, but puts sunset at 18:00 unless it receives strings.
  return { lat: String(lat), lon: String(lng), address };
}

function getOpeningStatus(hours: OpeningHours, now: Date): OpeningStatus {
  const today = getStartOfDay(now, 0);
  // Most venues open within a week, which saves evaluating a year.
  const isEverOpen = [7, INDEFINITE_CLOSURE_DAYS].some(
    (dayCount) => hours.getOpenIntervals(today, getStartOfDay(now, dayCount)).length > 0,
  );
  if (isEverOpen) return { openingHoursToday: getHoursOfDay(hours, today), isClosedIndefinitely: false };

  // "Mo off" and the hours of a past year never open either, but they say nothing about the other days.
  const isClosedByRule = range(INDEFINITE_CLOSURE_DAYS).every(
    (dayOffset) => hours.getMatchingRule(getStartOfDay(now, dayOffset)) !== undefined,
  );
  return isClosedByRule ? { openingHoursToday: [], isClosedIndefinitely: true } : UNKNOWN_STATUS;
}

function getHoursOfDay(hours: OpeningHours, dayStart: Date): OpeningStatus['openingHoursToday'] {
  const dayEnd = getStartOfDay(dayStart, 1);
  const intervals = hours.getOpenIntervals(dayStart, dayEnd);
  // An interval is unknown when it has no end, or depends on a comment such as "by appointment".
  const knownHours = intervals
    .filter(([, , isUnknown]) => !isUnknown)
    .map(([start, end]) => ({ from: formatTime(start), to: end < dayEnd ? formatTime(end) : '24:00' }));
  if (knownHours.length === 0 && intervals.length > 0) return null;

  // The library reads days without times, such as "Sa,Su", as open around the clock.
  const isOpenAllDay = knownHours.some(({ from, to }) => from === '00:00' && to === '24:00');
  return isOpenAllDay && hours.getStructuredWarnings().some(({ type }) => type === 'vague')
    ? null
    : knownHours;
}

function getStartOfDay(date: Date, dayOffset: number): Date {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset);
}

function formatTime(date: Date): string {
  return date.toTimeString().slice(0, 'HH:mm'.length);
}
