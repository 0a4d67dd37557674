import type { Language } from '@tour-guide/contracts';
import { memoize } from 'es-toolkit/function/memoize';
import { round } from 'es-toolkit/math/round';
import type { i18n } from 'i18next';
import { type DisplayDistance, toDisplayDistance, toDisplayUpperBound } from '../domain/displayDistance';
import type { Settings } from '../domain/settings';

const SPOKEN_ROUNDING_STEP = 10;

type DistanceFormat = Pick<Settings, 'language' | 'unitSystem'>;

/** On Hermes each `Intl.NumberFormat` is a native object, and lists format every distance at each location fix. */
const getNumberFormats = memoize((language: Language) => ({
  integer: new Intl.NumberFormat(language),
  decimal: new Intl.NumberFormat(language, { minimumFractionDigits: 1 }),
}));

export function formatDistance(
  i18n: i18n,
  distanceMeters: number,
  { language, unitSystem }: DistanceFormat,
): string {
  const distance = toDisplayDistance(distanceMeters, unitSystem);
  return i18n.t(`units.${distance.unit}`, { lng: language, value: formatValue(distance, language) });
}

/** Words a distance of which only an upper bound is known: "within 3 km". */
export function formatMaxDistance(
  i18n: i18n,
  maxDistanceMeters: number,
  { language, unitSystem }: DistanceFormat,
): string {
  const bound = toDisplayUpperBound(maxDistanceMeters, unitSystem);
  const distance = i18n.t(`units.${bound.unit}`, { lng: language, value: formatValue(bound, language) });
  return i18n.t('map.withinDistance', { lng: language, distance });
}

/** Spells the unit out, because voices misread abbreviations. */
export function formatSpokenDistance(
  i18n: i18n,
  distanceMeters: number,
  { language, unitSystem }: DistanceFormat,
): string {
  const { value, unit, decimalCount } = toDisplayDistance(
    Math.max(distanceMeters, SPOKEN_ROUNDING_STEP),
    unitSystem,
    SPOKEN_ROUNDING_STEP,
  );
  return i18n.t(`spoken.units.${unit}`, { lng: language, count: round(value, decimalCount) });
}

function formatValue({ value, decimalCount }: DisplayDistance, language: Language): string {
  // Hermes formats through the platform, which rounds 1.25 to the even 1.2.
  const roundedValue = round(value, decimalCount);
  return getNumberFormats(language)[decimalCount === 0 ? 'integer' : 'decimal'].format(roundedValue);
}
