import type { UnitSystem } from './settings';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1_609.344;
const UPPER_BOUND_STEP = 100;

export interface DisplayDistance {
  value: number;
  unit: 'meters' | 'kilometers' | 'feet' | 'miles';
  decimalCount: 0 | 1;
}

/** Chooses the unit after rounding, so that 999.6 m becomes 1.0 km and never 1000 m. */
export function toDisplayDistance(
  distanceMeters: number,
  unitSystem: UnitSystem,
  roundingStep = 1,
): DisplayDistance {
  const isMetric = unitSystem === 'metric';
  const exactValue = isMetric ? distanceMeters : distanceMeters / METERS_PER_FOOT;
  const roundedValue = Math.round(exactValue / roundingStep) * roundingStep;
  if (roundedValue < 1_000)
    return { value: roundedValue, unit: isMetric ? 'meters' : 'feet', decimalCount: 0 };

  return isMetric
    ? { value: distanceMeters / 1_000, unit: 'kilometers', decimalCount: 1 }
    : { value: distanceMeters / METERS_PER_MILE, unit: 'miles', decimalCount: 1 };
}

/** Rounds up to hundreds of meters or feet, or to whole kilometers or miles. */
export function toDisplayUpperBound(distanceMeters: number, unitSystem: UnitSystem): DisplayDistance {
  const stepMeters = UPPER_BOUND_STEP * (unitSystem === 'metric' ? 1 : METERS_PER_FOOT);
  const { value, unit } = toDisplayDistance(Math.ceil(distanceMeters / stepMeters) * stepMeters, unitSystem);
  return { value: Math.ceil(value), unit, decimalCount: 0 };
}
