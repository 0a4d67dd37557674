import findTimeZone from '@photostructure/tz-lookup';
import type { Coordinates } from '@tour-guide/geo';
import { memoize } from 'es-toolkit';

const getOffsetFormat = memoize(
  (timeZone: string) => new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
);

export function getUtcOffsetMinutes({ lat, lng }: Coordinates, now: Date): number {
  // The text ends in "GMT+05:30", or in "GMT" alone.
  const match = /GMT([+-])(\d\d):(\d\d)/.exec(getOffsetFormat(findTimeZone(lat, lng)).format(now));
  if (!match) return 0;
  const [, sign, hours, minutes] = match;
  return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes));
}
